import type { UseQueryResult } from '@tanstack/react-query';
import { getPeriodRange, type CostPeriod } from '../../domain/costs/period';
import type { Cycle } from '../../domain/records/cycle';
import {
  reimbursementSchema,
  type Reimbursement,
} from '../../domain/records/money';
import type { LocalDate } from '../../shared/dates/localDate';
import { readCyclesNewestFirst } from '../cycles/readCycles';
import type { Action } from '../data/action';
import { useStoredQuery } from '../data/useStoredQuery';
import {
  createAmountInputSchema,
  noteInputSchema,
  type MoneyFormSchema,
  type WithAmountText,
} from './inputSchemas';

export type ReimbursementFormData = {
  stored: Reimbursement | null;
  cycles: Cycle[];
};

export const createReimbursementFormSchema = (
  currency: string,
): MoneyFormSchema<Reimbursement> =>
  reimbursementSchema
    .extend({
      amount: createAmountInputSchema(currency),
      note: noteInputSchema,
    })
    .refine(
      ({ cycleId, coversFrom, coversTo }) =>
        cycleId !== null ||
        (coversFrom !== null && coversTo !== null && coversFrom <= coversTo),
      { path: ['coversTo'] },
    );

/** The covered dates default to those of `period`, also for a stored payment that covers a cycle. */
export const createReimbursementValues = (
  stored: Reimbursement | null,
  { id, period, today }: { id: string; period: CostPeriod; today: LocalDate },
): WithAmountText<Reimbursement> => {
  const { from, to } = getPeriodRange(period, today);
  return {
    id,
    date: today,
    kind: 'subsidy',
    recipient: 'me',
    cycleId: period.kind === 'cycle' ? period.cycle.id : null,
    note: '',
    ...stored,
    amount: stored ? String(stored.amount) : '',
    coversFrom: stored?.coversFrom ?? from,
    coversTo: stored?.coversTo ?? to,
  };
};

export const useReimbursementFormData = (
  id?: string,
): UseQueryResult<ReimbursementFormData> =>
  useStoredQuery({
    key: ['reimbursementForm', id],
    tables: ['cycles', 'reimbursements'],
    read: async tables => ({
      stored: id === undefined ? null : await tables.reimbursements.get(id),
      cycles: await readCyclesNewestFirst(tables),
    }),
  });

export const saveReimbursement: Action<Reimbursement> = (
  { repository },
  reimbursement,
) =>
  repository.reimbursements.save(
    reimbursement.cycleId === null
      ? reimbursement
      : { ...reimbursement, coversFrom: null, coversTo: null },
  );

export const deleteReimbursement: Action<string> = ({ repository }, id) =>
  repository.reimbursements.delete(id);
