import type { Expense } from '../../domain/records/money';
import type { Action } from '../data/action';

/** The fields that the expense form holds. */
export type ExpenseFields = Omit<
  Expense,
  'visitId' | 'taxIncluded' | 'createdAt'
>;

/** A visit's expense keeps the date and cycle of its visit. */
export const saveExpense: Action<ExpenseFields> = async (
  { repository, now },
  fields,
) => {
  const stored = await repository.expenses.get(fields.id);
  const visit = stored?.visitId
    ? await repository.visits.get(stored.visitId)
    : null;
  const { date, cycleId } = visit ?? fields;
  await repository.expenses.save({
    visitId: null,
    taxIncluded: null,
    createdAt: now.toISOString(),
    ...stored,
    ...fields,
    date,
    cycleId,
  });
};

export const deleteExpense: Action<string> = ({ repository }, id) =>
  repository.expenses.delete(id);
