import type { UseQueryResult } from '@tanstack/react-query';
import {
  BACKUP_TABLES,
  type BackupTable,
} from '../../domain/backup/backupContents';
import {
  getBackupHintRange,
  type BackupHintRange,
} from '../../domain/backup/backupHint';
import type { Tables } from '../../services/storage/repository';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';
import { useSettings } from '../settings/useSettings';

/** Each has an index on `date`. */
const DATED_TABLES = [
  'visits',
  'expenses',
  'doseLogs',
  'conditionLogs',
] as const;

const hasRecordInRange = async (
  tables: Tables<(typeof DATED_TABLES)[number]>,
  range: BackupHintRange,
): Promise<boolean> => {
  for (const table of DATED_TABLES) {
    const rows = await tables[table].list({ where: { date: range }, limit: 1 });
    if (rows.length > 0) return true;
  }
  return false;
};

export const useIsBackupDue = (): boolean => {
  const range = getBackupHintRange(useSettings(), useToday());
  const { data: isDue = false } = useStoredQuery({
    key: ['isBackupDue', range],
    tables: DATED_TABLES,
    read: async tables => range !== null && hasRecordInRange(tables, range),
  });
  return isDue;
};

export type RowCounts = Record<BackupTable, number>;

export const useRowCounts = (): UseQueryResult<RowCounts> =>
  useStoredQuery({
    key: ['rowCounts'],
    tables: BACKUP_TABLES,
    read: async tables =>
      Object.fromEntries(
        await Promise.all(
          BACKUP_TABLES.map(async table => [
            table,
            await tables[table].count(),
          ]),
        ),
      ),
  });
