import type { Change } from '../records/changes';
import type { Expense } from '../records/money';
import type { Visit } from '../records/visit';
import { createChildChanges } from './childChanges';
import type { CostLine, VisitRecords } from './visitInput';

/** Carries a change of the visit's date or clinic to its expense, and keeps every other field. */
export const syncExpenseWithVisit = (
  expense: Expense,
  storedVisit: Visit,
  visit: Visit,
): Expense => ({
  ...expense,
  ...(visit.date !== storedVisit.date && {
    date: visit.date,
    cycleId: visit.cycleId,
  }),
  ...(expense.payee !== '' &&
    expense.payee === storedVisit.clinic && {
      payee: visit.clinic || expense.payee,
    }),
});

export const createExpenseChanges = (
  costLines: readonly CostLine[],
  visit: Visit,
  stored: VisitRecords | null,
  now: Date,
): Change[] => {
  const expenses = costLines.map(
    ({ payee, coverage, ...editableFields }, index): Expense => {
      const storedExpense = stored?.expenses.find(
        ({ id }) => id === editableFields.id,
      );
      if (stored && storedExpense)
        return syncExpenseWithVisit(
          { ...storedExpense, ...editableFields },
          stored.visit,
          visit,
        );
      return {
        ...editableFields,
        payee,
        coverage,
        date: visit.date,
        cycleId: visit.cycleId,
        visitId: visit.id,
        patient: 'me',
        taxIncluded: null,
        note: '',
        // Expenses are listed by createdAt, so the offset preserves the order of the lines.
        createdAt: new Date(now.getTime() + index).toISOString(),
      };
    },
  );
  return createChildChanges('expenses', expenses, stored?.expenses ?? []);
};
