import { isDoseLogged, toDoseLog } from '../../domain/doses/doses';
import { SNOOZE_MS } from '../../domain/reminders/reminder';
import type { Action } from '../data/action';
import { readDose } from '../doses/readDoses';

/** Only `snoozed` writes anything. */
export type SnoozeResult =
  'snoozed' | 'alreadyLogged' | 'notScheduled' | 'tooEarly';

/** Takes the id of a ScheduledDose. The dose stays pending. */
export const snoozeDose: Action<string, SnoozeResult> = async (
  { repository, now },
  doseId,
) => {
  const dose = await readDose(repository, doseId);
  if (dose === null || !dose.medication.active) return 'notScheduled';
  if (isDoseLogged(dose)) return 'alreadyLogged';
  const snoozedUntil = new Date(now.getTime() + SNOOZE_MS);
  // iOS truncates a trigger to whole seconds, and the snooze must have ended when it rings.
  snoozedUntil.setUTCMilliseconds(0);
  if (snoozedUntil <= new Date(dose.scheduledAt)) return 'tooEarly';
  await repository.doseLogs.save({
    ...toDoseLog(dose),
    snoozedUntil: snoozedUntil.toISOString(),
  });
  return 'snoozed';
};
