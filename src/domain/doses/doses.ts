import {
  isDateInRange,
  MINUTE_MS,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import type { DoseLog, Medication } from '../records/medication';
import {
  findScheduledDose,
  listScheduledDoses,
  type ScheduledDose,
} from './schedule';

/** A dose with its status. It has every DoseLog field, whether or not a log is stored. */
export type Dose = DoseLog & { medication: Medication };

const EARLY_TOLERANCE_MS = 15 * MINUTE_MS;

export const isDoseLogged = ({ status }: Pick<DoseLog, 'status'>): boolean =>
  status !== 'pending';

const createPendingDose = (
  medication: Medication,
  scheduledDose: ScheduledDose,
  log: DoseLog | null | undefined,
): Dose => ({
  ...scheduledDose,
  medication,
  status: 'pending',
  takenAt: null,
  loggedAt: null,
  // A snooze must not ring before a dose that has since been moved to a later time.
  snoozedUntil:
    log?.snoozedUntil && log.snoozedUntil > scheduledDose.scheduledAt
      ? log.snoozedUntil
      : null,
});

const compareDoses = (first: Dose, second: Dose): number =>
  Date.parse(first.date) - Date.parse(second.date) ||
  Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt) ||
  Date.parse(first.medication.createdAt) -
    Date.parse(second.medication.createdAt) ||
  (first.id < second.id ? -1 : 1);

/**
 * The doses within `range` in time order. A taken or skipped dose comes from its log,
 * even if an edit has since moved or unscheduled it. `logs` must cover widenForTimeZones(range).
 */
export const listDoses = (
  medications: readonly Medication[],
  logs: readonly DoseLog[],
  range: DateRange,
): Dose[] => {
  const logsById = new Map(logs.map(log => [log.id, log]));
  const medicationsById = new Map(
    medications.map(medication => [medication.id, medication]),
  );
  const loggedDoses = logs.filter(isDoseLogged).flatMap(log => {
    const medication = medicationsById.get(log.medicationId);
    return medication && isDateInRange(range, log.date)
      ? [{ ...log, medication }]
      : [];
  });
  const pendingDoses = medications.flatMap(medication =>
    listScheduledDoses(medication, range).flatMap(scheduledDose => {
      const log = logsById.get(scheduledDose.id);
      return log && isDoseLogged(log)
        ? []
        : [createPendingDose(medication, scheduledDose, log)];
    }),
  );
  return [...loggedDoses, ...pendingDoses].sort(compareDoses);
};

/** Null when `doseId` is neither logged nor scheduled. */
export const findDose = (
  medication: Medication,
  doseId: string,
  log: DoseLog | null,
): Dose | null => {
  if (log && isDoseLogged(log)) return { ...log, medication };
  const scheduledDose = findScheduledDose(medication, doseId);
  return scheduledDose && createPendingDose(medication, scheduledDose, log);
};

export const toDoseLog = ({ medication, ...log }: Dose): DoseLog => log;

export const wasLoggedOn = ({ loggedAt }: DoseLog, date: LocalDate): boolean =>
  loggedAt !== null && toLocalDate(new Date(loggedAt)) === date;

/** Undo lasts through the day of the dose and the day of the tap. */
export const canUndoDose = (dose: DoseLog, today: LocalDate): boolean =>
  isDoseLogged(dose) && (dose.date >= today || wasLoggedOn(dose, today));

export const isEarlyOneOff = (dose: Dose, now: Date): boolean =>
  dose.medication.onceAt !== null &&
  Date.parse(dose.scheduledAt) - now.getTime() > EARLY_TOLERANCE_MS;
