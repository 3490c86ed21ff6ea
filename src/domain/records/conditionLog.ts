import { z } from 'zod/v3';
import {
  createNumberSchema,
  localDateSchema,
} from '../../shared/validation/schemas';
import { longTextSchema, shortTextSchema } from './fields';

/** Degrees Celsius. */
export const temperatureSchema = createNumberSchema(34, 42);

export const conditionLogSchema = z.object({
  date: localDateSchema,
  mood: createNumberSchema(1, 5).int().nullable(),
  /** Each is a standard symptom key or the user's own text. */
  symptoms: z.array(shortTextSchema),
  temperature: temperatureSchema.nullable(),
  note: longTextSchema,
});

export type ConditionLog = z.infer<typeof conditionLogSchema>;
