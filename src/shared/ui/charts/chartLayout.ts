import { extent, nice, sort, ticks } from 'd3-array';

export type ChartPoint = {
  x: number;
  y: number;
  /** Drawn above the point, where there is room. */
  label?: string;
  /** Marks `y` as a limit, not an exact value. */
  hollow?: boolean;
  /** Pixels, to separate points that share `x`. */
  offsetX?: number;
};

export const PLOT_MARGINS = { top: 22, right: 4, bottom: 26, left: 44 };
/** Keeps the first and last points, and their labels, inside the plot. */
const PLOT_INSET = 26;
const Y_TICK_COUNT = 3;
const MIN_X_TICK_SPACING = 24;

type ChartLayoutOptions = {
  points: readonly ChartPoint[];
  width: number;
  height: number;
  /** Values that the y axis must include, such as 0. */
  yAxisIncludes: readonly number[];
};

export type ChartLayout = {
  width: number;
  height: number;
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
  xTicks: number[];
  yTicks: number[];
};

type Interval = [number, number];

/** A domain of one value maps to the middle of the range. */
const createLinearScale =
  ([min, max]: Interval, [start, end]: Interval) =>
  (value: number): number =>
    start + (end - start) * (min === max ? 0.5 : (value - min) / (max - min));

/** Keeps each item that is at least `minSpacing` from the previous one kept. `items` are sorted by position. */
export const removeOverlapping = <Item>(
  items: readonly Item[],
  getPosition: (item: Item) => number,
  minSpacing: number,
): Item[] => {
  const keptItems: Item[] = [];
  for (const item of items) {
    const previous = keptItems.at(-1);
    if (
      previous === undefined ||
      Math.abs(getPosition(item) - getPosition(previous)) >= minSpacing
    )
      keptItems.push(item);
  }
  return keptItems;
};

export const calculateChartLayout = ({
  points,
  width,
  height,
  yAxisIncludes,
}: ChartLayoutOptions): ChartLayout => {
  const xValues = sort(new Set(points.map(({ x }) => x)));
  const [minX = 0, maxX = 0] = extent(xValues);
  const [minY = 0, maxY = 0] = extent([
    ...points.map(({ y }) => y),
    ...yAxisIncludes,
  ]);
  const yDomain = nice(minY, maxY > minY ? maxY : minY + 1, Y_TICK_COUNT);
  const scaleX = createLinearScale(
    [minX, maxX],
    [PLOT_MARGINS.left + PLOT_INSET, width - PLOT_MARGINS.right - PLOT_INSET],
  );
  return {
    width,
    height,
    scaleX,
    scaleY: createLinearScale(yDomain, [
      height - PLOT_MARGINS.bottom,
      PLOT_MARGINS.top,
    ]),
    xTicks: removeOverlapping(xValues, scaleX, MIN_X_TICK_SPACING),
    yTicks: ticks(...yDomain, Y_TICK_COUNT),
  };
};
