import type { ReactNode } from 'react';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { CycleTemperatures } from '../../features/condition/conditionQueries';
import { formatTemperature } from '../../features/condition/formatCondition';
import { useFormatter } from '../../features/localisation/useFormatter';
import { buildCycleDayHeaders } from '../../features/results/resultTable';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { Chart } from '../../shared/ui/charts/Chart';
import { ChartHeader } from '../../shared/ui/charts/ChartHeader';
import { DataTable } from '../../shared/ui/charts/DataTable';
import { CollapsibleSection } from '../../shared/ui/CollapsibleSection';

/** The usual span of a basal temperature chart, so that small changes are not magnified. */
const MIN_AXIS_RANGE = [36, 37];

export const TemperatureCard = ({
  cycle,
  readings,
}: CycleTemperatures): ReactNode => {
  const formatter = useFormatter();
  const { t, formatCycleTitle } = formatter;
  const name = t('condition.temperature');

  if (readings.length === 0)
    return (
      <Card caption={formatCycleTitle(cycle)}>
        <AppText variant="label" color="muted" align="center">
          {t('condition.noTemperatures')}
        </AppText>
      </Card>
    );

  const points = readings.map(({ date, temperature }) => ({
    x: getCycleDay(cycle, date),
    y: temperature,
  }));
  const dates = readings.map(({ date }) => date);
  const cells = readings.map(({ temperature }) =>
    formatTemperature(temperature),
  );
  return (
    <Card unpadded caption={formatCycleTitle(cycle)}>
      <CardSection>
        <ChartHeader title={name} unit="°C" />
        <Chart
          label={t('results.chart', { name })}
          series={[{ name, colorIndex: 1, points }]}
          xAxisTitle={t('results.dayAxis')}
          yAxisIncludes={MIN_AXIS_RANGE}
          height={180}
        />
      </CardSection>
      <Divider />
      <CollapsibleSection title={t('condition.temperatureTable')}>
        <CardSection>
          <DataTable
            label={name}
            {...buildCycleDayHeaders(formatter, cycle, dates)}
            columns={[{ title: name, cells }]}
          />
        </CardSection>
      </CollapsibleSection>
    </Card>
  );
};
