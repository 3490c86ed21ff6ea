import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PEOPLE } from '../../domain/records/fields';
import type { Repayment } from '../../domain/records/money';
import { useToday } from '../../features/clock/useClock';
import { formatTransfer } from '../../features/costs/costWording';
import {
  createRepaymentFormSchema,
  deleteRepayment,
  saveRepayment,
  suggestRepayment,
} from '../../features/costs/repayments';
import { useConfirmedDelete } from '../../features/costs/useConfirmedDelete';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { CardSection } from '../../shared/ui/Card';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import {
  FormSheet,
  type SheetFormProps,
} from '../../shared/ui/overlays/FormSheet';
import { AmountField, FormChipField, PaymentDateField } from './formFields';

type RepaymentTarget = {
  /** The repayment to edit. Without it, the form suggests repaying `outstanding` in full. */
  stored?: Repayment | null;
  outstanding: number;
};

const RepaymentForm = ({
  stored,
  outstanding,
  onDirtyChange,
  onDone,
}: RepaymentTarget & SheetFormProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const { currency } = useSettings();
  const { createId } = useServices();
  const today = useToday();
  const [initial] = useState(
    () =>
      stored ?? {
        id: createId(),
        date: today,
        note: '',
        ...suggestRepayment(outstanding),
      },
  );
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      ...initial,
      amount: initial.amount > 0 ? String(initial.amount) : '',
    },
    resolver: zodResolver(createRepaymentFormSchema(currency)),
  });
  const { errors, isDirty } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const runSave = useAction(saveRepayment);
  const confirmDelete = useConfirmedDelete('repayment', deleteRepayment);

  const submitForm = form.handleSubmit(async repayment => {
    if ((await runSave(repayment)).succeeded) onDone();
  });

  return (
    <>
      <FormChipField
        form={form}
        name="payer"
        label={t('costs.repayment.direction')}
        options={PEOPLE.map(value => ({
          value,
          label: formatTransfer(formatter, value),
        }))}
      />
      <AmountField
        form={form}
        name="amount"
        hint={t('costs.repayment.amountHint')}
      />
      <PaymentDateField form={form} name="date" />
      <CardSection style={styles.footer}>
        <FormTextField form={form} name="note" label={t('common.note')} />
        <Button
          variant="primary"
          label={t('common.save')}
          disabled={Object.keys(errors).length > 0}
          onPress={submitForm}
        />
        {stored && (
          <Button
            variant="danger"
            label={t('costs.repayment.delete')}
            onPress={() => confirmDelete(stored.id, onDone)}
          />
        )}
      </CardSection>
    </>
  );
};

type RepaymentSheetProps = RepaymentTarget & {
  isOpen: boolean;
  onClose: () => void;
};

export const RepaymentSheet = ({
  isOpen,
  onClose,
  ...target
}: RepaymentSheetProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <FormSheet
      title={t(
        target.stored ? 'costs.repayment.edit' : 'costs.settlement.settleUp',
      )}
      isOpen={isOpen}
      onClose={onClose}
    >
      {formProps => <RepaymentForm {...target} {...formProps} />}
    </FormSheet>
  );
};

const styles = StyleSheet.create({ footer: { gap: 8 } });
