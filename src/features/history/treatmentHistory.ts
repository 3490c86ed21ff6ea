import type { UseQueryResult } from '@tanstack/react-query';
import { group, sum } from 'd3-array';
import { getCycleRange } from '../../domain/cycles/cycleDay';
import {
  countTreatments,
  summarizeVisits,
  type TreatmentCount,
  type VisitSummary,
} from '../../domain/history/cycleSummary';
import {
  countStoredEmbryos,
  listStoredEmbryos,
  type StoredEmbryo,
} from '../../domain/embryos/embryoStorage';
import type { TakenTotal } from '../../domain/medications/takenTotals';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { readCostsByCycle } from '../costs/readCostsByCycle';
import { useStoredQuery } from '../data/useStoredQuery';
import { readTakenTotals } from '../medications/readMedications';

const HISTORY_TABLES = [
  'cycles',
  'visits',
  'embryoEntries',
  'expenses',
  'medications',
  'doseLogs',
] as const;

export const HISTORY_TOTALS = [
  'retrievals',
  'transfers',
  'embryosLeft',
] as const;

export type CycleSummary = VisitSummary & {
  cycle: Cycle;
  takenTotals: TakenTotal[];
  totalCost: number;
};

export type TreatmentHistory = {
  /** The cycles that have started, newest first. */
  summaries: CycleSummary[];
  treatmentCounts: TreatmentCount[];
  totals: Record<(typeof HISTORY_TOTALS)[number], number>;
  storedEmbryos: StoredEmbryo[];
};

export const readTreatmentHistory = async (
  tables: Tables<(typeof HISTORY_TABLES)[number]>,
  today: LocalDate,
): Promise<TreatmentHistory> => {
  const [cycles, visits, embryoEntries, costsByCycle] = await Promise.all([
    tables.cycles.list({
      where: { startDate: { to: today } },
      orderBy: ['startDate'],
      descending: true,
    }),
    tables.visits.list({ orderBy: ['date'] }),
    tables.embryoEntries.list({ orderBy: ['sortIndex'] }),
    readCostsByCycle(tables),
  ]);
  const embryoEntriesByVisit = group(embryoEntries, ({ visitId }) => visitId);
  const visitsByCycle = group(
    visits.map(visit => ({
      ...visit,
      embryoEntries: embryoEntriesByVisit.get(visit.id) ?? [],
    })),
    ({ cycleId }) => cycleId,
  );

  const summaries = await Promise.all(
    cycles.map(async cycle => ({
      ...summarizeVisits(visitsByCycle.get(cycle.id) ?? [], today),
      cycle,
      takenTotals: await readTakenTotals(tables, getCycleRange(cycle, today)),
      totalCost: costsByCycle.get(cycle.id) ?? 0,
    })),
  );
  const storedEmbryos = listStoredEmbryos(embryoEntries, visits, today);
  return {
    summaries,
    treatmentCounts: countTreatments(cycles),
    totals: {
      retrievals: sum(summaries, ({ retrievalCount }) => retrievalCount),
      transfers: sum(summaries, ({ transferCount }) => transferCount),
      embryosLeft: countStoredEmbryos(storedEmbryos),
    },
    storedEmbryos,
  };
};

export const useTreatmentHistory = (): UseQueryResult<TreatmentHistory> => {
  const today = useToday();
  return useStoredQuery({
    key: ['treatmentHistory', today],
    tables: HISTORY_TABLES,
    read: tables => readTreatmentHistory(tables, today),
    keepPrevious: true,
    evictOnUnmount: true,
  });
};
