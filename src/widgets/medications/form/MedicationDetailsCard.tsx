import { memo, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { NameSuggestion } from '../../../domain/medications/nameSuggestions';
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
  const fillRouteAndUnit = ({ route, unit }: NameSuggestion): void => {
    form.setValue('route', route, USER_EDIT);
    form.setValue('unit', unit, USER_EDIT);
  };
  return (
    <View style={styles.hints}>
      <NameSuggestions
        text={text}
        onPick={suggestion => {
          form.setValue('name', suggestion.name, USER_EDIT);
          fillRouteAndUnit(suggestion);
        }}
        onExactMatch={suggestion => {
          if (form.getValues('dose') === '') fillRouteAndUnit(suggestion);
        }}
      />
      {duplicate && (
        <Notice
          variant="caution"
          message={t('medications.form.duplicate', { name: duplicate.name })}
        />
      )}
    </View>
  );
};

export const MedicationDetailsCard = memo(
  ({ form, medicationId }: MedicationDetailsCardProps): ReactNode => {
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
  },
);

const styles = StyleSheet.create({
  hints: { gap: 4, paddingBottom: 6 },
  textFields: { paddingTop: 12, paddingBottom: 0 },
});
