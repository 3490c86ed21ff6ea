import type { UseQueryResult } from '@tanstack/react-query';
import { getPeriodRange, type CostPeriod } from '../../domain/costs/period';
import {
  buildSubsidySheet,
  type SubsidySheet,
} from '../../domain/paperwork/subsidySheet';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { DateRange, LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { readCyclesNewestFirst } from '../cycles/readCycles';
import { useStoredQuery } from '../data/useStoredQuery';

export const SUBSIDY_BASES = ['cycles', 'dates'] as const;

/** `basis` selects which of cycleIds and range applies. */
export type SubsidyScope = {
  basis: (typeof SUBSIDY_BASES)[number];
  cycleIds: string[];
  range: DateRange;
};

export const createSubsidyScope = (
  period: CostPeriod,
  today: LocalDate,
): SubsidyScope => {
  const range = getPeriodRange(period, today);
  return period.kind === 'cycle'
    ? { basis: 'cycles', cycleIds: [period.cycle.id], range }
    : { basis: 'dates', cycleIds: [], range };
};

export const readSubsidySheet = async (
  tables: Tables<'expenses' | 'visits'>,
  { basis, cycleIds, range }: SubsidyScope,
  today: LocalDate,
): Promise<SubsidySheet> => {
  const where = basis === 'cycles' ? { cycleId: cycleIds } : { date: range };
  const [expenses, visits] = await Promise.all([
    tables.expenses.list({ where }),
    tables.visits.list({ where }),
  ]);
  return buildSubsidySheet(expenses, visits, today);
};

export const useSubsidySheet = (
  scope: SubsidyScope,
): UseQueryResult<{ sheet: SubsidySheet; cycles: Cycle[] }> => {
  const today = useToday();
  return useStoredQuery({
    key: ['subsidySheet', scope, today],
    tables: ['cycles', 'expenses', 'visits'],
    read: async tables => ({
      sheet: await readSubsidySheet(tables, scope, today),
      cycles: await readCyclesNewestFirst(tables),
    }),
    keepPrevious: true,
  });
};
