import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CycleListItem } from '../../features/cycles/cycleList';
import {
  formatCycleDates,
  formatCycleName,
  formatTreatmentOrdinal,
} from '../../features/cycles/cycleWording';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import {
  CARD_GAP,
  CARD_PADDING,
  MIN_TOUCH_SIZE,
} from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { SpacedRow, WrapRow } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';
import { Touchable } from '../../shared/ui/Touchable';
import { CurrentDayTag } from './CurrentDayTag';

type CycleCardProps = { item: CycleListItem; today: LocalDate };

export const CycleCard = memo(({ item, today }: CycleCardProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatCycleTitle, formatMoney } = formatter;
  const navigation = useNavigation();
  const { cycle, visitCount, totalCost } = item;
  const ordinalLabel = formatTreatmentOrdinal(formatter, item);
  // A loss is named only inside the cycle, not on a list that is seen every day.
  const outcomeLabel =
    cycle.outcome === 'pregnancyLoss'
      ? t('cycles.ended')
      : t(`vocabulary.outcome.${cycle.outcome}`);

  return (
    <Card unpadded style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() =>
          navigation.navigate('CycleDetail', { cycleId: cycle.id })
        }
      >
        <View style={styles.heading}>
          <AppText variant="heading">{formatCycleTitle(cycle)}</AppText>
          <AppText variant="label" color="muted">
            {joinParts(
              formatCycleDates(formatter, cycle, today),
              t('cycles.visitCount', { count: visitCount }),
            )}
          </AppText>
        </View>
        <SpacedRow>
          <WrapRow style={styles.tags}>
            <CurrentDayTag cycle={cycle} today={today} />
            {ordinalLabel !== null && <Tag label={ordinalLabel} />}
            <Tag neutral label={outcomeLabel} />
          </WrapRow>
          <AppText weight="bold">{formatMoney(totalCost)}</AppText>
        </SpacedRow>
      </Touchable>
      {/* A sibling of the card's button, because VoiceOver cannot reach a nested one. */}
      <View style={styles.editButton}>
        <IconButton
          icon={Pencil}
          label={t('cycles.editNamed', {
            cycle: formatCycleName(t, cycle),
          })}
          onPress={() =>
            navigation.navigate('CycleForm', { cycleId: cycle.id })
          }
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  content: { paddingHorizontal: CARD_PADDING, paddingVertical: 12, gap: 10 },
  heading: { paddingRight: MIN_TOUCH_SIZE - 8 },
  tags: { flexShrink: 1 },
  editButton: { position: 'absolute', top: 8, right: 8 },
});
