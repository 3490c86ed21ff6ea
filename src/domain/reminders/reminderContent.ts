import { z } from 'zod/v3';
import {
  getLaterDate,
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
const DOSE_REMINDER_KINDS = [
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

/** `dueAt` is in epoch milliseconds. */
const reminderPayloadSchema = z.discriminatedUnion('kind', [
  dosePayloadSchema,
  z.object({ kind: z.enum(['appointment', 'expiry']), dueAt: z.number() }),
]);

/** A notification's text and meaning. It is stored in the notification, and read back from the system. */
export const reminderContentSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The part of `body` that an edit can make wrong. Empty when names are hidden. */
  subject: z.string(),
  hasSound: z.boolean(),
  payload: reminderPayloadSchema,
});

export type ReminderContent = z.infer<typeof reminderContentSchema>;
export type DisplayedReminder = ReminderContent & { displayedAt: number };
export type DosePayload = z.infer<typeof dosePayloadSchema>;

/** Events carry no delivery time, so a `daily` reminder means its latest occurrence at `instant`. */
export const getAnnouncedDose = (
  { kind, dose }: DosePayload,
  instant: Date,
): Pick<ScheduledDose, 'id' | 'date'> => {
  if (kind !== 'daily') return { id: dose.id, date: dose.date };
  const today = toLocalDate(instant);
  const latestDate =
    toInstant(today, dose.time) <= instant ? today : shiftDate(today, -1);
  const date = getLaterDate(latestDate, dose.date);
  return { id: createDoseId({ ...dose, date }), date };
};
