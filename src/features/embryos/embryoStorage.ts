import type { UseQueryResult } from '@tanstack/react-query';
import {
  countStoredEmbryos,
  listStoredEmbryos,
  type StoredEmbryo,
} from '../../domain/embryos/embryoStorage';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';

const EMBRYO_STORAGE_TABLES = ['embryoEntries', 'visits', 'cycles'] as const;

export type StoredEmbryoWithCycle = StoredEmbryo & { cycle: Cycle };

export type EmbryoStorage = {
  /** Oldest first. */
  embryos: StoredEmbryoWithCycle[];
  totalCount: number;
};

/** `excludedVisitId` gives the storage as it would be without that visit's entries. */
export const readEmbryoStorage = async (
  tables: Tables<(typeof EMBRYO_STORAGE_TABLES)[number]>,
  today: LocalDate,
  excludedVisitId?: string,
): Promise<EmbryoStorage> => {
  const [frozenEntries, withdrawals] = await Promise.all([
    tables.embryoEntries.list({ where: { status: 'frozen' } }),
    tables.embryoEntries.list({
      where: { fromStorage: true, status: ['transferred', 'discarded'] },
    }),
  ]);
  const entries = [...frozenEntries, ...withdrawals].filter(
    entry => entry.visitId !== excludedVisitId,
  );
  const visits = await tables.visits.list({
    where: { id: [...new Set(entries.map(entry => entry.visitId))] },
  });
  const storedEmbryos = listStoredEmbryos(entries, visits, today);
  const cycles = await tables.cycles.list({
    where: { id: storedEmbryos.map(({ visit }) => visit.cycleId) },
  });
  const embryos = storedEmbryos.flatMap(embryo =>
    cycles
      .filter(cycle => cycle.id === embryo.visit.cycleId)
      .map(cycle => ({ ...embryo, cycle })),
  );
  return { embryos, totalCount: countStoredEmbryos(embryos) };
};

export const useEmbryoStorage = (
  excludedVisitId?: string,
): UseQueryResult<EmbryoStorage> => {
  const today = useToday();
  return useStoredQuery({
    key: ['embryoStorage', today, excludedVisitId],
    tables: EMBRYO_STORAGE_TABLES,
    read: tables => readEmbryoStorage(tables, today, excludedVisitId),
    keepPrevious: true,
  });
};
