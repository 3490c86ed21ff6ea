import { extent } from 'd3-array';
import {
  getCalendarMonthRange,
  isDateInRange,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import { getCycleRange } from '../cycles/cycleDay';
import type { Cycle } from '../records/cycle';

export type CalendarUnit = 'month' | 'year' | 'fiscalYear';

export type CostPeriod =
  | { kind: CalendarUnit | 'range'; range: DateRange }
  | { kind: 'cycle'; cycle: Cycle };

export const MONTHS_PER_YEAR = 12;
const FIRST_MONTH_NUMBERS = { year: 1, fiscalYear: 4 };

/** The month, calendar year or Japanese fiscal year (April to March) that contains `date`. */
export const getUnitRange = (
  unit: CalendarUnit,
  date: LocalDate,
): DateRange => {
  if (unit === 'month') return getCalendarMonthRange(date);
  const monthNumber = Number(date.slice(5, 7));
  const elapsedMonthCount =
    (monthNumber - FIRST_MONTH_NUMBERS[unit] + MONTHS_PER_YEAR) %
    MONTHS_PER_YEAR;
  const { from } = getCalendarMonthRange(date, -elapsedMonthCount);
  return { from, to: getCalendarMonthRange(from, MONTHS_PER_YEAR - 1).to };
};

/** A date in the period before or after the one that contains `date`. */
export const getAdjacentDate = (
  unit: CalendarUnit,
  date: LocalDate,
  direction: 'previous' | 'next',
): LocalDate => {
  const { from, to } = getUnitRange(unit, date);
  return direction === 'previous' ? shiftDate(from, -1) : shiftDate(to, 1);
};

/** A cycle selects by id, and every other period by date. */
export const isInPeriod = (
  period: CostPeriod,
  record: { date: LocalDate; cycleId: string | null },
): boolean =>
  period.kind === 'cycle'
    ? record.cycleId === period.cycle.id
    : isDateInRange(period.range, record.date);

export const getPeriodRange = (
  period: CostPeriod,
  today: LocalDate,
): DateRange =>
  period.kind === 'cycle' ? getCycleRange(period.cycle, today) : period.range;

/** The earliest to the latest of `dates`; null when there are none. */
export const getDateExtent = (
  dates: readonly LocalDate[],
): DateRange | null => {
  const [from, to] = extent(dates);
  return from === undefined ? null : { from, to };
};
