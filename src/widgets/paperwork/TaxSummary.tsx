import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TaxGroup } from '../../domain/paperwork/taxSheet';
import { PEOPLE, type Person } from '../../domain/records/fields';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { getLegalNames, type TaxYear } from '../../features/paperwork/taxSheet';
import { useSettings } from '../../features/settings/useSettings';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { AmountRow } from '../costs/AmountRow';
import { HeadlineAmount } from '../costs/HeadlineAmount';
import { PeriodStepper } from '../costs/PeriodStepper';
import { TaxFileControls } from './TaxFileControls';

type TaxSummaryProps = {
  taxYear: TaxYear;
  onStep: (direction: 'previous' | 'next') => void;
};

type PersonCardProps = { person: Person; groups: readonly TaxGroup[] };

const PersonCard = ({ person, groups }: PersonCardProps): ReactNode => {
  const { t, formatPerson } = useFormatter();
  const legalNames = getLegalNames(useSettings());
  if (groups.length === 0) return null;
  return (
    <Card unpadded caption={legalNames[person] || formatPerson(person)}>
      {groups.map(({ payee, categories, amount, reimbursed }, index) => (
        <Fragment key={payee}>
          {index > 0 && <Divider />}
          <CardSection style={styles.group}>
            <AmountRow
              emphasized
              label={payee || t('paperwork.noPayee')}
              amount={amount}
            />
            <AppText variant="caption" color="muted">
              {joinParts(
                ...categories.map(category =>
                  t(`vocabulary.category.${category}`),
                ),
              )}
            </AppText>
            {reimbursed > 0 && (
              <AmountRow
                label={t('paperwork.tax.reimbursed')}
                amount={reimbursed}
              />
            )}
          </CardSection>
        </Fragment>
      ))}
    </Card>
  );
};

export const TaxSummary = ({ taxYear, onStep }: TaxSummaryProps): ReactNode => {
  const { t, formatDate, formatMoney } = useFormatter();
  const { range, groups, paid, reimbursed } = taxYear;
  return (
    <>
      <Card unpadded>
        <PeriodStepper
          unit="year"
          title={formatDate(range.from, 'year')}
          onStep={onStep}
        />
        <CardSection style={styles.headline}>
          <HeadlineAmount
            label={t('paperwork.tax.paid')}
            amount={paid}
            caption={t('paperwork.tax.paidCaption', {
              amount: formatMoney(reimbursed),
            })}
          />
          {groups.length > 0 && <TaxFileControls taxYear={taxYear} />}
        </CardSection>
      </Card>
      {PEOPLE.map(person => (
        <PersonCard
          key={person}
          person={person}
          groups={groups.filter(({ patient }) => patient === person)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  headline: { paddingTop: 0, gap: 12 },
  group: { paddingVertical: 10, gap: 0 },
});
