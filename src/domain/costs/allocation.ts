import { ascending, sum } from 'd3-array';
import { isDateInRange } from '../../shared/dates/localDate';
import { isTaxIncluded } from '../paperwork/taxInclusion';
import type { Expense, Reimbursement } from '../records/money';
import { isInPeriod, type CostPeriod } from './period';
import { sumAmounts } from './totals';

export type Allocation = {
  /** The money received that is set against each expense. It never exceeds the expense's amount. */
  amountByExpenseId: Map<string, number>;
  /** Each reimbursement that exceeds the costs it covers, with `amount` reduced to the excess. */
  surpluses: Reimbursement[];
};

export const isCoveredBy = (
  { cycleId, coversFrom, coversTo }: Reimbursement,
  expense: Expense,
): boolean => {
  if (cycleId !== null) return expense.cycleId === cycleId;
  if (coversFrom === null || coversTo === null) return false;
  return isDateInRange({ from: coversFrom, to: coversTo }, expense.date);
};

/** Rows on the tax sheet precede rows left out of it, so that the sheet does not understate money received. */
const compareByPriority = (first: Expense, second: Expense): number =>
  Number(second.subsidyEligible) - Number(first.subsidyEligible) ||
  Number(isTaxIncluded(second)) - Number(isTaxIncluded(first)) ||
  ascending(first.date, second.date) ||
  ascending(first.createdAt, second.createdAt) ||
  ascending(first.id, second.id);

/** `expenses` must include every expense that `reimbursements` cover. */
export const allocateReimbursements = (
  reimbursements: readonly Reimbursement[],
  expenses: readonly Expense[],
): Allocation => {
  // Narrowest first: a payment for a whole year must not use up the only costs that a cycle's payment covers.
  const claims = reimbursements
    .map(reimbursement => ({
      reimbursement,
      covered: expenses
        .filter(expense => isCoveredBy(reimbursement, expense))
        .sort(compareByPriority),
    }))
    .sort(
      (first, second) =>
        first.covered.length - second.covered.length ||
        ascending(first.reimbursement.id, second.reimbursement.id),
    );

  const amountByExpenseId = new Map<string, number>();
  const surpluses: Reimbursement[] = [];
  for (const { reimbursement, covered } of claims) {
    let remainder = reimbursement.amount;
    for (const { id, amount } of covered) {
      const allocated = amountByExpenseId.get(id) ?? 0;
      const portion = Math.min(remainder, amount - allocated);
      amountByExpenseId.set(id, allocated + portion);
      remainder -= portion;
    }
    if (remainder > 0) surpluses.push({ ...reimbursement, amount: remainder });
  }
  return { amountByExpenseId, surpluses };
};

export type ReimbursedExpense = Expense & { reimbursed: number };

export const sumReimbursed = (
  rows: readonly { reimbursed: number }[],
): number => sum(rows, ({ reimbursed }) => reimbursed);

/** Money received counts where its costs fall. A surplus counts in its cycle and on the date it arrived. */
export const sumReceived = (
  period: CostPeriod,
  expenses: readonly ReimbursedExpense[],
  surpluses: readonly Reimbursement[],
): number =>
  sumReimbursed(expenses) +
  sumAmounts(surpluses.filter(surplus => isInPeriod(period, surplus)));
