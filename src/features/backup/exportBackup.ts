import {
  BACKUP_TABLES,
  backupSettingsSchema,
  type BackupContents,
  type BackupRecords,
} from '../../domain/backup/backupContents';
import { createBackupFile } from '../../services/backup/backupFile';
import {
  scaleProgress,
  type ProgressListener,
} from '../../services/backup/progress';
import type { Services } from '../../services/services';
import { toLocalDate } from '../../shared/dates/localDate';
import type { Action } from '../data/action';
import type { ActionQueue } from '../data/actionQueue';
import { savePreferences } from '../settings/preferences';
import { readSettings } from '../settings/readSettings';

/** An action, so that no commit falls between the reads of two tables. */
const readBackupContents: Action<ProgressListener, BackupContents> = async (
  { repository, services, now },
  onProgress,
) => {
  const records: Record<string, unknown[]> = {};
  for (const [index, table] of BACKUP_TABLES.entries()) {
    records[table] = await repository[table].list();
    await onProgress((index + 1) / BACKUP_TABLES.length);
  }
  const settings = await readSettings(repository, services.secureStore);
  return {
    createdAt: now.toISOString(),
    settings: backupSettingsSchema.parse(settings),
    records: records as BackupRecords,
  };
};

type ExportOptions = {
  services: Services;
  actionQueue: ActionQueue;
  passphrase: string;
  onProgress: ProgressListener;
};

/** Encryption and the save dialog run outside the queue, so that they never delay logging a dose. */
export const exportBackup = async ({
  services,
  actionQueue,
  passphrase,
  onProgress,
}: ExportOptions): Promise<'saved' | 'cancelled'> => {
  const contents = await actionQueue.runAction(
    readBackupContents,
    scaleProgress(onProgress, 0, 0.2),
  );
  const bytes = await createBackupFile(contents, {
    cryptography: services.loadCryptography(),
    passphrase,
    onProgress: scaleProgress(onProgress, 0.2, 1),
  });
  await onProgress(1);
  const status = await services.files.saveFile({
    fileName: `koyori-${toLocalDate(new Date(contents.createdAt))}.koyori`,
    mimeType: 'application/octet-stream',
    bytes,
  });
  if (status === 'saved') {
    // The file exists, so a failure to store its date is not a failed backup.
    await actionQueue
      .runAction(savePreferences, { lastBackupAt: contents.createdAt })
      .catch(() => undefined);
  }
  return status;
};
