import type { UseQueryResult } from '@tanstack/react-query';
import { descending, rollups, sum } from 'd3-array';
import {
  getUnitRange,
  type CalendarUnit,
  type CostPeriod,
} from '../../domain/costs/period';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { readCyclesNewestFirst } from '../cycles/readCycles';
import { useStoredQuery } from '../data/useStoredQuery';
import { readCostsByCycle } from './readCostsByCycle';

type PeriodTotal = { period: CostPeriod; total: number };

const readCycleTotals = async (
  tables: Tables<'cycles' | 'expenses'>,
): Promise<PeriodTotal[]> => {
  const [cycles, costsByCycle] = await Promise.all([
    readCyclesNewestFirst(tables),
    readCostsByCycle(tables),
  ]);
  return cycles.map(cycle => ({
    period: { kind: 'cycle', cycle },
    total: costsByCycle.get(cycle.id) ?? 0,
  }));
};

const readCalendarTotals = async (
  { expenses }: Tables<'expenses'>,
  kind: CalendarUnit,
  today: LocalDate,
): Promise<PeriodTotal[]> => {
  const dailyTotals = await expenses.aggregate({
    groupColumns: ['date'],
    sumColumn: 'amount',
  });
  return rollups(
    [{ date: today, total: 0 }, ...dailyTotals],
    rows => sum(rows, ({ total }) => total),
    ({ date }) => getUnitRange(kind, date).from,
  )
    .sort(([first], [second]) => descending(first, second))
    .map(([date, total]) => ({
      period: { kind, range: getUnitRange(kind, date) },
      total,
    }));
};

/** Every cycle, or the current calendar period and each one that has expenses. Newest first. */
export const usePeriodTotals = (
  kind: CalendarUnit | 'cycle',
): UseQueryResult<PeriodTotal[]> => {
  const today = useToday();
  return useStoredQuery({
    key: ['periodTotals', kind, today],
    tables: ['cycles', 'expenses'],
    read: tables =>
      kind === 'cycle'
        ? readCycleTotals(tables)
        : readCalendarTotals(tables, kind, today),
  });
};
