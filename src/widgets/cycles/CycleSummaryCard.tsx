import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EGG_STAGES } from '../../domain/cycles/eggSummary';
import { useToday } from '../../features/clock/useClock';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import { formatCycleDates } from '../../features/cycles/cycleWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { SpacedRow, WrapRow } from '../../shared/ui/layout';
import { StatTile } from '../../shared/ui/StatTile';
import { Tag } from '../../shared/ui/Tag';
import { CurrentDayTag } from './CurrentDayTag';

type CycleSummaryCardProps = {
  detail: CycleDetail;
  onEnd: () => void;
  onStartNext: () => void;
};

export const CycleSummaryCard = ({
  detail: { cycle, eggs },
  onEnd,
  onStartNext,
}: CycleSummaryCardProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const recordedStages = EGG_STAGES.filter(stage => eggs[stage] !== null);
  return (
    <Card style={styles.card}>
      <SpacedRow>
        <AppText>{formatCycleDates(formatter, cycle, today)}</AppText>
        <WrapRow style={styles.tags}>
          <CurrentDayTag cycle={cycle} today={today} />
          <Tag neutral label={t(`vocabulary.outcome.${cycle.outcome}`)} />
        </WrapRow>
      </SpacedRow>
      {recordedStages.length > 0 && (
        <WrapRow>
          {recordedStages.map(stage => (
            <StatTile
              key={stage}
              label={t(`cycles.eggStage.${stage}`)}
              value={String(eggs[stage])}
            />
          ))}
        </WrapRow>
      )}
      {cycle.note !== '' && (
        <AppText variant="label" color="muted" numberOfLines={6}>
          {cycle.note}
        </AppText>
      )}
      {cycle.endDate === null && (
        <WrapRow>
          <Button
            variant="neutral"
            label={t('cycles.end.title')}
            onPress={onEnd}
            style={styles.button}
          />
          <Button
            label={t('cycles.next.title')}
            onPress={onStartNext}
            style={styles.button}
          />
        </WrapRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  tags: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
