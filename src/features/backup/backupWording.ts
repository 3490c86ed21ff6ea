import type { TFunction } from 'i18next';
import { BackupError } from '../../services/backup/backupError';
import { toLocalDate } from '../../shared/dates/localDate';
import type { LanguageFormatter } from '../localisation/formatter';

export const formatLastBackup = (
  { t, formatDate }: LanguageFormatter,
  lastBackupAt: string | null,
): string =>
  lastBackupAt === null
    ? t('backup.noBackup')
    : t('backup.lastBackup', {
        date: formatDate(toLocalDate(new Date(lastBackupAt)), 'dayMonthYear'),
      });

export const formatRestoreError = (t: TFunction, error: unknown): string => {
  const code = error instanceof BackupError ? error.code : 'unreadable';
  return t(`backup.restore.errors.${code}`);
};
