import { shiftDate, toLocalDate } from '../../shared/dates/localDate';
import {
  createAppointmentReminder,
  listDoseReminders,
  listPendingDoses,
  type Reminder,
  type ReminderRecords,
} from './reminder';
import { getAnnouncedDose, type DisplayedReminder } from './reminderContent';

export const isAnnouncedBy = (
  reminder: Reminder,
  { id, payload, displayedAt }: DisplayedReminder,
): boolean =>
  payload.kind === 'daily' || payload.kind === 'due'
    ? // These are matched by dose, because a time zone change moves their dueAt.
      reminder.kind === 'due' &&
      reminder.dose.id === getAnnouncedDose(payload, new Date(displayedAt)).id
    : reminder.id === id && reminder.dueAt === payload.dueAt;

/** "Not yet" stops being true at the dose's time, and a snooze supersedes the earlier rings. */
const isInEffect = (reminder: Reminder, now: Date): boolean => {
  if (reminder.dueAt > now.getTime()) return false;
  if (!('dose' in reminder)) return true;
  const { scheduledAt, snoozedUntil } = reminder.dose;
  return reminder.kind === 'advance'
    ? now < new Date(scheduledAt)
    : snoozedUntil === null || now >= new Date(snoozedUntil);
};

/** The one-shots whose time has come and that still apply. Those of doses before yesterday do not. */
export const listRemindersInEffect = (
  records: ReminderRecords,
  now: Date,
): Reminder[] => {
  const today = toLocalDate(now);
  // Tomorrow's one-off can have its advance ring before midnight.
  const range = { from: shiftDate(today, -1), to: shiftDate(today, 1) };
  return [
    ...listPendingDoses(records, range).flatMap(listDoseReminders),
    ...records.plannedVisits.map(createAppointmentReminder),
  ].filter(reminder => isInEffect(reminder, now));
};
