import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useToday } from '../../../features/clock/useClock';
import { useFormatter } from '../../../features/localisation/useFormatter';
import { formatPlannedChanges } from '../../../features/medications/courseWording';
import {
  copyFormValues,
  toFormValues,
} from '../../../features/medications/medicationForm';
import { useMedicationWithLogs } from '../../../features/medications/useMedications';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { QueryContent } from '../../../shared/ui/QueryContent';
import { MedicationForm } from './MedicationForm';

type StoredMedicationFormProps = {
  medicationId: string;
  /** `copy` starts a new course from the stored one. */
  mode: 'edit' | 'copy';
};

export const StoredMedicationForm = ({
  medicationId,
  mode,
}: StoredMedicationFormProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  return (
    <QueryContent query={useMedicationWithLogs(medicationId)}>
      {stored => {
        if (stored === null)
          return (
            <EmptyState icon={Pill} title={t('medications.form.deleted')} />
          );
        if (mode === 'copy')
          return (
            <MedicationForm
              defaultValues={copyFormValues(stored.medication, today)}
              notice={t('medications.form.copied')}
            />
          );
        const changes = formatPlannedChanges(
          formatter,
          stored.medication,
          today,
        ).join('\n');
        return (
          <MedicationForm
            defaultValues={toFormValues(stored.medication, today)}
            stored={stored}
            notice={
              changes ? t('medications.form.planned', { changes }) : undefined
            }
          />
        );
      }}
    </QueryContent>
  );
};
