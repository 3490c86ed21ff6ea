import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  findDoseChangeError,
  getCurrentRegimen,
} from '../../domain/medications/regimens';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../features/clock/useClock';
import { useAction } from '../../features/data/useAction';
import { formatRelativeDate } from '../../features/localisation/formatRelativeDate';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatPlannedChanges } from '../../features/medications/courseWording';
import { saveDoseChange } from '../../features/medications/medicationActions';
import { doseChangeFormSchema } from '../../features/medications/medicationForm';
import { formatCurrentRegimen } from '../../features/medications/scheduleWording';
import { useShowToast } from '../../features/toasts/useShowToast';
import { shiftDate } from '../../shared/dates/localDate';
import { Button } from '../../shared/ui/Button';
import { CardSection } from '../../shared/ui/Card';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import type { SheetFormProps } from '../../shared/ui/overlays/FormSheet';

type ChangeDoseFormProps = SheetFormProps & { medication: Medication };

export const ChangeDoseForm = ({
  medication,
  onDirtyChange,
  onDone,
}: ChangeDoseFormProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatUnit } = formatter;
  const today = useToday();
  const showToast = useShowToast();
  const runDoseChange = useAction(saveDoseChange);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(doseChangeFormSchema),
    defaultValues: { dose: '', fromDate: today },
  });
  const { errors, dirtyFields } = form.formState;
  const isDirty = dirtyFields.dose === true;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const { field: dateField } = useController({
    control: form.control,
    name: 'fromDate',
  });
  const dateError = findDoseChangeError(medication, dateField.value, today);
  const regimen = getCurrentRegimen(medication, today);
  const replacedChanges = formatPlannedChanges(
    formatter,
    medication,
    dateField.value > today ? shiftDate(dateField.value, -1) : today,
  );

  const submitForm = form.handleSubmit(async change => {
    const outcome = await runDoseChange({
      ...change,
      medicationId: medication.id,
    });
    if (!outcome.succeeded) return;
    if (outcome.result !== null) {
      form.setError('fromDate', {
        message: t(`medications.errors.${outcome.result}`),
      });
      return;
    }
    showToast({ message: t('medications.change.saved') });
    onDone();
  });

  return (
    <>
      <ListRow
        title={medication.name}
        description={formatCurrentRegimen(formatter, medication, today)}
      />
      <CardSection>
        <FormTextField
          form={form}
          name="dose"
          label={t('medications.change.dose')}
          inputMode="decimal"
          suffix={formatUnit(regimen.unit, regimen.dose)}
        />
      </CardSection>
      <DateTimeField
        mode="date"
        label={t('medications.change.from')}
        value={dateField.value}
        error={
          dateError
            ? t(`medications.errors.${dateError}`)
            : errors.fromDate?.message
        }
        onChange={dateField.onChange}
      />
      <CardSection>
        <ChoiceChips
          label={t('medications.change.shortcuts')}
          options={[today, shiftDate(today, 1)].map(date => ({
            value: date,
            label: formatRelativeDate(formatter, date, today),
          }))}
          value={dateField.value}
          onChange={dateField.onChange}
        />
      </CardSection>
      {replacedChanges.length > 0 && (
        <CardSection>
          <Notice
            variant="caution"
            title={t('medications.change.replaces')}
            message={replacedChanges.join('\n')}
          />
        </CardSection>
      )}
      <CardSection>
        <Button
          variant="primary"
          label={t('common.save')}
          disabled={dateError !== null || Object.keys(errors).length > 0}
          onPress={submitForm}
        />
      </CardSection>
    </>
  );
};
