import { z } from 'zod/v3';
import type { Dose } from '../../domain/doses/doses';
import { DOSE_STATUSES } from '../../domain/records/medication';
import {
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../shared/dates/localDate';
import {
  localDateSchema,
  localTimeSchema,
} from '../../shared/validation/schemas';
import { doseInputSchema } from '../medications/medicationForm';
import type { DoseCorrection } from './doseActions';

/** The date, time and amount are validated only when the status is `taken`. */
export const correctionFormSchema = z
  .object({
    status: z.enum(DOSE_STATUSES),
    date: z.string(),
    time: z.string(),
    amount: z.string(),
  })
  .pipe(
    z.discriminatedUnion('status', [
      z.object({ status: z.enum(['pending', 'skipped']) }),
      z.object({
        status: z.literal('taken'),
        date: localDateSchema,
        time: localTimeSchema,
        amount: doseInputSchema,
      }),
    ]),
  )
  .transform((values): DoseCorrection => {
    if (values.status !== 'taken') return values;
    const { status, date, time, amount } = values;
    return { status, takenAt: toInstant(date, time), amount };
  });

/** An unrecorded dose opens as taken on time, which is the usual correction. */
export const toCorrectionFormValues = (
  dose: Dose,
  now: Date,
): z.input<typeof correctionFormSchema> => {
  const dueAt = new Date(dose.scheduledAt);
  const isDue = dueAt <= now;
  const takenAt = new Date(dose.takenAt ?? (isDue ? dueAt : now));
  return {
    status: dose.status === 'pending' && isDue ? 'taken' : dose.status,
    date: toLocalDate(takenAt),
    time: toLocalTime(takenAt),
    amount: String(dose.dose),
  };
};
