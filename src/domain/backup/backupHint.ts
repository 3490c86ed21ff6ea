import {
  shiftDate,
  toLocalDate,
  type LocalDate,
} from '../../shared/dates/localDate';
import type { Preferences } from '../records/settings';

const HINT_INTERVAL_DAYS = 30;

export type BackupHintRange = { from?: LocalDate; to: LocalDate };

/**
 * The dates on which a record is both a month old and newer than the last backup.
 * Null for a month after a backup or a dismissal.
 */
export const getBackupHintRange = (
  {
    lastBackupAt,
    backupHintDismissedAt,
  }: Pick<Preferences, 'lastBackupAt' | 'backupHintDismissedAt'>,
  today: LocalDate,
): BackupHintRange | null => {
  const to = shiftDate(today, -HINT_INTERVAL_DAYS);
  const isRecent = (instant: string | null): boolean =>
    instant !== null && toLocalDate(new Date(instant)) > to;

  if (isRecent(lastBackupAt) || isRecent(backupHintDismissedAt)) return null;
  if (lastBackupAt === null) return { to };
  return { from: shiftDate(toLocalDate(new Date(lastBackupAt)), 1), to };
};
