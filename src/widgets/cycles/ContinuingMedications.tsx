import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useRunningMedications } from '../../features/medications/useMedications';
import { AppText } from '../../shared/ui/AppText';
import { CardSection } from '../../shared/ui/Card';
import { MedicationChecklist } from '../medications/MedicationChecklist';

type ContinuingMedicationsProps = {
  stoppedIds: readonly string[];
  onChange: (stoppedIds: string[]) => void;
};

/** Asks which running medications continue. */
export const ContinuingMedications = ({
  stoppedIds,
  onChange,
}: ContinuingMedicationsProps): ReactNode => {
  const { t } = useFormatter();
  const { data: medications = [] } = useRunningMedications();
  if (medications.length === 0) return null;

  return (
    <CardSection>
      <AppText role="heading" weight="medium">
        {t('cycles.medications.question')}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('cycles.medications.hint')}
      </AppText>
      <MedicationChecklist
        medications={medications}
        stoppedIds={stoppedIds}
        onChange={onChange}
      />
    </CardSection>
  );
};
