import { toLocalDate } from '../../shared/dates/localDate';
import { isMedicationRunning, stopMedication } from '../medications/course';
import type { Medication } from '../records/medication';
import type { Preferences, SecureSettings } from '../records/settings';
import type { BackupContents } from './backupContents';

export const listRunningMedications = (
  backup: BackupContents,
  now: Date,
): Medication[] =>
  backup.records.medications.filter(medication =>
    isMedicationRunning(medication, toLocalDate(now)),
  );

/** A medication in `stoppedIds` stops when the backup was made: the last time it is known to have applied. */
export const resolveRestoredMedications = (
  backup: BackupContents,
  stoppedIds: readonly string[],
  now: Date,
): Medication[] => {
  const stoppedAt = new Date(
    Math.min(Date.parse(backup.createdAt), now.getTime()),
  );
  return backup.records.medications.map(medication => ({
    ...(stoppedIds.includes(medication.id)
      ? stopMedication(medication, stoppedAt)
      : medication),
    // These identify triggers on the device that made the backup.
    notificationIds: [],
  }));
};

type RestoredSettings = {
  preferences: Preferences;
  secureSettings: SecureSettings;
};

/**
 * A protection that is on in `current` stays on. The backup's lock applies only
 * when `isUnlockVerified`, because a lock that cannot open makes the records unreachable.
 */
export const resolveRestoredSettings = (
  backup: BackupContents,
  current: Preferences,
  isUnlockVerified: boolean,
): RestoredSettings => {
  const { partnerName, currency, ...restored } = backup.settings;
  return {
    preferences: {
      ...current,
      ...restored,
      hideMedicationNames:
        current.hideMedicationNames || restored.hideMedicationNames,
      lockEnabled:
        current.lockEnabled || (restored.lockEnabled && isUnlockVerified),
      lastBackupAt: backup.createdAt,
    },
    secureSettings: { partnerName, currency, onboarded: true },
  };
};
