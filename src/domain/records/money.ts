import { z } from 'zod/v3';
import {
  instantSchema,
  localDateSchema,
} from '../../shared/validation/schemas';
import {
  amountSchema,
  idSchema,
  longTextSchema,
  personSchema,
  shortTextSchema,
} from './fields';

export const EXPENSE_CATEGORIES = [
  'treatment',
  'medication',
  'test',
  'transport',
  'other',
] as const;
export const COVERAGES = ['insured', 'advanced', 'selfPaid'] as const;
export const REIMBURSEMENT_KINDS = ['subsidy', 'insurance'] as const;

export const expenseSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  amount: amountSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  cycleId: idSchema.nullable(),
  visitId: idSchema.nullable(),
  payer: personSchema,
  subsidyEligible: z.boolean(),
  payee: shortTextSchema,
  /** Who was treated. */
  patient: personSchema,
  coverage: z.enum(COVERAGES).nullable(),
  /** The user's override on the tax sheet; null follows the category. */
  taxIncluded: z.boolean().nullable(),
  note: longTextSchema,
  createdAt: instantSchema,
});

/** Money that `payer` transferred to the other person. */
export const repaymentSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  amount: amountSchema,
  payer: personSchema,
  note: longTextSchema,
});

/** A subsidy or insurance payment. It covers cycleId if set, otherwise coversFrom to coversTo. */
export const reimbursementSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  amount: amountSchema,
  kind: z.enum(REIMBURSEMENT_KINDS),
  recipient: personSchema,
  cycleId: idSchema.nullable(),
  coversFrom: localDateSchema.nullable(),
  coversTo: localDateSchema.nullable(),
  note: longTextSchema,
});

export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseCategory = Expense['category'];
export type Coverage = (typeof COVERAGES)[number];
export type Repayment = z.infer<typeof repaymentSchema>;
export type Reimbursement = z.infer<typeof reimbursementSchema>;

/** The categories that a clinic bills. */
export const CLINIC_CATEGORIES: readonly ExpenseCategory[] = [
  'treatment',
  'test',
];
