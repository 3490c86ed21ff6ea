import { sumReimbursed, type ReimbursedExpense } from '../costs/allocation';
import { sumAmounts } from '../costs/totals';
import { PEOPLE, type Person } from '../records/fields';
import type { ExpenseCategory } from '../records/money';
import { groupByPayee } from './groupByPayee';
import { isTaxIncluded } from './taxInclusion';

/** The included expenses of one person at one payee. */
export type TaxGroup = {
  patient: Person;
  payee: string;
  categories: ExpenseCategory[];
  amount: number;
  reimbursed: number;
};

export type TaxSheet = {
  includedExpenses: ReimbursedExpense[];
  groups: TaxGroup[];
  paid: number;
  reimbursed: number;
};

const listTaxGroups = (
  expenses: readonly ReimbursedExpense[],
  patient: Person,
): TaxGroup[] =>
  groupByPayee(expenses.filter(expense => expense.patient === patient))
    .map(({ payee, rows }) => ({
      patient,
      payee,
      categories: [...new Set(rows.map(row => row.category))],
      amount: sumAmounts(rows),
      reimbursed: sumReimbursed(rows),
    }))
    .sort((first, second) => second.amount - first.amount);

export const buildTaxSheet = (
  expenses: readonly ReimbursedExpense[],
): TaxSheet => {
  const includedExpenses = expenses.filter(isTaxIncluded);
  return {
    includedExpenses,
    groups: PEOPLE.flatMap(patient => listTaxGroups(includedExpenses, patient)),
    paid: sumAmounts(includedExpenses),
    reimbursed: sumReimbursed(includedExpenses),
  };
};
