import { HOUR_MS } from '../../shared/dates/localDate';
import { getDailyReminderId, type Reminder } from './reminder';
import type { DisplayedReminder, ReminderContent } from './reminderContent';

const MAX_ALARM_DELAY_MS = 2 * HOUR_MS;

/** A reminder whose time has passed, and the trigger that has yet to ring for it. */
export type OverdueReminder = { reminder: Reminder; trigger: ReminderContent };

export type SystemNotifications = {
  scheduled: readonly ReminderContent[];
  displayed: readonly DisplayedReminder[];
};

const isTriggerFor = (
  { id, payload }: ReminderContent,
  reminder: Reminder,
): boolean =>
  payload.kind === 'daily'
    ? reminder.kind === 'due' &&
      id === getDailyReminderId(reminder.dose) &&
      payload.dose.time === reminder.dose.time &&
      payload.dueAt <= reminder.dueAt
    : id === reminder.id && payload.dueAt === reminder.dueAt;

/** The reminders for which an inexact alarm may still ring. Overwriting their triggers would lose them. */
export const listOverdueReminders = (
  remindersInEffect: readonly Reminder[],
  { scheduled, displayed }: SystemNotifications,
  now: Date,
): OverdueReminder[] =>
  remindersInEffect.flatMap(reminder => {
    if (now.getTime() - reminder.dueAt >= MAX_ALARM_DELAY_MS) return [];
    const trigger = scheduled.find(content => isTriggerFor(content, reminder));
    // A repeat stays scheduled after it rings, so only the display shows that it has.
    const hasRung = displayed.some(
      ({ id, displayedAt }) =>
        id === trigger?.id && displayedAt >= reminder.dueAt,
    );
    return trigger && !hasRung ? { reminder, trigger } : [];
  });

/**
 * After a force stop, Android lists triggers that it no longer has alarms for.
 * An overdue repeat that has not rung by this time must be scheduled again.
 */
export const getRetryTime = ({ reminder, trigger }: OverdueReminder): number =>
  trigger.payload.kind === 'daily'
    ? reminder.dueAt + MAX_ALARM_DELAY_MS
    : Infinity;
