import { getUnitRange, type CostPeriod } from '../../domain/costs/period';
import type { Tables } from '../../services/storage/repository';
import { shiftDate, type LocalDate } from '../../shared/dates/localDate';
import { readEarliestCycle, readLatestCycle } from '../cycles/readCycles';
import type { CostSelection } from './costPeriodSlice';

export type ResolvedPeriod = {
  period: CostPeriod;
  previousCycleId?: string;
  nextCycleId?: string;
};

const resolveCyclePeriod = async (
  tables: Tables<'cycles'>,
  cycleId: string | null,
  today: LocalDate,
): Promise<ResolvedPeriod | null> => {
  const selectedCycle =
    cycleId === null ? null : await tables.cycles.get(cycleId);
  const cycle =
    selectedCycle ??
    (await readLatestCycle(tables, today)) ??
    (await readEarliestCycle(tables, today));
  if (cycle === null) return null;
  const [previous, next] = await Promise.all([
    readLatestCycle(tables, shiftDate(cycle.startDate, -1)),
    readEarliestCycle(tables, shiftDate(cycle.startDate, 1)),
  ]);
  return {
    period: { kind: 'cycle', cycle },
    previousCycleId: previous?.id,
    nextCycleId: next?.id,
  };
};

/** Null in the cycle view when there are no cycles. */
export const resolvePeriod = async (
  tables: Tables<'cycles'>,
  { view, yearBasis, anchorDate, cycleId, customRange }: CostSelection,
  today: LocalDate,
): Promise<ResolvedPeriod | null> => {
  if (view === 'cycle') return resolveCyclePeriod(tables, cycleId, today);
  const kind = view === 'month' ? view : yearBasis;
  const date = anchorDate ?? today;
  const range =
    kind === 'range'
      ? (customRange ?? getUnitRange('year', date))
      : getUnitRange(kind, date);
  return { period: { kind, range } };
};
