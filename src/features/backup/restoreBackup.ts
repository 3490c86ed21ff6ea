import {
  BACKUP_TABLES,
  type BackupContents,
} from '../../domain/backup/backupContents';
import {
  resolveRestoredMedications,
  resolveRestoredSettings,
} from '../../domain/backup/restoreRules';
import {
  createClearChange,
  createSaveChange,
} from '../../domain/records/changes';
import type { Action } from '../data/action';
import {
  createMarkerChange,
  finishPendingOperations,
} from '../settings/pendingOperations';
import {
  createPreferenceChanges,
  readPreferences,
} from '../settings/preferences';

export type RestoreRequest = {
  /** Validated by openBackupFile. */
  backup: BackupContents;
  /** The running medications that no longer apply. */
  stoppedMedicationIds: readonly string[];
  isUnlockVerified: boolean;
};

/** Replaces every record and draft in one commit. */
export const restoreBackup: Action<RestoreRequest> = async (
  context,
  { backup, stoppedMedicationIds, isUnlockVerified },
) => {
  const { repository, now } = context;
  const { preferences, secureSettings } = resolveRestoredSettings(
    backup,
    await readPreferences(repository),
    isUnlockVerified,
  );
  const records = {
    ...backup.records,
    medications: resolveRestoredMedications(backup, stoppedMedicationIds, now),
  };
  await repository.commit([
    ...BACKUP_TABLES.map(createClearChange),
    createClearChange('drafts'),
    ...BACKUP_TABLES.flatMap(table =>
      records[table].map(record => createSaveChange(table, record)),
    ),
    ...createPreferenceChanges(preferences),
    createMarkerChange('replaceSecureSettings', secureSettings),
  ]);
  await finishPendingOperations(context);
};
