import {
  countDaysBetween,
  toLocalDateTime,
  type LocalDate,
} from '../../shared/dates/localDate';
import { isDoseLogged } from '../doses/doses';
import type { DoseLog, Medication } from '../records/medication';
import { getCourseDates } from './course';
import {
  getOneOffInstant,
  type MedicationDetails,
  type Schedule,
} from './createMedication';
import {
  changeDose,
  getCurrentRegimen,
  listPlannedDoseChanges,
  reviseRegimens,
} from './regimens';
import {
  assignSlotIds,
  createSlotId,
  listSlots,
  type PreviousSlot,
} from './slots';

/** A stored medication and all of its dose logs. */
export type MedicationWithLogs = {
  medication: Medication;
  logs: readonly DoseLog[];
};

export type RevisionError =
  'frequencyLocked' | 'oneOffAlreadyTaken' | 'startConflictsWithHistory';

/** Refuses the edits that cannot be made without rewriting history or repeating a taken dose. */
export const findRevisionError = (
  { medication, logs }: MedicationWithLogs,
  { frequency, startDate }: Pick<Schedule, 'frequency' | 'startDate'>,
  today: LocalDate,
): RevisionError | null => {
  const { firstDate } = getCourseDates(medication);
  const isOneOff = medication.frequency === 'once';
  if (firstDate < today && isOneOff !== (frequency === 'once'))
    return 'frequencyLocked';

  const takenLogs = logs.filter(({ status }) => status === 'taken');
  if (startDate === firstDate || takenLogs.length === 0) return null;
  if (isOneOff) return 'oneOffAlreadyTaken';
  const movesDoseDays = [...medication.pastRegimens, medication].some(
    regimen =>
      regimen.frequency === 'interval' &&
      countDaysBetween(startDate, firstDate) % regimen.intervalDays !== 0,
  );
  return movesDoseDays || takenLogs.some(({ date }) => date < startDate)
    ? 'startConflictsWithHistory'
    : null;
};

const listPreviousSlots = (
  { medication, logs }: MedicationWithLogs,
  today: LocalDate,
): PreviousSlot[] => [
  ...logs
    .filter(log => isDoseLogged(log) && log.date >= today)
    .map(({ slotId, time }) => ({ id: slotId, time, isLogged: true })),
  ...listSlots(getCurrentRegimen(medication, today)).map(slot => ({
    ...slot,
    isLogged: false,
  })),
];

/** Extending a finished course into the present must not schedule the days since it ended. */
const listExtensionPauses = (
  { endDate }: Medication,
  schedule: Schedule,
  today: LocalDate,
): Medication['pauses'] =>
  endDate !== null &&
  countDaysBetween(endDate, today) > 1 &&
  schedule.startDate < today &&
  (schedule.endDate === null || schedule.endDate >= today)
    ? [{ stoppedAt: `${endDate}T23:59`, resumedAt: `${today}T00:00` }]
    : [];

const reviseDates = (
  medication: Medication,
  schedule: Schedule,
  today: LocalDate,
): Medication => {
  const isStartUnchanged =
    schedule.startDate === getCourseDates(medication).firstDate;
  // After a time zone change a one-off's stored startDate, which its dose id contains, can differ from the date shown.
  const startDate =
    isStartUnchanged && schedule.frequency === 'once'
      ? medication.startDate
      : schedule.startDate;
  const onceAt = getOneOffInstant(schedule);
  // A repeated hour has two instants with the same wall-clock time.
  const isOneOffUnchanged =
    onceAt !== null &&
    medication.onceAt !== null &&
    toLocalDateTime(new Date(onceAt)) ===
      toLocalDateTime(new Date(medication.onceAt));
  return {
    ...medication,
    startDate,
    startTime:
      isStartUnchanged && startDate < today
        ? medication.startTime
        : schedule.startTime,
    endDate: onceAt === null ? schedule.endDate : startDate,
    onceAt: isOneOffUnchanged ? medication.onceAt : onceAt,
    pauses: [
      ...medication.pauses,
      ...listExtensionPauses(medication, schedule, today),
    ],
  };
};

/** A skipped one-off that moves to another time takes a new slot, so that it is pending and rings. */
const renewSkippedOneOff = (
  oneOff: Medication,
  logs: readonly DoseLog[],
): Medication => {
  const loggedDoses = logs.filter(isDoseLogged);
  const isRescheduled =
    loggedDoses.length > 0 &&
    loggedDoses.every(
      ({ status, scheduledAt }) =>
        status === 'skipped' && scheduledAt !== oneOff.onceAt,
    );
  return isRescheduled
    ? { ...oneOff, slotIds: [createSlotId(loggedDoses.map(log => log.slotId))] }
    : oneOff;
};

/** Applies an edit from `today` on. A dose change planned for a later day is kept. */
export const reviseMedication = (
  stored: MedicationWithLogs,
  { name, route, dose, unit, schedule }: MedicationDetails,
  today: LocalDate,
): Medication => {
  const { frequency, intervalDays, weekdays } = schedule;
  const slots = assignSlotIds(schedule.slots, listPreviousSlots(stored, today));
  const medication = reviseRegimens(
    { ...reviseDates(stored.medication, schedule, today), name, route },
    today,
    { dose, unit, frequency, intervalDays, weekdays, ...slots },
  );
  return frequency === 'once'
    ? renewSkippedOneOff(medication, stored.logs)
    : listPlannedDoseChanges(stored.medication, today).reduce(
        changeDose,
        medication,
      );
};
