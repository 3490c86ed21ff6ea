import type { ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import { createBlankFormValues } from '../../features/medications/medicationForm';
import type { RouteProps } from '../../features/navigation/routes';
import { Screen } from '../../shared/ui/screen/Screen';
import { MedicationForm } from '../../widgets/medications/form/MedicationForm';
import { StoredMedicationForm } from '../../widgets/medications/form/StoredMedicationForm';

export const MedicationFormScreen = ({
  route,
}: RouteProps<'MedicationForm'>): ReactNode => {
  const { t } = useFormatter();
  const today = useToday();
  const { medicationId, templateId } = route.params ?? {};
  const isEditing = medicationId !== undefined;
  const sourceId = medicationId ?? templateId;
  return (
    <Screen
      title={
        isEditing
          ? t('medications.form.editTitle')
          : t('medications.form.newTitle')
      }
    >
      {sourceId === undefined ? (
        <MedicationForm defaultValues={createBlankFormValues(today)} />
      ) : (
        <StoredMedicationForm
          medicationId={sourceId}
          mode={isEditing ? 'edit' : 'copy'}
        />
      )}
    </Screen>
  );
};
