import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getCurrentRegimen } from '../../../domain/medications/regimens';
import type { Prescription } from '../../../domain/records/visit';
import { useToday } from '../../../features/clock/useClock';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { formatCourseProgress } from '../../../features/medications/courseWording';
import { formatCurrentRegimen } from '../../../features/medications/scheduleWording';
import { useRunningMedications } from '../../../features/medications/useMedications';
import { useVisitForm } from '../../../features/visits/VisitFormContext';
import type { VisitFormValues } from '../../../features/visits/visitFormValues';
import { parseDecimal } from '../../../shared/numbers/parseNumber';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';

type LinkedMedicationNoticeProps = {
  row: VisitFormValues['prescriptions'][number];
};

/** Shows what the reminders say, because editing a prescription does not change its medication. */
export const LinkedMedicationNotice = ({
  row,
}: LinkedMedicationNoticeProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const today = useToday();
  const { stored } = useVisitForm();
  const { data: runningMedications } = useRunningMedications();
  if (!runningMedications) return null;

  const medication = runningMedications.find(
    ({ id }) => id === row.medicationId,
  );
  if (!medication)
    return <Notice message={t('visits.prescriptions.notRunning')} />;

  const typedDose = parseDecimal(row.dose);
  const matchesRow = ({
    name,
    dose,
    unit,
  }: Pick<Prescription, 'name' | 'dose' | 'unit'>): boolean =>
    name === row.name.trim() &&
    unit === row.unit &&
    'value' in typedDose &&
    dose === typedDose.value;
  // An unedited prescription also differs from its medication after a later dose change.
  const isConsistent =
    stored?.prescriptions.some(
      prescription => prescription.id === row.id && matchesRow(prescription),
    ) || matchesRow({ ...medication, ...getCurrentRegimen(medication, today) });

  return (
    <Notice
      variant={isConsistent ? 'done' : 'caution'}
      title={
        isConsistent
          ? t('visits.prescriptions.scheduled')
          : t('visits.prescriptions.remindersUnchanged')
      }
      message={[
        medication.name,
        formatCurrentRegimen(formatter, medication, today),
        formatCourseProgress(formatter, medication, today),
      ].join('\n')}
    >
      <Button
        variant="link"
        label={t('visits.prescriptions.editReminders')}
        onPress={() =>
          navigation.navigate('MedicationForm', { medicationId: medication.id })
        }
      />
    </Notice>
  );
};
