import type { UseQueryResult } from '@tanstack/react-query';
import {
  rankCyclesByTreatment,
  type RankedCycle,
} from '../../domain/cycles/treatmentOrdinals';
import { isPlannedVisit } from '../../domain/visits/plannedVisit';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { readCostsByCycle } from '../costs/readCostsByCycle';
import { useStoredQuery } from '../data/useStoredQuery';

const CYCLE_LIST_TABLES = ['cycles', 'visits', 'expenses'] as const;

export type CycleListItem = RankedCycle & {
  /** Excludes planned visits. */
  visitCount: number;
  totalCost: number;
};

/** Newest first. */
export const readCycleList = async (
  tables: Tables<(typeof CYCLE_LIST_TABLES)[number]>,
  today: LocalDate,
): Promise<CycleListItem[]> => {
  const [cycles, visitGroups, upcomingVisits, costsByCycle] = await Promise.all(
    [
      tables.cycles.list({ orderBy: ['startDate'] }),
      tables.visits.aggregate({ groupColumns: ['cycleId'] }),
      tables.visits.list({ where: { date: { from: today } } }),
      readCostsByCycle(tables),
    ],
  );
  const visitCounts = new Map(
    visitGroups.map(({ cycleId, rowCount }) => [cycleId, rowCount]),
  );

  const countPlannedVisits = (cycleId: string): number =>
    upcomingVisits.filter(
      visit => visit.cycleId === cycleId && isPlannedVisit(visit, today),
    ).length;

  return rankCyclesByTreatment(cycles)
    .map(({ cycle, treatmentOrdinal }) => ({
      cycle,
      treatmentOrdinal,
      visitCount:
        (visitCounts.get(cycle.id) ?? 0) - countPlannedVisits(cycle.id),
      totalCost: costsByCycle.get(cycle.id) ?? 0,
    }))
    .reverse();
};

export const useCycleList = (): UseQueryResult<CycleListItem[]> => {
  const today = useToday();
  return useStoredQuery({
    key: ['cycleList', today],
    tables: CYCLE_LIST_TABLES,
    read: tables => readCycleList(tables, today),
    keepPrevious: true,
  });
};
