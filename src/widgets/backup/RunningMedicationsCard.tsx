import type { ReactNode } from 'react';
import type { Medication } from '../../domain/records/medication';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { MedicationChecklist } from '../medications/MedicationChecklist';

type RunningMedicationsCardProps = {
  medications: readonly Medication[];
  stoppedIds: readonly string[];
  onStoppedIdsChange: (stoppedIds: string[]) => void;
};

export const RunningMedicationsCard = ({
  medications,
  stoppedIds,
  onStoppedIdsChange,
}: RunningMedicationsCardProps): ReactNode => {
  const { t } = useFormatter();

  return (
    <Card>
      <AppText role="heading" weight="medium">
        {t('backup.restore.medicationsTitle')}
      </AppText>
      <AppText variant="label" color="muted">
        {t('backup.restore.medicationsMessage')}
      </AppText>
      <MedicationChecklist
        showProgress
        medications={medications}
        stoppedIds={stoppedIds}
        onChange={onStoppedIdsChange}
      />
      <Notice message={t('backup.restore.laterDoses')} />
    </Card>
  );
};
