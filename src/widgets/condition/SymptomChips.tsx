import { useState, type ReactNode } from 'react';
import { formatSymptom } from '../../features/condition/formatCondition';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Chip } from '../../shared/ui/Chip';
import { ChipRow } from '../../shared/ui/layout';

type SymptomChipsProps = {
  options: readonly string[];
  /** Shown even when they are not in `options`. */
  selectedSymptoms: readonly string[];
  onToggle: (symptom: string) => void;
  /** Further chips at the end of the row. */
  children?: ReactNode;
};

export const SymptomChips = ({
  options,
  selectedSymptoms,
  onToggle,
  children,
}: SymptomChipsProps): ReactNode => {
  const { t } = useFormatter();
  // A deselected chip that is not in `options` stays in place, so that the tap can be undone.
  const [retainedSymptoms, setRetainedSymptoms] = useState<string[]>([]);
  const symptoms = [
    ...new Set([...options, ...retainedSymptoms, ...selectedSymptoms]),
  ];

  const toggleChip = (symptom: string): void => {
    setRetainedSymptoms(symptoms.filter(name => !options.includes(name)));
    onToggle(symptom);
  };

  return (
    <ChipRow role="group" aria-label={t('condition.symptoms')}>
      {symptoms.map(symptom => (
        <Chip
          key={symptom}
          role="checkbox"
          label={formatSymptom(t, symptom)}
          selected={selectedSymptoms.includes(symptom)}
          onPress={() => toggleChip(symptom)}
        />
      ))}
      {children}
    </ChipRow>
  );
};
