import {
  allocateReimbursements,
  isCoveredBy,
  sumReceived,
  type Allocation,
  type ReimbursedExpense,
} from '../../domain/costs/allocation';
import { isInPeriod, type CostPeriod } from '../../domain/costs/period';
import type { Expense, Reimbursement } from '../../domain/records/money';
import type { Tables } from '../../services/storage/repository';
import type { DateRange } from '../../shared/dates/localDate';

type CostTables = Tables<'expenses' | 'reimbursements'>;

export type PeriodCosts = {
  /** Oldest first. */
  expenses: ReimbursedExpense[];
  received: number;
};

/** Selects the expenses or the visits of `period`. */
export const buildPeriodFilter = (
  period: CostPeriod,
): { cycleId: string } | { date: DateRange } =>
  period.kind === 'cycle'
    ? { cycleId: period.cycle.id }
    : { date: period.range };

const readCoveredExpenses = async (
  { expenses }: CostTables,
  { cycleId, coversFrom: from, coversTo: to }: Reimbursement,
): Promise<Expense[]> => {
  if (cycleId !== null) return expenses.list({ where: { cycleId } });
  if (from === null || to === null) return [];
  return expenses.list({ where: { date: { from, to } } });
};

/**
 * A reimbursement can cover expenses outside `period`, which others may cover in turn.
 * Reading that transitive closure gives the same allocation as reading the whole log.
 */
const readAllocation = async (
  tables: CostTables,
  period: CostPeriod,
  periodExpenses: readonly Expense[],
): Promise<Allocation> => {
  const reimbursements = await tables.reimbursements.list();
  const expensesById = new Map<string, Expense>();
  const related = new Set(
    reimbursements.filter(reimbursement => isInPeriod(period, reimbursement)),
  );
  const addExpenses = (expenses: readonly Expense[]): void => {
    for (const expense of expenses) expensesById.set(expense.id, expense);
    for (const reimbursement of reimbursements)
      if (expenses.some(expense => isCoveredBy(reimbursement, expense)))
        related.add(reimbursement);
  };

  addExpenses(periodExpenses);
  // Iterating a Set also visits the members added meanwhile.
  for (const reimbursement of related)
    addExpenses(await readCoveredExpenses(tables, reimbursement));
  return allocateReimbursements([...related], [...expensesById.values()]);
};

export const readPeriodCosts = async (
  tables: CostTables,
  period: CostPeriod,
): Promise<PeriodCosts> => {
  const rows = await tables.expenses.list({
    where: buildPeriodFilter(period),
    orderBy: ['date', 'createdAt'],
  });
  const { amountByExpenseId, surpluses } = await readAllocation(
    tables,
    period,
    rows,
  );
  const expenses = rows.map(row => ({
    ...row,
    reimbursed: amountByExpenseId.get(row.id) ?? 0,
  }));
  return { expenses, received: sumReceived(period, expenses, surpluses) };
};
