import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  findRevisionError,
  type MedicationWithLogs,
} from '../../../domain/medications/reviseMedication';
import { useToday } from '../../../features/clock/useClock';
import { useAction } from '../../../features/data/useAction';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { saveMedication } from '../../../features/medications/medicationActions';
import {
  medicationFormSchema,
  type MedicationFormValues,
} from '../../../features/medications/medicationForm';
import { useScheduleConfirmation } from '../../../features/medications/useScheduleConfirmation';
import { requestReminderOptIn } from '../../../features/reminders/reminderSlice';
import { useServices } from '../../../services/ServicesContext';
import { Card, Divider } from '../../../shared/ui/Card';
import { SwitchField } from '../../../shared/ui/fields/SwitchField';
import { Notice } from '../../../shared/ui/Notice';
import { FormContent } from '../../../shared/ui/screen/FormContent';
import { useUnsavedChangesGuard } from '../../../shared/ui/screen/useUnsavedChangesGuard';
import { ScheduleEditor } from '../ScheduleEditor';
import { DeleteMedicationRow } from './DeleteMedicationRow';
import { MedicationDetailsCard } from './MedicationDetailsCard';

type MedicationFormProps = {
  /** Read at mount only. */
  defaultValues: MedicationFormValues;
  /** The medication to edit; omitted for a new one. */
  stored?: MedicationWithLogs;
  /** Shown above the fields. */
  notice?: string;
};

export const MedicationForm = ({
  defaultValues,
  stored,
  notice,
}: MedicationFormProps): ReactNode => {
  const { t } = useFormatter();
  const { createId } = useServices();
  const confirmSchedule = useScheduleConfirmation();
  const dispatch = useDispatch();
  const today = useToday();
  const runSave = useAction(saveMedication);
  const [id] = useState(() => stored?.medication.id ?? createId());
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(medicationFormSchema),
    defaultValues,
  });
  const { errors, isDirty } = form.formState;
  const { closeForm } = useUnsavedChangesGuard(isDirty);
  const [frequency, startDate, isActive] = useWatch({
    control: form.control,
    name: ['schedule.frequency', 'schedule.startDate', 'active'],
  });
  const revisionError =
    stored && findRevisionError(stored, { frequency, startDate }, today);

  const submitForm = form.handleSubmit(async values => {
    if (!(await confirmSchedule(values.schedule, stored?.medication))) return;
    const isDoseUnchanged =
      form.getValues('dose') === form.formState.defaultValues?.dose;
    const outcome = await runSave({ ...values, id, isDoseUnchanged });
    if (!outcome.succeeded) return;
    if (outcome.result !== null) {
      form.setError('schedule', { message: outcome.result });
      return;
    }
    closeForm();
    if (!stored && values.active) dispatch(requestReminderOptIn());
  });

  const hasError = Boolean(revisionError) || Object.keys(errors).length > 0;
  return (
    <FormContent
      onSubmit={submitForm}
      submitDisabled={hasError}
      // The invalid field may have scrolled out of view.
      submitError={
        hasError && form.formState.isSubmitted
          ? t('medications.form.invalid')
          : undefined
      }
    >
      {notice !== undefined && (
        <Notice message={notice} style={styles.notice} />
      )}
      <MedicationDetailsCard form={form} medicationId={id} />
      <Card unpadded style={styles.scheduleCard}>
        <Controller
          control={form.control}
          name="schedule"
          render={({ field }) => (
            <ScheduleEditor
              value={field.value}
              stored={stored}
              isActive={isActive}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card unpadded>
        <Controller
          control={form.control}
          name="active"
          render={({ field }) => (
            <SwitchField
              label={t('medications.form.active')}
              description={t('medications.form.activeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {stored && (
          <>
            <Divider />
            <DeleteMedicationRow
              medication={stored.medication}
              onComplete={closeForm}
            />
          </>
        )}
      </Card>
    </FormContent>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12 },
  scheduleCard: { paddingVertical: 8 },
});
