import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import type { BackupContents } from '../../domain/backup/backupContents';
import { useAction } from '../data/useAction';
import { useFormatter } from '../localisation/useFormatter';
import { useAuthentication } from '../lock/useAppLock';
import { requestReminderOptIn } from '../reminders/reminderSlice';
import { useSettings } from '../settings/useSettings';
import { resetUiState } from '../store/store';
import { useShowToast } from '../toasts/useShowToast';
import { restoreBackup } from './restoreBackup';

type MedicationChoice = {
  stoppedMedicationIds: readonly string[];
  hasContinuingMedication: boolean;
};

type BackupRestoration = {
  /** True when the backup has the lock on and this device has it off. */
  enablesLock: boolean;
  /** Restores the backup and opens Home. A failure shows "Could not save". */
  applyBackup: (choice: MedicationChoice) => Promise<void>;
};

export const useRestoreBackup = (backup: BackupContents): BackupRestoration => {
  const { t } = useFormatter();
  const { lockEnabled, onboarded } = useSettings();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const authenticateUser = useAuthentication();
  const runRestoreBackup = useAction(restoreBackup);
  const enablesLock = backup.settings.lockEnabled && !lockEnabled;

  const applyBackup: BackupRestoration['applyBackup'] = async ({
    stoppedMedicationIds,
    hasContinuingMedication,
  }) => {
    const isUnlockVerified =
      enablesLock && (await authenticateUser()) === 'authenticated';
    const { succeeded } = await runRestoreBackup({
      backup,
      stoppedMedicationIds,
      isUnlockVerified,
    });
    if (!succeeded) return;

    dispatch(resetUiState());
    if (hasContinuingMedication) dispatch(requestReminderOptIn());
    showToast({
      message:
        enablesLock && !isUnlockVerified
          ? t('backup.restore.doneWithoutLock')
          : t('backup.restore.done'),
    });
    // During onboarding, the navigator switches to Home by itself.
    if (onboarded) navigation.reset({ routes: [{ name: 'Tabs' }] });
  };

  return { enablesLock, applyBackup };
};
