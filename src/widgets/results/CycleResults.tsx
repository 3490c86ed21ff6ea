import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cycle } from '../../domain/records/cycle';
import { HORMONES, OVARY_SIDES } from '../../domain/results/reading';
import type { ResultSeries } from '../../domain/results/resultSeries';
import { useFormatter } from '../../features/localisation/useFormatter';
import { buildResultTable } from '../../features/results/resultTable';
import { useResultSeries } from '../../features/results/useResultSeries';
import { CARD_GAP } from '../../shared/theme/metrics';
import { useColors } from '../../shared/theme/theme';
import { Card } from '../../shared/ui/Card';
import { DataTable } from '../../shared/ui/charts/DataTable';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryContent } from '../../shared/ui/QueryContent';
import { FollicleChart, TrendChart } from './ResultCharts';

const LINING_COLOR_INDEX = 1;

type ResultCardsProps = { cycle: Cycle; series: ResultSeries };

const ResultCards = ({ cycle, series }: ResultCardsProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const colorCount = useColors().series.length;
  const { hormones, follicles, lining } = series;
  const hasUltrasound = follicles.length > 0 || lining.length > 0;

  if (hormones.length === 0 && !hasUltrasound)
    return (
      <Card>
        <EmptyState
          icon={ChartLine}
          title={t('results.emptyTitle')}
          message={t('results.emptyMessage')}
        />
      </Card>
    );

  const hormoneColumns = hormones.map(({ readings }) => readings);
  const ultrasoundColumns = [
    ...OVARY_SIDES.map(side =>
      follicles.filter(reading => reading.side === side),
    ),
    lining,
  ];
  return (
    <View style={styles.cards}>
      {hormones.length > 0 && (
        <Card caption={t('results.hormones')}>
          {hormones.map(({ hormone, unit, readings }) => (
            <TrendChart
              key={`${hormone} ${unit}`}
              cycle={cycle}
              readings={readings}
              colorIndex={HORMONES.indexOf(hormone) % colorCount}
            />
          ))}
          <DataTable
            label={t('results.hormones')}
            {...buildResultTable(formatter, cycle, hormoneColumns)}
          />
        </Card>
      )}
      {hasUltrasound && (
        <Card caption={t('results.ultrasound')}>
          <FollicleChart cycle={cycle} readings={follicles} />
          <TrendChart
            cycle={cycle}
            readings={lining}
            colorIndex={LINING_COLOR_INDEX}
          />
          <DataTable
            label={t('results.ultrasound')}
            {...buildResultTable(formatter, cycle, ultrasoundColumns)}
          />
        </Card>
      )}
    </View>
  );
};

type CycleResultsProps = { cycle: Cycle };

/** The cycle's hormones, follicles and lining by DAY. The parent supplies the scrolling. */
export const CycleResults = ({ cycle }: CycleResultsProps): ReactNode => (
  <QueryContent query={useResultSeries(cycle.id)}>
    {series => <ResultCards cycle={cycle} series={series} />}
  </QueryContent>
);

const styles = StyleSheet.create({ cards: { gap: CARD_GAP } });
