import { z } from 'zod/v3';
import { localDateSchema } from '../../shared/validation/schemas';
import { idSchema, longTextSchema } from './fields';

export const TREATMENT_TYPES = [
  'timing',
  'IUI',
  'IVF',
  'ICSI',
  'FET',
  'other',
] as const;
export const CYCLE_OUTCOMES = [
  'ongoing',
  'negative',
  'positive',
  'embryosFrozen',
  'pregnancyLoss',
  'cancelled',
  'noResult',
] as const;

export const cycleSchema = z.object({
  id: idSchema,
  /** 1-based rank by startDate. */
  number: z.number().int().min(1),
  startDate: localDateSchema,
  /** Inclusive; null while the cycle is open. */
  endDate: localDateSchema.nullable(),
  treatmentType: z.enum(TREATMENT_TYPES),
  outcome: z.enum(CYCLE_OUTCOMES),
  note: longTextSchema,
});

export type Cycle = z.infer<typeof cycleSchema>;
export type TreatmentType = Cycle['treatmentType'];
export type CycleOutcome = Cycle['outcome'];
