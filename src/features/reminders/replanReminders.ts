import { widenForTimeZones } from '../../domain/doses/schedule';
import type { ReminderRecords } from '../../domain/reminders/reminder';
import { isPlannedVisit } from '../../domain/visits/plannedVisit';
import { shiftDate } from '../../shared/dates/localDate';
import type { Action, ActionContext } from '../data/action';
import { resolveLanguage } from '../localisation/i18n';
import { readRunningMedications } from '../medications/readMedications';
import { readPreferences } from '../settings/preferences';
import { reconcileNotifications } from './reconcileNotifications';
import { findAccessProblem, type ReminderProblem } from './reminderProblem';
import { buildReminderLabels, createPlanFormatter } from './reminderWording';
import { savePlanMetadata } from './savePlanMetadata';

const NO_RECORDS: ReminderRecords = {
  medications: [],
  doseLogs: [],
  plannedVisits: [],
};

const readReminderRecords = async ({
  repository,
  today,
}: ActionContext): Promise<ReminderRecords> => {
  const yesterday = shiftDate(today, -1);
  const { from } = widenForTimeZones({ from: yesterday, to: today });
  const [medications, doseLogs, visits] = await Promise.all([
    readRunningMedications(repository, yesterday),
    repository.doseLogs.list({ where: { date: { from } } }),
    repository.visits.list({ where: { date: { from: today } } }),
  ]);
  return {
    medications,
    doseLogs,
    plannedVisits: visits.filter(visit => isPlannedVisit(visit, today)),
  };
};

const applyPlan = async (
  context: ActionContext,
): Promise<ReminderProblem | null> => {
  const { reminders, clock, getLanguageTags } = context.services;
  const preferences = await readPreferences(context.repository);
  const [records, access, scheduled, displayed] = await Promise.all([
    readReminderRecords(context),
    reminders.getAccess(preferences.soundEnabled),
    reminders.canDeliverLate ? reminders.listScheduled() : [],
    reminders.listDisplayed(),
  ]);
  const formatter = createPlanFormatter(
    resolveLanguage(preferences.language, getLanguageTags()),
  );
  const { requests, retainedIds, staleDisplayedIds } = reconcileNotifications({
    records: access.permission === 'granted' ? records : NO_RECORDS,
    system: { scheduled, displayed },
    wording: { ...preferences, formatter },
    now: clock.getNow(),
  });

  await reminders.replaceScheduled({
    requests,
    retainedIds,
    labels: buildReminderLabels(formatter),
  });
  if (staleDisplayedIds.length > 0)
    await reminders.cancelDisplayed(staleDisplayedIds);
  // The reminders ring without this write, and the next re-plan repeats it.
  await savePlanMetadata(context, {
    medications: records.medications,
    triggerIds: [...retainedIds, ...requests.map(({ id }) => id)],
    storedTimeZone: preferences.timeZone,
  }).catch(() => undefined);
  return findAccessProblem(access, preferences.notificationsEnabled);
};

/**
 * Makes the system's notifications match the stored rows. It never rejects.
 * It reads no encrypted storage, which is unavailable while the phone is locked.
 */
export const replanReminders: Action<void, ReminderProblem | null> = context =>
  applyPlan(context)
    // An attempt fails if a reminder falls due between planning and scheduling.
    .catch(() => applyPlan(context))
    .catch(() => 'schedulingFailed' as const);
