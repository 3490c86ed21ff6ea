import { range } from 'd3-array';
import {
  getWeekdayIndex,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import { findCycleByDate, getCycleDay } from '../cycles/cycleDay';
import type { ConditionLog } from '../records/conditionLog';
import type { Cycle } from '../records/cycle';
import type { Visit } from '../records/visit';

const DAYS_PER_WEEK = 7;

export type CalendarDay = {
  date: LocalDate;
  /** Null between cycles. */
  cycleDay: number | null;
  log: ConditionLog | null;
  visits: Visit[];
};

type CalendarRecords = {
  cycles: Cycle[];
  logs: ConditionLog[];
  visits: Visit[];
};

export const buildCalendarDays = (
  dateRange: DateRange,
  { cycles, logs, visits }: CalendarRecords,
): CalendarDay[] =>
  listDates(dateRange).map(date => {
    const cycle = findCycleByDate(cycles, date);
    return {
      date,
      cycleDay: cycle && getCycleDay(cycle, date),
      log: logs.find(log => log.date === date) ?? null,
      visits: visits.filter(visit => visit.date === date),
    };
  });

/** Splits consecutive `days` into rows of seven, padded with null. `firstWeekday` 0 is Sunday. */
export const splitIntoWeeks = (
  days: readonly CalendarDay[],
  firstWeekday: number,
): (CalendarDay | null)[][] => {
  const [firstDay] = days;
  if (!firstDay) return [];
  const paddingCount =
    (getWeekdayIndex(firstDay.date) - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  const weekCount = Math.ceil((paddingCount + days.length) / DAYS_PER_WEEK);
  return range(weekCount).map(weekIndex =>
    range(DAYS_PER_WEEK).map(
      columnIndex =>
        days[weekIndex * DAYS_PER_WEEK + columnIndex - paddingCount] ?? null,
    ),
  );
};
