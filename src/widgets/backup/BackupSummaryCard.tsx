import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupContents } from '../../domain/backup/backupContents';
import type { RowCounts } from '../../features/backup/backupQueries';
import { useFormatter } from '../../features/localisation/useFormatter';
import { toLocalDate, toLocalTime } from '../../shared/dates/localDate';
import { formatNumber } from '../../shared/numbers/formatNumber';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

const SUMMARY_TABLES = [
  'cycles',
  'visits',
  'medications',
  'doseLogs',
  'expenses',
  'conditionLogs',
] as const;

type CountRowProps = {
  label: string;
  backupCount: string;
  currentCount: string;
};

const CountRow = ({ label, ...counts }: CountRowProps): ReactNode => {
  const { t } = useFormatter();
  const comparison = t('backup.restore.comparison', counts);
  return (
    <View accessible role="group" aria-label={`${label}: ${comparison}`}>
      {useStackedLayout() ? (
        <>
          <AppText>{label}</AppText>
          <AppText variant="caption" color="muted">
            {comparison}
          </AppText>
        </>
      ) : (
        <View style={styles.row}>
          <AppText style={styles.label}>{label}</AppText>
          <AppText weight="medium" align="right" style={styles.count}>
            {counts.backupCount}
          </AppText>
          <AppText color="muted" align="right" style={styles.count}>
            {counts.currentCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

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
  const isStacked = useStackedLayout();
  const createdAt = new Date(backup.createdAt);
  const headers = [t('backup.restore.inBackup'), t('backup.restore.onPhone')];
  return (
    <Card
      caption={t('backup.restore.createdAt', {
        date: formatDate(toLocalDate(createdAt), 'dayMonthYear'),
        time: toLocalTime(createdAt),
      })}
    >
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          {headers.map(header => (
            <AppText
              key={header}
              variant="caption"
              color="muted"
              align="right"
              style={styles.count}
            >
              {header}
            </AppText>
          ))}
        </View>
      )}
      {SUMMARY_TABLES.map(table => (
        <CountRow
          key={table}
          label={t(`backup.restore.tables.${table}`)}
          backupCount={formatNumber(backup.records[table].length)}
          currentCount={formatNumber(currentCounts[table])}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { width: '30%' },
});
