import {
  countDaysBetween,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import type { Cycle } from '../records/cycle';

/** The start date is DAY 1. */
export const getCycleDay = (
  cycle: Pick<Cycle, 'startDate'>,
  date: LocalDate,
): number => countDaysBetween(cycle.startDate, date) + 1;

export const isDateInCycle = (
  cycle: Pick<Cycle, 'startDate' | 'endDate'>,
  date: LocalDate,
): boolean =>
  cycle.startDate <= date && (cycle.endDate === null || date <= cycle.endDate);

export const findCycleByDate = (
  cycles: readonly Cycle[],
  date: LocalDate,
): Cycle | null => cycles.find(cycle => isDateInCycle(cycle, date)) ?? null;

export const findCycleIdByDate = (
  cycles: readonly Cycle[],
  date: LocalDate,
): string | null => findCycleByDate(cycles, date)?.id ?? null;

/** An open cycle runs through `today`, and covers at least its start date. */
export const getCycleRange = (
  { startDate, endDate }: Pick<Cycle, 'startDate' | 'endDate'>,
  today: LocalDate,
): DateRange => ({
  from: startDate,
  to: endDate ?? getLaterDate(today, startDate),
});
