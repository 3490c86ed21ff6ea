import { z } from 'zod/v3';
import {
  shiftDate,
  toInstant,
  toLocalDate,
} from '../../shared/dates/localDate';
import {
  localDateSchema,
  localTimeSchema,
} from '../../shared/validation/schemas';
import { createDoseId, type ScheduledDose } from '../doses/schedule';
import { idSchema } from '../records/fields';

/**
 * `daily` is a repeating trigger, and every other kind rings once.
 * `advance` and `followUp` ring before and after a one-off dose.
 */
export const DOSE_REMINDER_KINDS = [
  'daily',
  'due',
  'advance',
  'followUp',
  'snooze',
] as const;

const dosePayloadSchema = z.object({
  kind: z.enum(DOSE_REMINDER_KINDS),
  dueAt: z.number(),
  /** For a `daily` reminder, its first dose. */
  dose: z.object({
    id: z.string(),
    medicationId: idSchema,
    slotId: idSchema,
    date: localDateSchema,
    time: localTimeSchema,
  }),
});

/** The data stored in a notification. `dueAt` is in epoch milliseconds. */
export const reminderPayloadSchema = z.discriminatedUnion('kind', [
  dosePayloadSchema,
  z.object({ kind: z.enum(['appointment', 'expiry']), dueAt: z.number() }),
]);

export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;
export type DosePayload = z.infer<typeof dosePayloadSchema>;
export type AnnouncedDose = Pick<ScheduledDose, 'id' | 'medicationId' | 'date'>;

/** Events carry no delivery time, so a `daily` reminder means its latest occurrence at `instant`. */
export const getAnnouncedDose = (
  { kind, dose }: DosePayload,
  instant: Date,
): AnnouncedDose => {
  if (kind !== 'daily') return dose;
  const today = toLocalDate(instant);
  const latestDate =
    toInstant(today, dose.time) <= instant ? today : shiftDate(today, -1);
  const key = {
    ...dose,
    date: latestDate > dose.date ? latestDate : dose.date,
  };
  return { ...key, id: createDoseId(key) };
};
