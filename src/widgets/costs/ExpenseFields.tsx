import Building2 from 'lucide-react-native/icons/building-2';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { COVERAGE_KEYS } from '../../domain/costs/totals';
import { findCycleIdByDate } from '../../domain/cycles/cycleDay';
import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
} from '../../domain/records/money';
import {
  formatCoverage,
  listPersonOptions,
} from '../../features/costs/costWording';
import type { ExpenseFields } from '../../features/costs/expenseActions';
import {
  type ExpenseFormData,
  type ExpenseFormValues,
} from '../../features/costs/expenseForm';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { CardSection, Divider } from '../../shared/ui/Card';
import { CollapsibleSection } from '../../shared/ui/CollapsibleSection';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { ListRow } from '../../shared/ui/ListRow';
import { FormChipField, CycleField } from './formFields';

type ExpenseFieldsProps = {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseFields>;
  data: ExpenseFormData;
};

export const CategoryAndPayerFields = memo(
  ({ form, data }: ExpenseFieldsProps): ReactNode => {
    const formatter = useFormatter();
    const { t } = formatter;
    const [category, payer] = useWatch({
      control: form.control,
      name: ['category', 'payer'],
    });

    const changeCategory = (nextCategory: ExpenseCategory): void => {
      if (
        data.isNew &&
        form.getValues('payee') === data.defaultPayees[category]
      )
        form.setValue('payee', data.defaultPayees[nextCategory]);
      form.setValue('category', nextCategory, { shouldDirty: true });
    };

    return (
      <>
        <SelectField
          label={t('costs.field.category')}
          options={EXPENSE_CATEGORIES.map(value => ({
            value,
            label: t(`vocabulary.category.${value}`),
          }))}
          value={category}
          onChange={changeCategory}
        />
        <Divider />
        <SelectField
          label={t('costs.field.payer')}
          options={listPersonOptions(formatter)}
          value={payer}
          onChange={value =>
            form.setValue('payer', value, { shouldDirty: true })
          }
        />
      </>
    );
  },
);

export const DateAndCycleFields = memo(
  ({ form, data }: ExpenseFieldsProps): ReactNode => {
    const { t, formatCycleTitle, formatDate } = useFormatter();
    const { cycles } = data;
    const [date, cycleId] = useWatch({
      control: form.control,
      name: ['date', 'cycleId'],
    });
    const { errors } = useFormState({ control: form.control, name: 'date' });

    if (!data.isNew && data.hasVisit) {
      const cycle = cycles.find(({ id }) => id === cycleId);
      return (
        <ListRow
          label={t('costs.field.date')}
          title={joinParts(
            formatDate(date, 'full'),
            cycle && formatCycleTitle(cycle),
          )}
          description={t('costs.expense.followsVisit')}
        />
      );
    }

    // The cycle follows the date unless the user has chosen a different one.
    const changeDate = (nextDate: LocalDate): void => {
      if (cycleId === findCycleIdByDate(cycles, date))
        form.setValue('cycleId', findCycleIdByDate(cycles, nextDate));
      form.setValue('date', nextDate, {
        shouldDirty: true,
        shouldValidate: true,
      });
    };

    return (
      <>
        <DateTimeField
          mode="date"
          label={t('costs.field.date')}
          value={date}
          error={errors.date?.message}
          onChange={changeDate}
        />
        {cycles.length > 0 && (
          <>
            <Divider />
            <CycleField
              form={form}
              name="cycleId"
              label={t('costs.field.cycle')}
              noCycleLabel={t('costs.expense.noCycle')}
              cycles={cycles}
            />
          </>
        )}
      </>
    );
  },
);

export const OptionalExpenseFields = memo(
  ({ form, data }: ExpenseFieldsProps): ReactNode => {
    const formatter = useFormatter();
    const { t } = formatter;
    const { errors } = useFormState({
      control: form.control,
      name: ['payee', 'note'],
    });
    const [payee, coverage] = useWatch({
      control: form.control,
      name: ['payee', 'coverage'],
    });
    return (
      <>
        <CollapsibleSection
          icon={Building2}
          title={t('costs.expense.details')}
          summary={joinParts(
            payee,
            coverage && formatCoverage(formatter, coverage),
          )}
          forceExpanded={errors.payee !== undefined}
        >
          <CardSection style={styles.payee}>
            <FormTextField
              form={form}
              name="payee"
              label={t('costs.field.payee')}
              placeholder={t('costs.field.payeePlaceholder')}
              autoCapitalize="words"
            />
          </CardSection>
          <FormChipField
            form={form}
            name="patient"
            label={t('costs.field.patient')}
            options={listPersonOptions(formatter)}
          />
          <FormChipField
            form={form}
            name="coverage"
            label={t('costs.field.coverage')}
            options={COVERAGE_KEYS.map(value => ({
              value,
              label: formatCoverage(formatter, value),
            }))}
          />
        </CollapsibleSection>
        <Divider />
        <CollapsibleSection
          icon={SquarePen}
          title={t('common.note')}
          initiallyExpanded={data.values.note !== ''}
          forceExpanded={errors.note !== undefined}
        >
          <CardSection>
            <FormTextField
              form={form}
              name="note"
              label={t('common.note')}
              labelHidden
              multiline
            />
          </CardSection>
        </CollapsibleSection>
      </>
    );
  },
);

const styles = StyleSheet.create({ payee: { paddingVertical: 0 } });
