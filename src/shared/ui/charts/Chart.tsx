import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../AppText';
import { WrapRow } from '../layout';
import { ChartAxes } from './ChartAxes';
import { calculateChartLayout } from './chartLayout';
import { SeriesMarker, SeriesPlot, type ChartSeries } from './SeriesPlot';

type ChartLegendProps = { series: readonly ChartSeries[] };

export const ChartLegend = ({ series }: ChartLegendProps): ReactNode => (
  <WrapRow aria-hidden style={styles.legend}>
    {series.map(({ name, colorIndex, shape }) => (
      <WrapRow key={name}>
        <Svg width={12} height={12}>
          <SeriesMarker colorIndex={colorIndex} shape={shape} x={6} y={7} />
        </Svg>
        <AppText variant="caption" color="muted">
          {name}
        </AppText>
      </WrapRow>
    ))}
  </WrapRow>
);

type ChartProps = {
  /** The accessible name. Screen readers get the values from an accompanying DataTable. */
  label: string;
  series: readonly ChartSeries[];
  xAxisTitle: string;
  /** Values that the y axis must include. */
  yAxisIncludes?: readonly number[];
  height?: number;
};

/** A line or scatter chart that fills its parent's width. */
export const Chart = ({
  label,
  series,
  xAxisTitle,
  yAxisIncludes = [0],
  height = 140,
}: ChartProps): ReactNode => {
  const [width, setWidth] = useState(0);
  const layout = calculateChartLayout({
    points: series.flatMap(({ points }) => points),
    width,
    height,
    yAxisIncludes,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <ChartAxes layout={layout} xAxisTitle={xAxisTitle} />
          {series.map(item => (
            <SeriesPlot key={item.name} series={item} layout={layout} />
          ))}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ legend: { columnGap: 14 } });
