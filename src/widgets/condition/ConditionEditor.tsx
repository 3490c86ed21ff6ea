import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { createEmptyConditionLog } from '../../domain/condition/conditionRules';
import type { ConditionLog } from '../../domain/records/conditionLog';
import {
  deleteConditionLog,
  saveConditionLog,
} from '../../features/condition/conditionActions';
import {
  conditionFormSchema,
  createConditionFormValues,
  includeTypedSymptom,
  type ConditionForm,
} from '../../features/condition/conditionForm';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSettings } from '../../features/settings/useSettings';
import type { LocalDate } from '../../shared/dates/localDate';
import { Card } from '../../shared/ui/Card';
import { DeleteCard } from '../../shared/ui/DeleteRow';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { useUnsavedChangesGuard } from '../../shared/ui/screen/useUnsavedChangesGuard';
import { MoodField } from './MoodField';
import { SymptomFields } from './SymptomFields';

type ConditionEditorProps = { date: LocalDate; storedLog: ConditionLog | null };

export const ConditionEditor = ({
  date,
  storedLog,
}: ConditionEditorProps): ReactNode => {
  const { t } = useFormatter();
  const { customSymptoms } = useSettings();
  const { requestConfirmation } = useDialog();
  const runSaveLog = useAction(saveConditionLog);
  const runDeleteLog = useAction(deleteConditionLog);
  const form: ConditionForm = useForm({
    resolver: zodResolver(conditionFormSchema),
    mode: 'onChange',
    defaultValues: createConditionFormValues(
      storedLog ?? createEmptyConditionLog(date),
    ),
  });
  const { isDirty, errors } = form.formState;
  const { closeForm } = useUnsavedChangesGuard(isDirty);

  const submitForm = form.handleSubmit(async values => {
    const { succeeded } = await runSaveLog({
      date,
      mood: values.mood,
      symptoms: includeTypedSymptom(t, values, customSymptoms),
      temperature: values.temperature,
      note: values.note.trim(),
    });
    if (succeeded) closeForm();
  });

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('condition.deleteTitle'),
      message: t('condition.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed && (await runDeleteLog(date)).succeeded) closeForm();
  };

  return (
    <FormContent
      onSubmit={submitForm}
      submitDisabled={Object.keys(errors).length > 0}
    >
      <MoodField form={form} />
      <SymptomFields form={form} />
      <Card>
        <FormTextField
          form={form}
          name="temperature"
          label={t('condition.temperature')}
          inputMode="decimal"
          suffix="°C"
        />
        <FormTextField
          form={form}
          name="note"
          label={t('common.note')}
          multiline
        />
      </Card>
      {storedLog && (
        <DeleteCard
          label={t('condition.deleteEntry')}
          onPress={confirmDeletion}
        />
      )}
    </FormContent>
  );
};
