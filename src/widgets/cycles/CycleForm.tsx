import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch, type FieldPathValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { CycleDraft } from '../../domain/cycles/cycleChanges';
import { useToday } from '../../features/clock/useClock';
import { saveCycle } from '../../features/cycles/cycleActions';
import {
  createCycleFormSchema,
  getCycleFormDefaults,
  type CycleFormRows,
} from '../../features/cycles/cycleForm';
import { useCycleAction } from '../../features/cycles/useCycleAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { Notice } from '../../shared/ui/Notice';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { useUnsavedChangesGuard } from '../../shared/ui/screen/useUnsavedChangesGuard';
import { OutcomeField, TreatmentTypeField } from './CycleChoiceFields';

type CycleFormProps = { cycleId: string; rows: CycleFormRows };

export const CycleForm = ({ cycleId, rows }: CycleFormProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const runSaveCycle = useCycleAction(saveCycle);
  const form = useForm<CycleDraft>({
    mode: 'onChange',
    defaultValues: getCycleFormDefaults(cycleId, rows.cycles, useToday()),
    resolver: zodResolver(createCycleFormSchema(formatter, rows)),
  });
  const { errors, isDirty, defaultValues } = form.formState;
  const [startDate, endDate, treatmentType, outcome] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'treatmentType', 'outcome'],
  });
  const { closeForm } = useUnsavedChangesGuard(isDirty);
  const isBackfill = defaultValues?.startDate === '';

  // A change to one field can cause or clear an error on another, so the whole form is validated.
  const setField = <Name extends keyof CycleDraft>(
    name: Name,
    value: FieldPathValue<CycleDraft, Name>,
  ): void => {
    form.setValue(name, value, { shouldDirty: true });
    form.trigger();
  };

  const submitForm = form.handleSubmit(async cycle => {
    if (await runSaveCycle({ cycle })) closeForm();
  });

  return (
    <FormContent
      onSubmit={submitForm}
      submitDisabled={Object.keys(errors).length > 0}
    >
      {isBackfill && (
        <Notice message={t('cycles.backfillHint')} style={styles.notice} />
      )}
      <Card unpadded>
        <DateTimeField
          mode="date"
          label={t('cycles.field.startDate')}
          value={startDate || null}
          initialValue={rows.cycles[0]?.startDate}
          error={errors.startDate?.message}
          onChange={value => setField('startDate', value)}
        />
        <Divider />
        <TreatmentTypeField
          value={treatmentType}
          onChange={value => setField('treatmentType', value)}
        />
      </Card>
      <Card unpadded>
        <DateTimeField
          mode="date"
          label={t('cycles.field.endDate')}
          value={endDate}
          initialValue={startDate || undefined}
          error={errors.endDate?.message}
          onChange={value => setField('endDate', value)}
          onClear={() => setField('endDate', null)}
        />
        <Divider />
        <OutcomeField
          isEnded={endDate !== null}
          value={outcome}
          error={errors.outcome?.message}
          onChange={value => setField('outcome', value)}
        />
      </Card>
      <Card unpadded>
        <CardSection>
          <FormTextField
            form={form}
            name="note"
            label={t('common.note')}
            multiline
          />
        </CardSection>
      </Card>
    </FormContent>
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: 12 } });
