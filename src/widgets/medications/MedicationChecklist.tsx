import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../features/clock/useClock';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatCourseProgress } from '../../features/medications/courseWording';
import { formatCurrentRegimen } from '../../features/medications/scheduleWording';
import { toggleItem } from '../../shared/toggleItem';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';

type MedicationChecklistProps = {
  medications: readonly Medication[];
  /** The unticked medications, so that an empty list stops nothing. */
  stoppedIds: readonly string[];
  showProgress?: boolean;
  onChange: (stoppedIds: string[]) => void;
};

/** A checkbox for each medication, with its dose and times. The caller supplies the question. */
export const MedicationChecklist = ({
  medications,
  stoppedIds,
  showProgress,
  onChange,
}: MedicationChecklistProps): ReactNode => {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <View>
      {medications.map(medication => (
        <CheckboxField
          key={medication.id}
          label={medication.name}
          description={joinParts(
            formatCurrentRegimen(formatter, medication, today),
            showProgress && formatCourseProgress(formatter, medication, today),
          )}
          value={!stoppedIds.includes(medication.id)}
          onChange={() => onChange(toggleItem(stoppedIds, medication.id))}
        />
      ))}
    </View>
  );
};
