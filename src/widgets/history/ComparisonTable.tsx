import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useToday } from '../../features/clock/useClock';
import {
  formatCycleDates,
  formatCycleName,
} from '../../features/cycles/cycleWording';
import {
  COMPARISON_MEASURES,
  formatMeasures,
} from '../../features/history/historyWording';
import type { CycleSummary } from '../../features/history/treatmentHistory';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

type ComparisonTableProps = { summaries: readonly CycleSummary[] };

/** A column for each cycle. Every cell repeats its label, so none is lost when the table scrolls sideways. */
export const ComparisonTable = ({
  summaries,
}: ComparisonTableProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatCycleTitle } = formatter;
  const styles = useStyles();
  const today = useToday();
  const navigation = useNavigation();
  const cellStyle = [styles.cell, useStackedLayout() && styles.wideCell];
  const columns = summaries.map(summary => ({
    cycle: summary.cycle,
    title: formatCycleTitle(summary.cycle),
    values: formatMeasures(formatter, summary),
  }));
  const rows = COMPARISON_MEASURES.filter(measure =>
    columns.some(({ values }) => values[measure].length > 0),
  ).map(measure => ({ measure, label: t(`history.measure.${measure}`) }));

  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View
        role="table"
        aria-label={t('history.comparison')}
        style={styles.table}
      >
        <View role="row" style={styles.row}>
          {columns.map(({ cycle }) => (
            <View key={cycle.id} role="columnheader" style={cellStyle}>
              <Touchable
                onPress={() =>
                  navigation.navigate('CycleDetail', { cycleId: cycle.id })
                }
              >
                <AppText variant="label" weight="bold" color="accentText">
                  {formatCycleName(t, cycle)}
                </AppText>
                <AppText variant="label" weight="medium">
                  {t(`vocabulary.treatmentType.${cycle.treatmentType}`)}
                </AppText>
                <AppText variant="caption" color="muted">
                  {formatCycleDates(formatter, cycle, today)}
                </AppText>
              </Touchable>
            </View>
          ))}
        </View>
        {rows.map(({ measure, label }) => (
          <View key={measure} role="row" style={[styles.row, styles.bodyRow]}>
            {columns.map(({ cycle, title, values }) => (
              <View
                key={cycle.id}
                accessible
                role="cell"
                aria-label={`${title}, ${label}: ${values[measure].join(', ') || t('history.notRecorded')}`}
                style={cellStyle}
              >
                <AppText variant="caption" color="muted">
                  {label}
                </AppText>
                <AppText variant="label">
                  {values[measure].join('\n') || '–'}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const useStyles = createStyleHook(colors => ({
  content: { flexGrow: 1, paddingHorizontal: CARD_PADDING },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: 12 },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.well },
  // Part of a third column stays visible, which shows that the table scrolls.
  cell: { flexGrow: 1, width: 148, paddingVertical: 8 },
  wideCell: { width: 250 },
}));
