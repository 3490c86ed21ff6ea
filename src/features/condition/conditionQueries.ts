import type { UseQueryResult } from '@tanstack/react-query';
import {
  buildCalendarDays,
  type CalendarDay,
} from '../../domain/condition/calendarDays';
import type { ConditionLog } from '../../domain/records/conditionLog';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import {
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import { useStoredQuery } from '../data/useStoredQuery';
import { readConditionLog } from './conditionActions';

const RECENT_DAY_COUNT = 28;

export const useConditionLog = (
  date: LocalDate,
): UseQueryResult<ConditionLog | null> =>
  useStoredQuery({
    key: ['conditionLog', date],
    tables: ['conditionLogs'],
    read: ({ conditionLogs }) => conditionLogs.get(date),
  });

export type QuickCondition = {
  log: ConditionLog;
  /** Excludes the day itself, so that a tap does not change the suggested symptoms. */
  recentLogs: ConditionLog[];
};

export const useQuickCondition = (
  date: LocalDate,
): UseQueryResult<QuickCondition> =>
  useStoredQuery({
    key: ['quickCondition', date],
    tables: ['conditionLogs'],
    read: async tables => ({
      log: await readConditionLog(tables, date),
      recentLogs: await tables.conditionLogs.list({
        where: {
          date: {
            from: shiftDate(date, -RECENT_DAY_COUNT),
            to: shiftDate(date, -1),
          },
        },
      }),
    }),
  });

export type CycleTemperatures = {
  cycle: Cycle;
  readings: { date: LocalDate; temperature: number }[];
};

const readCycleTemperatures = async (
  { conditionLogs }: Tables<'conditionLogs'>,
  cycle: Cycle,
): Promise<CycleTemperatures> => {
  const logs = await conditionLogs.list({
    where: { date: { from: cycle.startDate, to: cycle.endDate ?? undefined } },
    orderBy: ['date'],
  });
  const readings = logs.flatMap(({ date, temperature }) =>
    temperature === null ? [] : { date, temperature },
  );
  return { cycle, readings };
};

export type ConditionMonth = {
  days: CalendarDay[];
  /** For the whole of each cycle that overlaps the month, newest cycle first. */
  temperatures: CycleTemperatures[];
};

export const useConditionMonth = (
  month: DateRange,
): UseQueryResult<ConditionMonth> =>
  useStoredQuery({
    key: ['conditionMonth', month],
    tables: ['conditionLogs', 'cycles', 'visits'],
    keepPrevious: true,
    read: async tables => {
      const [cycles, logs, visits] = await Promise.all([
        tables.cycles.list({
          where: {
            startDate: { to: month.to },
            endDate: { from: month.from, orNull: true },
          },
          orderBy: ['startDate'],
          descending: true,
        }),
        tables.conditionLogs.list({ where: { date: month } }),
        tables.visits.list({
          where: { date: month },
          orderBy: ['date', 'time'],
        }),
      ]);
      return {
        days: buildCalendarDays(month, { cycles, logs, visits }),
        temperatures: await Promise.all(
          cycles.map(cycle => readCycleTemperatures(tables, cycle)),
        ),
      };
    },
  });
