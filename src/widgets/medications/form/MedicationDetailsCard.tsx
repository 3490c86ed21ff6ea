import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../features/localisation/useFormatter';
import type { MedicationFormApi } from '../../../features/medications/medicationForm';
import { useRunningDuplicate } from '../../../features/medications/useMedications';
import { Card, CardSection, Divider } from '../../../shared/ui/Card';
import { FormTextField } from '../../../shared/ui/fields/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import { NameSuggestions } from '../NameSuggestions';
import { RouteField } from '../RouteField';
import { UnitField } from '../UnitField';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

type MedicationDetailsCardProps = {
  form: MedicationFormApi;
  medicationId: string;
};

const NameHints = ({
  form,
  medicationId,
}: MedicationDetailsCardProps): ReactNode => {
  const { t } = useFormatter();
  const text = useWatch({ control: form.control, name: 'name' });
  const duplicate = useRunningDuplicate(text, medicationId);
  return (
    <>
      <NameSuggestions
        text={text}
        onPick={({ name, route, unit }) => {
          form.setValue('name', name, USER_EDIT);
          form.setValue('route', route, USER_EDIT);
          form.setValue('unit', unit, USER_EDIT);
        }}
      />
      {duplicate && (
        <Notice
          variant="caution"
          message={t('medications.form.duplicate', { name: duplicate.name })}
        />
      )}
    </>
  );
};

export const MedicationDetailsCard = ({
  form,
  medicationId,
}: MedicationDetailsCardProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <Card unpadded>
      <CardSection style={styles.textFields}>
        <FormTextField
          form={form}
          name="name"
          label={t('medications.form.name')}
          autoCorrect={false}
        />
        <NameHints form={form} medicationId={medicationId} />
        <FormTextField
          form={form}
          name="dose"
          label={t('medications.form.dose')}
          inputMode="decimal"
        />
      </CardSection>
      <Controller
        control={form.control}
        name="unit"
        render={({ field, fieldState }) => (
          <UnitField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Divider />
      <Controller
        control={form.control}
        name="route"
        render={({ field }) => (
          <RouteField value={field.value} onChange={field.onChange} />
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  textFields: { paddingTop: 12, paddingBottom: 0 },
});
