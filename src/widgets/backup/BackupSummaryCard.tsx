import type { ReactNode } from 'react';
import type { BackupContents } from '../../domain/backup/backupContents';
import type { RowCounts } from '../../features/backup/backupQueries';
import { useFormatter } from '../../features/localisation/useFormatter';
import { toLocalDate, toLocalTime } from '../../shared/dates/localDate';
import { formatNumber } from '../../shared/numbers/formatNumber';
import { Card } from '../../shared/ui/Card';
import { DataTable } from '../../shared/ui/charts/DataTable';

const SUMMARY_TABLES = [
  'cycles',
  'visits',
  'medications',
  'doseLogs',
  'expenses',
  'conditionLogs',
] as const;

type BackupSummaryCardProps = {
  backup: BackupContents;
  currentCounts: RowCounts;
};

/** What the backup holds, beside what it would replace. */
export const BackupSummaryCard = ({
  backup,
  currentCounts,
}: BackupSummaryCardProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  const createdAt = new Date(backup.createdAt);
  const caption = t('backup.restore.createdAt', {
    date: formatDate(toLocalDate(createdAt), 'dayMonthYear'),
    time: toLocalTime(createdAt),
  });
  return (
    <Card caption={caption}>
      <DataTable
        label={caption}
        rowHeaderTitle={t('backup.restore.records')}
        rowHeaders={SUMMARY_TABLES.map(table => ({
          title: t(`backup.restore.tables.${table}`),
        }))}
        columns={[
          {
            title: t('backup.restore.inBackup'),
            cells: SUMMARY_TABLES.map(table =>
              formatNumber(backup.records[table].length),
            ),
          },
          {
            title: t('backup.restore.onPhone'),
            cells: SUMMARY_TABLES.map(table =>
              formatNumber(currentCounts[table]),
            ),
          },
        ]}
      />
    </Card>
  );
};
