import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import type { BackupContents } from '../../domain/backup/backupContents';
import { listRunningMedications } from '../../domain/backup/restoreRules';
import type { RowCounts } from '../../features/backup/backupQueries';
import { useProgress } from '../../features/backup/useProgress';
import { useRestoreBackup } from '../../features/backup/useRestoreBackup';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../../shared/ui/Notice';
import { useDialog } from '../../shared/ui/overlays/useDialog';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { BackupSummaryCard } from './BackupSummaryCard';
import { ProgressPanel } from './ProgressPanel';
import { RunningMedicationsCard } from './RunningMedicationsCard';

type RestoreReviewStepProps = {
  backup: BackupContents;
  currentCounts: RowCounts;
};

export const RestoreReviewStep = ({
  backup,
  currentCounts,
}: RestoreReviewStepProps): ReactNode => {
  const { t } = useFormatter();
  const { clock } = useServices();
  const { requestConfirmation } = useDialog();
  const { fraction, runTask } = useProgress();
  const { enablesLock, applyBackup } = useRestoreBackup(backup);
  const [medications] = useState(() =>
    listRunningMedications(backup, clock.getNow()),
  );
  const [stoppedIds, setStoppedIds] = useState<string[]>([]);
  const replacesRecords = Object.values(currentCounts).some(count => count > 0);

  const confirmReplacement = (): Promise<boolean> =>
    requestConfirmation({
      title: t('backup.restore.confirmTitle'),
      message: t('backup.restore.replaceMessage'),
      confirmLabel: t('backup.restore.confirm'),
      destructive: true,
    });

  const submitForm = async (): Promise<void> => {
    if (replacesRecords && !(await confirmReplacement())) return;
    await runTask(() =>
      applyBackup({
        stoppedMedicationIds: stoppedIds,
        hasContinuingMedication: stoppedIds.length < medications.length,
      }),
    );
  };

  return (
    <>
      {fraction !== null && (
        <ProgressPanel label={t('backup.restore.working')} />
      )}
      <FormContent
        submitLabel={t('backup.restore.submit')}
        submitDisabled={fraction !== null}
        onSubmit={submitForm}
      >
        <BackupSummaryCard backup={backup} currentCounts={currentCounts} />
        {medications.length > 0 && (
          <RunningMedicationsCard
            medications={medications}
            stoppedIds={stoppedIds}
            onStoppedIdsChange={setStoppedIds}
          />
        )}
        {replacesRecords && (
          <Notice
            variant="caution"
            title={t('backup.restore.replaceTitle')}
            message={t('backup.restore.replaceMessage')}
          />
        )}
        {enablesLock && (
          <Notice icon={LockKeyhole} message={t('backup.restore.lockNotice')} />
        )}
      </FormContent>
    </>
  );
};
