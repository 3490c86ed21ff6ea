import {
  canUndoDose,
  isEarlyOneOff,
  toDoseLog,
} from '../../domain/doses/doses';
import { doseLogSchema } from '../../domain/records/medication';
import type { Action } from '../data/action';
import { readDose } from './readDoses';

export type LogDoseInput = {
  /** The id of a ScheduledDose. */
  doseId: string;
  status: 'taken' | 'skipped';
  /** Set once the user has confirmed logging a one-off well before its time. */
  isEarlyConfirmed?: boolean;
};

/** Only `logged` writes anything. */
export type LogDoseResult =
  'logged' | 'alreadyLogged' | 'notScheduled' | 'tooEarly';

/** Sets the status and never toggles it: a taken dose keeps the time of the first tap. */
export const logDose: Action<LogDoseInput, LogDoseResult> = async (
  { repository, now },
  { doseId, status, isEarlyConfirmed },
) => {
  const dose = await readDose(repository, doseId);
  if (dose === null) return 'notScheduled';
  if (dose.status === 'taken' || dose.status === status) return 'alreadyLogged';
  if (isEarlyOneOff(dose, now) && !isEarlyConfirmed) return 'tooEarly';
  await repository.doseLogs.save({
    ...toDoseLog(dose),
    status,
    takenAt: status === 'taken' ? now.toISOString() : null,
    loggedAt: now.toISOString(),
    snoozedUntil: null,
  });
  return 'logged';
};

/** Makes the dose pending again. Does nothing once Undo has expired. */
export const undoDose: Action<string> = async (
  { repository, today },
  doseId,
) => {
  const log = await repository.doseLogs.get(doseId);
  if (log && canUndoDose(log, today)) await repository.doseLogs.delete(doseId);
};

export type DoseCorrection =
  | { status: 'taken'; takenAt: Date; amount: number }
  | { status: 'pending' | 'skipped' };

/** Fills in or corrects the record of any day. Resolves to null unless it is refused. */
export const correctDose: Action<
  DoseCorrection & { doseId: string },
  'takenInFuture' | 'notScheduled' | null
> = async ({ repository, now }, correction) => {
  const dose = await readDose(repository, correction.doseId);
  if (dose === null) return 'notScheduled';
  if (correction.status === 'pending') {
    await repository.doseLogs.delete(dose.id);
    return null;
  }
  const isTaken = correction.status === 'taken';
  if (isTaken && correction.takenAt > now) return 'takenInFuture';
  await repository.doseLogs.save(
    doseLogSchema.parse({
      ...toDoseLog(dose),
      status: correction.status,
      dose: isTaken ? correction.amount : dose.dose,
      takenAt: isTaken ? correction.takenAt.toISOString() : null,
      loggedAt: now.toISOString(),
      snoozedUntil: null,
    }),
  );
  return null;
};
