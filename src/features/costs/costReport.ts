import type { UseQueryResult } from '@tanstack/react-query';
import type { Settlement } from '../../domain/costs/settlement';
import { calculateTotals, type CostTotals } from '../../domain/costs/totals';
import type { Expense } from '../../domain/records/money';
import type { VisitType } from '../../domain/records/visit';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';
import type { CostSelection } from './costPeriodSlice';
import { buildPeriodFilter, readPeriodCosts } from './readPeriodCosts';
import { readSettlement } from './readSettlement';
import { resolvePeriod, type ResolvedPeriod } from './resolvePeriod';

const REPORT_TABLES = [
  'cycles',
  'visits',
  'expenses',
  'repayments',
  'reimbursements',
] as const;

export type ListedExpense = Expense & { visitType: VisitType | null };

export type CostReport = ResolvedPeriod & {
  /** Newest first. */
  expenses: ListedExpense[];
  totals: CostTotals;
  received: number;
  settlement: Settlement;
};

/** Null in the cycle view when there are no cycles. */
export const readCostReport = async (
  tables: Tables<(typeof REPORT_TABLES)[number]>,
  selection: CostSelection,
  today: LocalDate,
): Promise<CostReport | null> => {
  const resolved = await resolvePeriod(tables, selection, today);
  if (resolved === null) return null;
  const [{ expenses, received }, visits, settlement] = await Promise.all([
    readPeriodCosts(tables, resolved.period),
    tables.visits.list({ where: buildPeriodFilter(resolved.period) }),
    readSettlement(tables),
  ]);
  const visitTypes = new Map<string | null, VisitType>(
    visits.map(({ id, visitType }) => [id, visitType]),
  );
  return {
    ...resolved,
    expenses: expenses
      .map(expense => ({
        ...expense,
        visitType: visitTypes.get(expense.visitId) ?? null,
      }))
      .reverse(),
    totals: calculateTotals(expenses),
    received,
    settlement,
  };
};

export const useCostReport = (
  selection: CostSelection,
): UseQueryResult<CostReport | null> => {
  const today = useToday();
  return useStoredQuery({
    key: ['costReport', selection, today],
    tables: REPORT_TABLES,
    read: tables => readCostReport(tables, selection, today),
    keepPrevious: true,
  });
};
