import { range, rollup, sum } from 'd3-array';
import type { TFunction } from 'i18next';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import {
  OVARY_SIDES,
  type FollicleReading,
  type HormoneReading,
  type LiningReading,
  type OvarySide,
} from '../../domain/results/reading';
import type { Dated } from '../../domain/results/resultSeries';
import type { ChartPoint } from '../../shared/ui/charts/chartLayout';
import type {
  ChartSeries,
  MarkerStyle,
} from '../../shared/ui/charts/SeriesPlot';
import { formatReadingNumbers } from './formatReading';

export type TrendReading = Dated<HormoneReading | LiningReading>;

export const buildTrendPoints = (
  cycle: Cycle,
  readings: readonly TrendReading[],
): ChartPoint[] =>
  readings.map(reading => ({
    x: getCycleDay(cycle, reading.date),
    y: reading.value,
    label: formatReadingNumbers(reading),
    hollow: reading.kind === 'hormone' && reading.comparator !== null,
  }));

const SIDE_MARKERS: Record<OvarySide, MarkerStyle> = {
  right: { colorIndex: 0, shape: 'circle' },
  left: { colorIndex: 4, shape: 'square' },
  unspecified: { colorIndex: 2, shape: 'triangle' },
};
const MARKER_SPACING = 8;
/** More markers of one size would reach the next DAY. The table gives the count. */
const MAX_MARKERS_PER_SIZE = 3;

/** Follicles of one size spread outward from their DAY, each side in its own direction. */
const buildFolliclePoints = (
  cycle: Cycle,
  { date, side, groups }: Dated<FollicleReading>,
): ChartPoint[] => {
  const countsBySize = rollup(
    groups,
    sizeGroups => sum(sizeGroups, ({ count }) => count),
    ({ size }) => size,
  );
  const direction = side === 'right' ? -1 : 1;
  return [...countsBySize].flatMap(([size, count]) =>
    range(Math.min(count, MAX_MARKERS_PER_SIZE)).map(index => ({
      x: getCycleDay(cycle, date),
      y: size,
      offsetX: direction * (index + 0.7) * MARKER_SPACING,
    })),
  );
};

export const buildFollicleSeries = (
  t: TFunction,
  cycle: Cycle,
  readings: readonly Dated<FollicleReading>[],
): ChartSeries[] =>
  OVARY_SIDES.map(side => ({
    ...SIDE_MARKERS[side],
    name: t(`results.side.${side}`),
    scatter: true,
    points: readings
      .filter(reading => reading.side === side)
      .flatMap(reading => buildFolliclePoints(cycle, reading)),
  })).filter(({ points }) => points.length > 0);
