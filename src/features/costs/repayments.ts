import { getDebtor } from '../../domain/costs/settlement';
import { MAX_AMOUNT } from '../../domain/records/fields';
import { repaymentSchema, type Repayment } from '../../domain/records/money';
import type { Action } from '../data/action';
import {
  createAmountInputSchema,
  noteInputSchema,
  type MoneyFormSchema,
} from './inputSchemas';

export const createRepaymentFormSchema = (
  currency: string,
): MoneyFormSchema<Repayment> =>
  repaymentSchema.extend({
    amount: createAmountInputSchema(currency),
    note: noteInputSchema,
  });

/** The repayment that clears `outstanding`, as far as one record can. */
export const suggestRepayment = (
  outstanding: number,
): Pick<Repayment, 'payer' | 'amount'> => ({
  payer: getDebtor(outstanding),
  amount: Math.min(Math.abs(outstanding), MAX_AMOUNT),
});

export const saveRepayment: Action<Repayment> = ({ repository }, repayment) =>
  repository.repayments.save(repayment);

export const deleteRepayment: Action<string> = ({ repository }, id) =>
  repository.repayments.delete(id);
