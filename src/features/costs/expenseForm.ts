import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { findCycleIdByDate } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import {
  EXPENSE_CATEGORIES,
  expenseSchema,
  type ExpenseCategory,
} from '../../domain/records/money';
import { useServices } from '../../services/ServicesContext';
import type { Tables } from '../../services/storage/repository';
import { toLocalDate, type LocalDate } from '../../shared/dates/localDate';
import { readCyclesNewestFirst } from '../cycles/readCycles';
import { useFormSnapshot } from '../data/useFormSnapshot';
import type { ExpenseFields } from './expenseActions';
import {
  createAmountInputSchema,
  noteInputSchema,
  payeeInputSchema,
  type MoneyFormSchema,
  type WithAmountText,
} from './inputSchemas';
import { readDefaultPayee } from './readDefaultPayee';

type ExpenseFormTables = Tables<'cycles' | 'visits' | 'expenses'>;
type PayeeByCategory = Record<ExpenseCategory, string>;
type ExpenseFormRequest = { id: string; today: LocalDate; cycleId?: string };

export type ExpenseFormValues = WithAmountText<ExpenseFields>;

export type ExpenseFormData = {
  values: ExpenseFormValues;
  cycles: Cycle[];
} & (
  | { isNew: true; defaultPayees: PayeeByCategory }
  | { isNew: false; hasVisit: boolean }
);

export const createExpenseFormSchema = (
  currency: string,
): MoneyFormSchema<ExpenseFields> =>
  expenseSchema
    .omit({ visitId: true, taxIncluded: true, createdAt: true })
    .extend({
      amount: createAmountInputSchema(currency),
      payee: payeeInputSchema,
      note: noteInputSchema,
    });

const readDefaultPayees = async (
  tables: ExpenseFormTables,
  date: LocalDate,
): Promise<PayeeByCategory> => {
  const [visit] = await tables.visits.list({ where: { date }, limit: 1 });
  const entries = await Promise.all(
    EXPENSE_CATEGORIES.map(async category => [
      category,
      await readDefaultPayee(tables, category, visit?.clinic),
    ]),
  );
  return Object.fromEntries(entries);
};

export const readExpenseFormData = async (
  tables: ExpenseFormTables,
  { id, today, cycleId }: ExpenseFormRequest,
): Promise<ExpenseFormData> => {
  const [stored, cycles] = await Promise.all([
    tables.expenses.get(id),
    readCyclesNewestFirst(tables),
  ]);
  if (stored !== null) {
    const values = { ...stored, amount: String(stored.amount) };
    return { isNew: false, hasVisit: stored.visitId !== null, cycles, values };
  }
  const [defaultPayees, [latestExpense]] = await Promise.all([
    readDefaultPayees(tables, today),
    tables.expenses.list({
      orderBy: ['date', 'createdAt'],
      descending: true,
      limit: 1,
    }),
  ]);
  return {
    isNew: true,
    defaultPayees,
    cycles,
    values: {
      id,
      date: today,
      amount: '',
      category: 'treatment',
      cycleId: cycleId ?? findCycleIdByDate(cycles, today),
      payer: latestExpense?.payer ?? 'me',
      subsidyEligible: false,
      payee: defaultPayees.treatment,
      patient: 'me',
      coverage: null,
      note: '',
    },
  };
};

export const useExpenseFormData = (
  expenseId?: string,
  cycleId?: string,
): UseQueryResult<ExpenseFormData> => {
  const { clock, createId } = useServices();
  const [request] = useState(() => ({
    id: expenseId ?? createId(),
    today: toLocalDate(clock.getNow()),
    cycleId,
  }));
  return useFormSnapshot(['expenseForm', request], tables =>
    readExpenseFormData(tables, request),
  );
};
