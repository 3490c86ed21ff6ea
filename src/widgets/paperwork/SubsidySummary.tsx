import HandCoins from 'lucide-react-native/icons/hand-coins';
import { Fragment, type ReactNode } from 'react';
import type { CostTotals } from '../../domain/costs/totals';
import type { SubsidySheet } from '../../domain/paperwork/subsidySheet';
import { formatCoverage } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatTreatmentDates } from '../../features/paperwork/subsidyWording';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { CollapsibleSection } from '../../shared/ui/CollapsibleSection';
import { EmptyState } from '../../shared/ui/EmptyState';
import { WrapRow } from '../../shared/ui/layout';
import { ListRow } from '../../shared/ui/ListRow';
import { Tag } from '../../shared/ui/Tag';
import { AmountRow } from '../costs/AmountRow';
import { HeadlineAmount } from '../costs/HeadlineAmount';
import { Footnote } from './Footnote';

type SubsidySummaryProps = { sheet: SubsidySheet };

export const SubsidySummary = ({ sheet }: SubsidySummaryProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const { totals, visitDates, payees, ineligibleTotal } = sheet;
  const renderCoverageRows = ({ byCoverage }: CostTotals): ReactNode =>
    byCoverage.map(({ key, amount }) => (
      <AmountRow
        key={String(key)}
        label={formatCoverage(formatter, key)}
        amount={amount}
      />
    ));
  return (
    <>
      <Card unpadded>
        <CardSection>
          <HeadlineAmount
            label={t('paperwork.subsidy.total')}
            amount={totals.total}
            caption={t('paperwork.subsidy.total')}
          />
          {payees.length > 1 && renderCoverageRows(totals)}
        </CardSection>
        <ListRow
          label={t('paperwork.subsidy.treatmentDates')}
          title={formatTreatmentDates(formatter, sheet)}
        />
        {visitDates.length > 0 && (
          <>
            <Divider />
            <CollapsibleSection
              title={t('paperwork.subsidy.visitDayCount', {
                count: visitDates.length,
              })}
            >
              <CardSection>
                <WrapRow>
                  {visitDates.map(date => (
                    <Tag
                      key={date}
                      neutral
                      label={formatDate(date, 'dayMonth')}
                    />
                  ))}
                </WrapRow>
              </CardSection>
            </CollapsibleSection>
          </>
        )}
      </Card>
      <Card unpadded caption={t('paperwork.subsidy.byPayee')}>
        {payees.length === 0 && (
          <EmptyState
            icon={HandCoins}
            title={t('paperwork.subsidy.emptyTitle')}
            message={t('paperwork.subsidy.emptyMessage')}
          />
        )}
        {payees.map(({ payee, totals: payeeTotals }, index) => (
          <Fragment key={payee}>
            {index > 0 && <Divider />}
            <CardSection>
              <AmountRow
                emphasized
                label={payee || t('paperwork.noPayee')}
                amount={payeeTotals.total}
              />
              {renderCoverageRows(payeeTotals)}
            </CardSection>
          </Fragment>
        ))}
      </Card>
      {ineligibleTotal > 0 && (
        <Footnote
          text={t('paperwork.subsidy.ineligible', {
            amount: formatter.formatMoney(ineligibleTotal),
          })}
        />
      )}
      <Footnote text={t('paperwork.subsidy.disclaimer')} />
    </>
  );
};
