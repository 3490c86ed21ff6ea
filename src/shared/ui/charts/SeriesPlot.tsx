import {
  area,
  line,
  symbol,
  symbolCircle,
  symbolSquare,
  symbolTriangle,
} from 'd3-shape';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import {
  PLOT_MARGINS,
  removeOverlapping,
  type ChartLayout,
  type ChartPoint,
} from './chartLayout';
import { ChartText } from './ChartText';

const MARKER_AREA = 34;
const MARKER_PATHS = {
  circle: symbol(symbolCircle, MARKER_AREA)() ?? '',
  square: symbol(symbolSquare, MARKER_AREA)() ?? '',
  triangle: symbol(symbolTriangle, MARKER_AREA)() ?? '',
};
const MIN_LABEL_SPACING = 36;
const LABEL_OFFSET = 14;

export type MarkerStyle = {
  /** An index into the theme's series colors. */
  colorIndex: number;
  shape?: keyof typeof MARKER_PATHS;
};

export type ChartSeries = MarkerStyle & {
  name: string;
  /** Sorted by x. */
  points: readonly ChartPoint[];
  /** Draws the points without a line. */
  scatter?: boolean;
};

type SeriesMarkerProps = MarkerStyle & {
  x: number;
  y: number;
  hollow?: boolean;
};

export const SeriesMarker = ({
  colorIndex,
  shape = 'circle',
  x,
  y,
  hollow,
}: SeriesMarkerProps): ReactNode => {
  const colors = useColors();
  const color = colors.series[colorIndex];
  return (
    <Path
      d={MARKER_PATHS[shape]}
      transform={`translate(${x} ${y})`}
      fill={hollow ? colors.surface : color}
      stroke={color}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
};

type SeriesPlotProps = { series: ChartSeries; layout: ChartLayout };

export const SeriesPlot = ({ series, layout }: SeriesPlotProps): ReactNode => {
  const { colorIndex, shape, scatter } = series;
  const color = useColors().series[colorIndex];
  const scaledPoints = series.points.map(point => ({
    ...point,
    x: layout.scaleX(point.x) + (point.offsetX ?? 0),
    y: layout.scaleY(point.y),
  }));
  const coordinates = scaledPoints.map(({ x, y }): [number, number] => [x, y]);
  const createAreaPath = area()
    .y0(layout.height - PLOT_MARGINS.bottom)
    .y1(([, y]) => y);
  // Reversed, so that the latest value always keeps its label.
  const labelledPoints = removeOverlapping(
    [...scaledPoints].reverse(),
    ({ x }) => x,
    MIN_LABEL_SPACING,
  );
  return (
    <G>
      {!scatter && (
        <>
          <Path
            d={createAreaPath(coordinates) ?? ''}
            fill={color}
            fillOpacity={0.1}
          />
          <Path
            d={line()(coordinates) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </>
      )}
      {scaledPoints.map(({ x, y, hollow }, index) => (
        <SeriesMarker
          key={index}
          colorIndex={colorIndex}
          shape={shape}
          x={x}
          y={y}
          hollow={hollow}
        />
      ))}
      {labelledPoints.map(
        ({ x, y, label }) =>
          label !== undefined && (
            <ChartText key={x} x={x} y={y - LABEL_OFFSET} emphasized>
              {label}
            </ChartText>
          ),
      )}
    </G>
  );
};
