import { BackupError } from '../../services/backup/backupError';
import {
  MAX_BACKUP_BYTE_COUNT,
  parseBackupHeader,
  type Bytes,
} from '../../services/backup/backupHeader';
import type { FileService } from '../../services/files/fileService';

/** Resolves to null when the picker is cancelled. Rejects a file that no passphrase could restore. */
export const pickBackupFile = async (
  files: FileService,
): Promise<Bytes | null> => {
  const result = await files.pickFile(MAX_BACKUP_BYTE_COUNT);
  if (result.status === 'cancelled') return null;
  if (result.status === 'tooLarge')
    throw new BackupError(
      'tooLarge',
      `file exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`,
    );
  parseBackupHeader(result.bytes);
  return result.bytes;
};
