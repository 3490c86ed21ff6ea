import { group, sum } from 'd3-array';
import {
  getCalendarMonthRange,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import type { Person } from '../records/fields';
import {
  COVERAGES,
  EXPENSE_CATEGORIES,
  type Coverage,
  type Expense,
  type ExpenseCategory,
} from '../records/money';
import { getDateExtent, type CostPeriod } from './period';

export type Subtotal<Key> = { key: Key; amount: number };
export type AmountByPerson = Record<Person, number>;

export type CostTotals = {
  total: number;
  eligible: number;
  paid: AmountByPerson;
  byCategory: Subtotal<ExpenseCategory>[];
  byCoverage: Subtotal<Coverage | null>[];
};

export const COVERAGE_KEYS = [...COVERAGES, null];

export const sumAmounts = (rows: readonly { amount: number }[]): number =>
  sum(rows, ({ amount }) => amount);

export const sumByPayer = (
  rows: readonly { payer: Person; amount: number }[],
): AmountByPerson => ({
  me: sumAmounts(rows.filter(({ payer }) => payer === 'me')),
  partner: sumAmounts(rows.filter(({ payer }) => payer === 'partner')),
});

/** The non-zero subtotals, in the order of `keys`. */
const sumByField = <Field extends keyof Expense>(
  expenses: readonly Expense[],
  field: Field,
  keys: readonly Expense[Field][],
): Subtotal<Expense[Field]>[] =>
  keys
    .map(key => ({
      key,
      amount: sumAmounts(expenses.filter(expense => expense[field] === key)),
    }))
    .filter(({ amount }) => amount > 0);

export const calculateTotals = (expenses: readonly Expense[]): CostTotals => ({
  total: sumAmounts(expenses),
  eligible: sumAmounts(expenses.filter(expense => expense.subsidyEligible)),
  paid: sumByPayer(expenses),
  byCategory: sumByField(expenses, 'category', EXPENSE_CATEGORIES),
  byCoverage: sumByField(expenses, 'coverage', COVERAGE_KEYS),
});

/** One subtotal for each month that `range` touches, keyed by the month's first day. */
export const sumByMonth = (
  expenses: readonly Expense[],
  range: DateRange,
): Subtotal<LocalDate>[] => {
  const expensesByMonth = group(expenses, ({ date }) => date.slice(0, 7));
  const subtotals: Subtotal<LocalDate>[] = [];
  let monthStart = getCalendarMonthRange(range.from).from;
  while (monthStart <= range.to) {
    subtotals.push({
      key: monthStart,
      amount: sumAmounts(expensesByMonth.get(monthStart.slice(0, 7)) ?? []),
    });
    monthStart = getCalendarMonthRange(monthStart, 1).from;
  }
  return subtotals;
};

/** A custom range can span centuries, so its chart starts and ends at its expenses. */
export const listChartMonths = (
  period: CostPeriod,
  expenses: readonly Expense[],
): Subtotal<LocalDate>[] => {
  if (period.kind === 'month' || period.kind === 'cycle') return [];
  const extent = getDateExtent(expenses.map(({ date }) => date));
  if (extent === null) return [];
  return sumByMonth(expenses, period.kind === 'range' ? extent : period.range);
};
