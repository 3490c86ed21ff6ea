import type { ReactNode } from 'react';
import {
  Controller,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Cycle } from '../../domain/records/cycle';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import type { LocalDate } from '../../shared/dates/localDate';
import { CardSection } from '../../shared/ui/Card';
import { ChipField } from '../../shared/ui/fields/ChipField';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { SelectField } from '../../shared/ui/fields/SelectField';
import type { TextFieldProps } from '../../shared/ui/fields/TextField';
import type { ChoiceProps } from '../../shared/ui/option';

type FormFieldProps<Values extends FieldValues, Output, Value> = {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
};

export const AmountField = <Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, string> &
    Pick<TextFieldProps, 'autoFocus' | 'hint'>,
): ReactNode => {
  const { t } = useFormatter();
  const { currency } = useSettings();
  return (
    <CardSection style={styles.amount}>
      <FormTextField
        {...props}
        label={t('costs.field.amount')}
        prefix={currency}
        inputMode="numeric"
      />
    </CardSection>
  );
};

export const PaymentDateField = <Values extends FieldValues, Output>({
  form,
  name,
}: FormFieldProps<Values, Output, LocalDate>): ReactNode => {
  const { t } = useFormatter();
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <DateTimeField
          mode="date"
          label={t('costs.field.date')}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );
};

/** The picker's value for a cycleId of null. */
const NO_CYCLE = 'none';

export const CycleField = <Values extends FieldValues, Output>({
  form,
  name,
  label,
  noCycleLabel,
  cycles,
}: FormFieldProps<Values, Output, string | null> & {
  label: string;
  noCycleLabel: string;
  cycles: readonly Cycle[];
}): ReactNode => {
  const { formatCycleTitle } = useFormatter();
  const options = [
    { value: NO_CYCLE, label: noCycleLabel },
    ...cycles.map(cycle => ({
      value: cycle.id,
      label: formatCycleTitle(cycle),
    })),
  ];
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field }) => (
        <SelectField<string>
          label={label}
          options={options}
          value={field.value ?? NO_CYCLE}
          onChange={value => field.onChange(value === NO_CYCLE ? null : value)}
        />
      )}
    />
  );
};

export const FormChipField = <Values extends FieldValues, Output, Value>({
  form,
  name,
  label,
  options,
}: FormFieldProps<Values, Output, NoInfer<Value>> &
  Pick<ChoiceProps<Value>, 'label' | 'options'>): ReactNode => (
  <Controller
    control={form.control}
    name={name}
    render={({ field }) => (
      <ChipField<Value>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    )}
  />
);

const styles = StyleSheet.create({
  amount: { paddingTop: 12, paddingBottom: 0 },
});
