import { getRegimenOnDate } from '../../domain/doses/schedule';
import {
  listOverdueReminders,
  type SystemNotifications,
} from '../../domain/reminders/overdueReminders';
import { planReminders } from '../../domain/reminders/planReminders';
import type {
  Reminder,
  ReminderRecords,
} from '../../domain/reminders/reminder';
import type {
  DisplayedReminder,
  ReminderContent,
} from '../../domain/reminders/reminderContent';
import {
  isAnnouncedBy,
  listRemindersInEffect,
} from '../../domain/reminders/remindersInEffect';
import type { ReminderRequest } from '../../services/reminders/reminderService';
import { toLocalDate } from '../../shared/dates/localDate';
import { buildReminderContent, type WordingOptions } from './reminderWording';

/** notifee rejects a timestamp that has passed by the time it is validated. */
const CATCH_UP_DELAY_MS = 5000;

type ReconciliationInput = {
  records: ReminderRecords;
  system: SystemNotifications;
  wording: WordingOptions;
  now: Date;
};

export type NotificationChanges = {
  requests: ReminderRequest[];
  /** Overdue triggers that must be left untouched. */
  retainedIds: string[];
  staleDisplayedIds: string[];
};

const isContentEqual = (
  first: ReminderContent,
  second: ReminderContent,
): boolean =>
  first.title === second.title &&
  first.body === second.body &&
  first.hasSound === second.hasSound;

const hasRegimenChanged = (reminder: Reminder, now: Date): boolean => {
  if (!('dose' in reminder)) return false;
  const { medication, date } = reminder.dose;
  return (
    getRegimenOnDate(medication, date) !==
    getRegimenOnDate(medication, toLocalDate(now))
  );
};

const isStale = (
  displayed: DisplayedReminder,
  remindersInEffect: readonly Reminder[],
  wording: WordingOptions,
  now: Date,
): boolean => {
  if (displayed.payload.kind === 'expiry') return false;
  const reminder = remindersInEffect.find(candidate =>
    isAnnouncedBy(candidate, displayed),
  );
  return (
    !reminder ||
    buildReminderContent(reminder, wording).subject !== displayed.subject ||
    // A repeat shows no date, so yesterday's amount or time would be read as today's.
    (displayed.payload.kind === 'daily' && hasRegimenChanged(reminder, now))
  );
};

/** The changes that make the system's notifications match `records`. */
export const reconcileNotifications = ({
  records,
  system,
  wording,
  now,
}: ReconciliationInput): NotificationChanges => {
  const remindersInEffect = listRemindersInEffect(records, now);
  const overdueReminders = listOverdueReminders(remindersInEffect, system, now);
  const requests = planReminders(records, now, overdueReminders).map(
    reminder => ({
      ...buildReminderContent(reminder, wording),
      fireAt: reminder.dueAt,
    }),
  );

  const retainedIds: string[] = [];
  for (const { reminder, trigger } of overdueReminders) {
    const oneShot = buildReminderContent(reminder, wording);
    const successor = [oneShot, ...requests].find(
      ({ id }) => id === trigger.id,
    );
    if (successor && isContentEqual(successor, trigger))
      retainedIds.push(trigger.id);
    // The trigger has to change, which drops its pending alarm, so the reminder rings now instead.
    else
      requests.push({ ...oneShot, fireAt: now.getTime() + CATCH_UP_DELAY_MS });
  }

  return {
    requests: requests.filter(({ id }) => !retainedIds.includes(id)),
    retainedIds,
    staleDisplayedIds: system.displayed
      .filter(displayed => isStale(displayed, remindersInEffect, wording, now))
      .map(({ id }) => id),
  };
};
