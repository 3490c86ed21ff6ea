import {
  MINUTE_MS,
  shiftDate,
  toInstant,
  type DateRange,
} from '../../shared/dates/localDate';
import { isDoseLogged, listDoses, type Dose } from '../doses/doses';
import type { DoseLog, Medication } from '../records/medication';
import type { Visit } from '../records/visit';
import type { DosePayload } from './reminderContent';

export const SNOOZE_MS = 10 * MINUTE_MS;
const ADVANCE_MS = 30 * MINUTE_MS;
const FOLLOW_UP_MS = 10 * MINUTE_MS;
const APPOINTMENT_REMINDER_TIME = '19:00';

/** The stored rows that reminders derive from. */
export type ReminderRecords = {
  /** Active medications only. */
  medications: readonly Medication[];
  doseLogs: readonly DoseLog[];
  plannedVisits: readonly Visit[];
};

/** `dueAt` is in epoch milliseconds. A `daily` reminder holds its next occurrence. */
type ReminderBase = { id: string; dueAt: number };

export type DoseReminder = ReminderBase & {
  kind: DosePayload['kind'];
  dose: Dose;
};

export type Reminder =
  | DoseReminder
  | (ReminderBase & { kind: 'appointment'; visit: Visit })
  /** Asks the user to open the app, because the plan is about to run out or become wrong. */
  | (ReminderBase & { kind: 'expiry' });

// The id of every dose reminder starts with its medication's id.
export const getDailyReminderId = ({ medicationId, slotId }: Dose): string =>
  `${medicationId}/${slotId}/daily`;

export const parseMedicationId = (reminderId: string): string =>
  reminderId.slice(0, reminderId.indexOf('/'));

export const sortByDueTime = <Item extends Reminder>(
  reminders: readonly Item[],
): Item[] => [...reminders].sort((first, second) => first.dueAt - second.dueAt);

export const listPendingDoses = (
  { medications, doseLogs }: Omit<ReminderRecords, 'plannedVisits'>,
  range: DateRange,
): Dose[] =>
  listDoses(medications, doseLogs, range).filter(dose => !isDoseLogged(dose));

/** Every one-shot of a pending dose, including those whose time has passed. */
export const listDoseReminders = (dose: Dose): DoseReminder[] => {
  const scheduledAt = Date.parse(dose.scheduledAt);
  const snoozedUntil = Date.parse(dose.snoozedUntil ?? dose.scheduledAt);
  const isOneOff = dose.medication.onceAt !== null;
  const reminders: DoseReminder[] = [];
  const addReminder = (kind: DoseReminder['kind'], dueAt: number): void => {
    reminders.push({ id: `${dose.id}/${kind}`, kind, dueAt, dose });
  };

  if (isOneOff) addReminder('advance', scheduledAt - ADVANCE_MS);
  addReminder('due', scheduledAt);
  // A snooze replaces the follow-up, and lapses if the dose has since been moved past it.
  if (snoozedUntil > scheduledAt) addReminder('snooze', snoozedUntil);
  else if (isOneOff) addReminder('followUp', scheduledAt + FOLLOW_UP_MS);
  return reminders;
};

export const createAppointmentReminder = (visit: Visit): Reminder => ({
  id: `${visit.id}/appointment`,
  kind: 'appointment',
  dueAt: toInstant(
    shiftDate(visit.date, -1),
    APPOINTMENT_REMINDER_TIME,
  ).getTime(),
  visit,
});
