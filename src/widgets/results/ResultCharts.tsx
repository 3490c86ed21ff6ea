import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import type { FollicleReading } from '../../domain/results/reading';
import type { Dated } from '../../domain/results/resultSeries';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  formatReadingName,
  formatReadingNumbers,
  getReadingUnit,
} from '../../features/results/formatReading';
import {
  buildFollicleSeries,
  buildTrendPoints,
  type TrendReading,
} from '../../features/results/resultCharts';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Chart, ChartLegend } from '../../shared/ui/charts/Chart';
import { ChartHeader } from '../../shared/ui/charts/ChartHeader';
import { SpacedRow } from '../../shared/ui/layout';

type TrendChartProps = {
  cycle: Cycle;
  /** One measurement in one unit. */
  readings: readonly TrendReading[];
  colorIndex: number;
};

/** The latest reading, and a line once there are two. */
export const TrendChart = ({
  cycle,
  readings,
  colorIndex,
}: TrendChartProps): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  const latestReading = readings.at(-1);
  if (!latestReading) return null;
  const name = formatReadingName(t, latestReading);
  return (
    <View style={styles.section}>
      <ChartHeader title={name} unit={getReadingUnit(latestReading)}>
        <SpacedRow>
          <AppText variant="caption" color="muted">
            {t('vocabulary.cycleDay', {
              day: getCycleDay(cycle, latestReading.date),
            })}
          </AppText>
          <AppText variant="heading">
            {formatReadingNumbers(latestReading)}
          </AppText>
        </SpacedRow>
      </ChartHeader>
      {readings.length > 1 && (
        <Chart
          label={t('results.chart', { name })}
          series={[
            { name, colorIndex, points: buildTrendPoints(cycle, readings) },
          ]}
          xAxisTitle={t('results.dayAxis')}
        />
      )}
    </View>
  );
};

type FollicleChartProps = {
  cycle: Cycle;
  readings: readonly Dated<FollicleReading>[];
};

export const FollicleChart = ({
  cycle,
  readings,
}: FollicleChartProps): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  if (readings.length === 0) return null;
  const name = t('results.follicles');
  const series = buildFollicleSeries(t, cycle, readings);
  return (
    <View style={styles.section}>
      <ChartHeader title={name} unit="mm">
        <ChartLegend series={series} />
      </ChartHeader>
      <Chart
        label={t('results.chart', { name })}
        series={series}
        xAxisTitle={t('results.dayAxis')}
        yAxisIncludes={[10, 20]}
        height={200}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  section: {
    paddingTop: 4,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.well,
  },
}));
