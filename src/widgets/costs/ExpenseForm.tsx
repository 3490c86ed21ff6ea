import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  deleteExpense,
  saveExpense,
} from '../../features/costs/expenseActions';
import {
  createExpenseFormSchema,
  type ExpenseFormData,
} from '../../features/costs/expenseForm';
import { useConfirmedDelete } from '../../features/costs/useConfirmedDelete';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { useShowToast } from '../../features/toasts/useShowToast';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { DeleteCard } from '../../shared/ui/DeleteRow';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { useUnsavedChangesGuard } from '../../shared/ui/screen/useUnsavedChangesGuard';
import {
  CategoryAndPayerFields,
  DateAndCycleFields,
  OptionalExpenseFields,
} from './ExpenseFields';
import { AmountField } from './formFields';

type ExpenseFormProps = { data: ExpenseFormData };

export const ExpenseForm = ({ data }: ExpenseFormProps): ReactNode => {
  const { t, formatDate, formatMoney } = useFormatter();
  const { currency } = useSettings();
  const form = useForm({
    mode: 'onChange',
    defaultValues: data.values,
    resolver: zodResolver(createExpenseFormSchema(currency)),
  });
  const { errors, isDirty } = form.formState;
  const { closeForm } = useUnsavedChangesGuard(isDirty);
  const runSave = useAction(saveExpense);
  const confirmDelete = useConfirmedDelete('expense', deleteExpense);
  const showToast = useShowToast();

  const submitForm = form.handleSubmit(async fields => {
    if (!(await runSave(fields)).succeeded) return;
    closeForm();
    showToast({
      message: t('costs.expense.saved', {
        amount: formatMoney(fields.amount),
        date: formatDate(fields.date, 'dayMonth'),
      }),
    });
  });

  return (
    <FormContent
      onSubmit={submitForm}
      submitDisabled={Object.keys(errors).length > 0}
    >
      <Card unpadded>
        <AmountField form={form} name="amount" autoFocus={data.isNew} />
        <CategoryAndPayerFields form={form} data={data} />
        <Divider />
        <CardSection>
          <Controller
            control={form.control}
            name="subsidyEligible"
            render={({ field }) => (
              <CheckboxField
                label={t('costs.subsidyEligible')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </CardSection>
      </Card>
      <Card unpadded>
        <DateAndCycleFields form={form} data={data} />
      </Card>
      <Card unpadded>
        <OptionalExpenseFields form={form} data={data} />
      </Card>
      {!data.isNew && (
        <DeleteCard
          label={t('costs.expense.delete')}
          onPress={() => confirmDelete(data.values.id, closeForm)}
        />
      )}
    </FormContent>
  );
};
