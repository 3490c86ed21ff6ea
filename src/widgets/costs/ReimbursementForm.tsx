import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { CostPeriod } from '../../domain/costs/period';
import {
  REIMBURSEMENT_KINDS,
  type Reimbursement,
} from '../../domain/records/money';
import { useToday } from '../../features/clock/useClock';
import { listPersonOptions } from '../../features/costs/costWording';
import type { WithAmountText } from '../../features/costs/inputSchemas';
import {
  createReimbursementFormSchema,
  createReimbursementValues,
  deleteReimbursement,
  saveReimbursement,
  type ReimbursementFormData,
} from '../../features/costs/reimbursements';
import { useConfirmedDelete } from '../../features/costs/useConfirmedDelete';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import { useServices } from '../../services/ServicesContext';
import { Card, Divider } from '../../shared/ui/Card';
import { DeleteCard } from '../../shared/ui/DeleteRow';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { useUnsavedChangesGuard } from '../../shared/ui/screen/useUnsavedChangesGuard';
import { DateRangeFields } from './DateRangeFields';
import {
  AmountField,
  FormChipField,
  CycleField,
  PaymentDateField,
} from './formFields';

type CoveredDatesProps = {
  form: UseFormReturn<WithAmountText<Reimbursement>, unknown, Reimbursement>;
};

const CoveredDates = ({ form }: CoveredDatesProps): ReactNode => {
  const { control, setValue, trigger } = form;
  const [cycleId, from, to] = useWatch({
    control,
    name: ['cycleId', 'coversFrom', 'coversTo'],
  });
  // The error on coversTo depends on all three values.
  useEffect(() => {
    trigger('coversTo');
  }, [cycleId, from, to, trigger]);
  if (cycleId !== null || from === null || to === null) return null;
  return (
    <>
      <Divider />
      <DateRangeFields
        range={{ from, to }}
        onChange={range => {
          setValue('coversFrom', range.from, {
            shouldDirty: true,
            shouldValidate: true,
          });
          setValue('coversTo', range.to, { shouldDirty: true });
        }}
      />
    </>
  );
};

type ReimbursementFormProps = {
  data: ReimbursementFormData;
  period: CostPeriod;
};

export const ReimbursementForm = ({
  data: { stored, cycles },
  period,
}: ReimbursementFormProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const { currency } = useSettings();
  const { createId } = useServices();
  const today = useToday();
  const [defaultValues] = useState(() =>
    createReimbursementValues(stored, { id: createId(), period, today }),
  );
  const form = useForm({
    mode: 'onChange',
    defaultValues,
    resolver: zodResolver(createReimbursementFormSchema(currency)),
  });
  const { errors, isDirty } = form.formState;
  const { closeForm } = useUnsavedChangesGuard(isDirty);
  const runSave = useAction(saveReimbursement);
  const confirmDelete = useConfirmedDelete(
    'reimbursement',
    deleteReimbursement,
  );

  const submitForm = form.handleSubmit(async reimbursement => {
    if ((await runSave(reimbursement)).succeeded) closeForm();
  });

  return (
    <FormContent
      onSubmit={submitForm}
      submitDisabled={Object.keys(errors).length > 0}
    >
      <Card unpadded>
        <AmountField form={form} name="amount" autoFocus={stored === null} />
        <FormChipField
          form={form}
          name="kind"
          label={t('costs.reimbursement.kindLabel')}
          options={REIMBURSEMENT_KINDS.map(value => ({
            value,
            label: t(`costs.reimbursement.kind.${value}`),
          }))}
        />
        <FormChipField
          form={form}
          name="recipient"
          label={t('costs.reimbursement.recipient')}
          options={listPersonOptions(formatter)}
        />
        <Divider />
        <PaymentDateField form={form} name="date" />
      </Card>
      <Card unpadded>
        <CycleField
          form={form}
          name="cycleId"
          label={t('costs.reimbursement.covers')}
          noCycleLabel={t('costs.reimbursement.coversDates')}
          cycles={cycles}
        />
        <CoveredDates form={form} />
      </Card>
      <Card>
        <FormTextField form={form} name="note" label={t('common.note')} />
      </Card>
      {stored && (
        <DeleteCard
          label={t('costs.reimbursement.delete')}
          onPress={() => confirmDelete(stored.id, closeForm)}
        />
      )}
    </FormContent>
  );
};
