import { formatNumber } from '../../src/shared/numbers/formatNumber';
import type { LogContext } from './context';

/** Formats each of `levels`, varied by up to 15%. A string, such as `<0.1`, is kept as it is. */
export const formatHormones = (
  { random }: LogContext,
  levels: Record<string, number | string>,
): string =>
  Object.entries(levels)
    .map(([hormone, level]) => {
      if (typeof level === 'string') return `${hormone} ${level}`;
      const value = (level * random.getInteger(85, 115)) / 100;
      return `${hormone} ${level < 20 ? value.toFixed(1) : formatNumber(Math.round(value))}`;
    })
    .join(' ');

export const formatLining = (
  { random, text }: LogContext,
  liningMm: number,
): string =>
  text.lining + (liningMm + random.getInteger(-5, 5) / 10).toFixed(1);

type Scan = { countPerOvary: number; largestMm: number; liningMm: number };

export const formatScan = (
  context: LogContext,
  { countPerOvary, largestMm, liningMm }: Scan,
): string => {
  const { random, text } = context;
  const formatSizes = (maxMm: number): string =>
    Array.from(
      { length: countPerOvary },
      (_, index) => maxMm - index - random.getInteger(0, 1),
    ).join(', ');
  return `${text.right}${formatSizes(largestMm)} / ${text.left}${formatSizes(largestMm - 2)} ${formatLining(context, liningMm)}`;
};
