import type { DateRange, LocalDate } from '../../shared/dates/localDate';
import { getDateExtent } from '../costs/period';
import { calculateTotals, sumAmounts, type CostTotals } from '../costs/totals';
import type { Expense } from '../records/money';
import type { Visit } from '../records/visit';
import { listAttendedVisits } from '../visits/plannedVisit';
import { groupByPayee } from './groupByPayee';

export type SubsidySheet = {
  /** The first to the last attended visit or, without visits, eligible expense. */
  treatmentRange: DateRange | null;
  visitDates: LocalDate[];
  payees: { payee: string; totals: CostTotals }[];
  totals: CostTotals;
  ineligibleTotal: number;
};

export const buildSubsidySheet = (
  expenses: readonly Expense[],
  visits: readonly Visit[],
  today: LocalDate,
): SubsidySheet => {
  const eligibleExpenses = expenses.filter(expense => expense.subsidyEligible);
  const attendedVisits = listAttendedVisits(visits, today);
  const visitDates = [
    ...new Set(attendedVisits.map(({ date }) => date)),
  ].sort();
  const totals = calculateTotals(eligibleExpenses);
  return {
    treatmentRange:
      getDateExtent(visitDates) ??
      getDateExtent(eligibleExpenses.map(({ date }) => date)),
    visitDates,
    payees: groupByPayee(eligibleExpenses)
      .map(({ payee, rows }) => ({ payee, totals: calculateTotals(rows) }))
      .sort((first, second) => second.totals.total - first.totals.total),
    totals,
    ineligibleTotal: sumAmounts(expenses) - totals.total,
  };
};
