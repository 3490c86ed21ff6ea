import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatCurrentRegimen } from '../../features/medications/scheduleWording';
import { CheckboxField } from '../../shared/ui/fields/CheckboxField';

type MedicationChecklistProps = {
  medications: readonly Medication[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
};

/** A checkbox for each medication, with its dose and times. The caller supplies the question. */
export const MedicationChecklist = ({
  medications,
  selectedIds,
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
          description={formatCurrentRegimen(formatter, medication, today)}
          value={selectedIds.includes(medication.id)}
          onChange={isSelected =>
            onChange(
              isSelected
                ? [...selectedIds, medication.id]
                : selectedIds.filter(id => id !== medication.id),
            )
          }
        />
      ))}
    </View>
  );
};
