import { z } from 'zod/v3';
import { conditionLogSchema } from './conditionLog';
import { cycleSchema } from './cycle';
import { idSchema } from './fields';
import { doseLogSchema, medicationSchema } from './medication';
import { expenseSchema, reimbursementSchema, repaymentSchema } from './money';
import { embryoEntrySchema, prescriptionSchema, visitSchema } from './visit';

const keyValueSchema = z.object({ id: idSchema, value: z.unknown() });

/** Each key is a table, and each schema field is a column of it. */
export const RECORD_SCHEMAS = {
  cycles: cycleSchema,
  visits: visitSchema,
  embryoEntries: embryoEntrySchema,
  medications: medicationSchema,
  prescriptions: prescriptionSchema,
  doseLogs: doseLogSchema,
  expenses: expenseSchema,
  repayments: repaymentSchema,
  reimbursements: reimbursementSchema,
  conditionLogs: conditionLogSchema,
  preferences: keyValueSchema,
  /** Unsaved form contents. */
  drafts: keyValueSchema,
  /** Markers for work on other stores that must follow a commit, even across a restart. */
  pendingOperations: keyValueSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;
export type TableRecords = {
  [Table in TableName]: z.infer<(typeof RECORD_SCHEMAS)[Table]>;
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];
