import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PEOPLE } from '../../../domain/records/fields';
import { EXPENSE_CATEGORIES } from '../../../domain/records/money';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { useSettings } from '../../../features/settings/useSettings';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import { ChoiceChips } from '../../../shared/ui/ChoiceChips';
import { CheckboxField } from '../../../shared/ui/fields/CheckboxField';
import { FormTextField } from '../../../shared/ui/fields/FormTextField';
import { SelectField } from '../../../shared/ui/fields/SelectField';
import { useStackedLayout } from '../../../shared/ui/viewPlatform';
import { FieldInset } from '../formParts';

type CostLineFieldsProps = { index: number; autoFocus?: boolean };

export const CostLineFields = ({
  index,
  autoFocus,
}: CostLineFieldsProps): ReactNode => {
  const { t, formatPerson } = useFormatter();
  const { currency } = useSettings();
  const { form, setField } = useVisitForm();
  const path = `costLines.${index}` as const;
  const line = useWatch({ control: form.control, name: path });
  const mainStyle = useStackedLayout() ? styles.fullWidth : styles.main;
  // A removed line is notified before it unmounts.
  if (line === undefined) return null;
  const isBill = index === 0;

  return (
    <>
      <FieldInset style={styles.row}>
        <View style={mainStyle}>
          <FormTextField
            form={form}
            name={`${path}.amount`}
            label={
              isBill
                ? t('visits.cost.label')
                : t('visits.cost.lineLabel', {
                    category: t(`vocabulary.category.${line.category}`),
                  })
            }
            prefix={currency}
            inputMode="numeric"
            autoFocus={autoFocus}
          />
        </View>
        <View style={styles.payer}>
          <ChoiceChips
            label={t('costs.field.payer')}
            options={PEOPLE.map(value => ({
              value,
              label: formatPerson(value),
            }))}
            value={line.payer}
            onChange={payer => setField(`${path}.payer`, payer)}
          />
        </View>
      </FieldInset>
      {(!isBill || line.amount !== '') && (
        <View style={[styles.row, styles.details]}>
          <View style={mainStyle}>
            <SelectField
              label={t('costs.field.category')}
              options={EXPENSE_CATEGORIES.map(value => ({
                value,
                label: t(`vocabulary.category.${value}`),
              }))}
              value={line.category}
              onChange={category => setField(`${path}.category`, category)}
            />
          </View>
          <FieldInset style={styles.eligible}>
            <CheckboxField
              label={t('costs.subsidyEligible')}
              value={line.subsidyEligible}
              onChange={isEligible =>
                setField(`${path}.subsidyEligible`, isEligible)
              }
            />
          </FieldInset>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  details: { columnGap: 0 },
  main: { flexGrow: 1, flexBasis: 160 },
  fullWidth: { width: '100%' },
  payer: { maxWidth: '100%', paddingTop: 4 },
  eligible: { maxWidth: '100%' },
});
