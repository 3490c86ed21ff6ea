import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatStoredEmbryo,
  formatTreatmentCount,
} from '../../features/history/historyWording';
import {
  HISTORY_TOTALS,
  type TreatmentHistory,
} from '../../features/history/treatmentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { WrapRow } from '../../shared/ui/layout';
import { StatTile } from '../../shared/ui/StatTile';
import { Tag } from '../../shared/ui/Tag';

type HistoryTotalsCardProps = { history: TreatmentHistory };

export const HistoryTotalsCard = ({
  history: { summaries, treatmentCounts, totals, storedEmbryos },
}: HistoryTotalsCardProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('history.cycleCount', { count: summaries.length })}
      </AppText>
      <WrapRow>
        {treatmentCounts.map(count => (
          <Tag
            key={count.treatmentType}
            neutral
            label={formatTreatmentCount(formatter, count)}
          />
        ))}
      </WrapRow>
      <WrapRow>
        {HISTORY_TOTALS.map(name => (
          <StatTile
            key={name}
            label={t(`history.total.${name}`)}
            value={String(totals[name])}
          />
        ))}
      </WrapRow>
      {storedEmbryos.length > 0 && (
        <WrapRow>
          {storedEmbryos.map(embryo => (
            <Tag
              key={embryo.entry.id}
              icon={Snowflake}
              label={formatStoredEmbryo(formatter, embryo)}
            />
          ))}
        </WrapRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 12 } });
