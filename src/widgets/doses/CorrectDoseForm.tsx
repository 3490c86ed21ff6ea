import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Dose } from '../../domain/doses/doses';
import { useAction } from '../../features/data/useAction';
import {
  correctionFormSchema,
  toCorrectionFormValues,
} from '../../features/doses/correctionForm';
import { correctDose } from '../../features/doses/doseActions';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { CardSection, Divider } from '../../shared/ui/Card';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ListRow } from '../../shared/ui/ListRow';
import type { SheetFormProps } from '../../shared/ui/overlays/FormSheet';

const STATUS_ORDER = ['taken', 'skipped', 'pending'] as const;

type CorrectDoseFormProps = SheetFormProps & { dose: Dose };

export const CorrectDoseForm = ({
  dose,
  onDirtyChange,
  onDone,
}: CorrectDoseFormProps): ReactNode => {
  const { t, formatDate, formatUnit } = useFormatter();
  const { clock } = useServices();
  const runCorrection = useAction(correctDose);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(correctionFormSchema),
    defaultValues: toCorrectionFormValues(dose, clock.getNow()),
  });
  const { errors, isDirty } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const [status, date, time] = useWatch({
    control: form.control,
    name: ['status', 'date', 'time'],
  });

  // Each of these fields affects the validity of the others.
  const createChangeHandler =
    (name: 'status' | 'date' | 'time') => (value: string) => {
      form.setValue(name, value, { shouldDirty: true });
      form.trigger();
    };

  const submitForm = form.handleSubmit(async correction => {
    const outcome = await runCorrection({ ...correction, doseId: dose.id });
    if (!outcome.succeeded) return;
    if (outcome.result === null) onDone();
    else
      form.setError(outcome.result === 'takenInFuture' ? 'time' : 'status', {
        message: t(`doses.errors.${outcome.result}`),
      });
  });

  return (
    <>
      <ListRow
        label={joinParts(formatDate(dose.date, 'full'), dose.time)}
        title={dose.medication.name}
      />
      <CardSection>
        <ChoiceChips
          label={t('doses.correction.status')}
          options={STATUS_ORDER.map(value => ({
            value,
            label: t(`doses.status.${value}`),
          }))}
          value={status}
          onChange={createChangeHandler('status')}
        />
        {errors.status?.message && <FieldError error={errors.status.message} />}
      </CardSection>
      {status === 'taken' && (
        <>
          <DateTimeField
            mode="date"
            label={t('doses.correction.date')}
            value={date}
            error={errors.date?.message}
            onChange={createChangeHandler('date')}
          />
          <Divider />
          <DateTimeField
            mode="time"
            label={t('doses.correction.time')}
            value={time}
            error={errors.time?.message}
            onChange={createChangeHandler('time')}
          />
        </>
      )}
      <CardSection>
        {status === 'taken' && (
          <FormTextField
            form={form}
            name="amount"
            label={t('medications.form.dose')}
            inputMode="decimal"
            suffix={formatUnit(dose.unit, dose.dose)}
          />
        )}
        <Button
          variant="primary"
          label={t('common.save')}
          disabled={Object.keys(errors).length > 0}
          onPress={submitForm}
        />
      </CardSection>
    </>
  );
};
