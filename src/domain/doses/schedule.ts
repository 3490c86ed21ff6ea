import {
  countDaysBetween,
  getLaterDate,
  getWeekdayIndex,
  isDateInRange,
  listDates,
  shiftDate,
  toInstant,
  toLocalDate,
  toLocalTime,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../../shared/dates/localDate';
import type { Medication, Regimen } from '../records/medication';

export type DoseKey = { medicationId: string; date: LocalDate; slotId: string };

export type ScheduledDose = DoseKey & {
  id: string;
  time: LocalTime;
  scheduledAt: string;
  dose: number;
  unit: string;
};

export const createDoseId = ({ medicationId, date, slotId }: DoseKey): string =>
  `${medicationId}/${date}/${slotId}`;

/** The inverse of createDoseId; null when `doseId` is malformed. */
export const parseDoseId = (doseId: string): DoseKey | null => {
  const [, medicationId, date, slotId] =
    /^(.+)\/(\d{4}-\d{2}-\d{2})\/(.+)$/.exec(doseId) ?? [];
  return medicationId && date && slotId ? { medicationId, date, slotId } : null;
};

export const getRegimenOnDate = (
  medication: Medication,
  date: LocalDate,
): Regimen =>
  medication.pastRegimens.find(regimen => date <= regimen.untilDate) ??
  medication;

const isDoseDate = (
  medication: Medication,
  regimen: Regimen,
  date: LocalDate,
): boolean => {
  switch (regimen.frequency) {
    case 'daily':
      return true;
    case 'interval':
      return (
        countDaysBetween(medication.startDate, date) % regimen.intervalDays ===
        0
      );
    case 'weekdays':
      return regimen.weekdays.includes(getWeekdayIndex(date));
    case 'once':
      return date === medication.startDate;
  }
};

const isSuspended = (
  medication: Medication,
  { date, time }: ScheduledDose,
): boolean => {
  const dateTime = `${date}T${time}`;
  return (
    (medication.stoppedAt !== null && dateTime > medication.stoppedAt) ||
    medication.pauses.some(
      pause => dateTime > pause.stoppedAt && dateTime < pause.resumedAt,
    )
  );
};

const listRecurringDoses = (
  medication: Medication,
  date: LocalDate,
): ScheduledDose[] => {
  const regimen = getRegimenOnDate(medication, date);
  if (!isDoseDate(medication, regimen, date)) return [];
  const earliestTime =
    date === medication.startDate ? medication.startTime : null;
  return regimen.times
    .map((time, index) => {
      const key = {
        medicationId: medication.id,
        date,
        slotId: regimen.slotIds[index]!,
      };
      return {
        ...key,
        id: createDoseId(key),
        time,
        scheduledAt: toInstant(date, time).toISOString(),
        dose: regimen.dose,
        unit: regimen.unit,
      };
    })
    .filter(({ time }) => earliestTime === null || time >= earliestTime);
};

/** The id uses startDate, so it is stable when a time zone change moves the local date. */
const getOneOffDose = (
  medication: Medication,
  onceAt: string,
): ScheduledDose => {
  const key = {
    medicationId: medication.id,
    date: medication.startDate,
    slotId: medication.slotIds[0]!,
  };
  const instant = new Date(onceAt);
  return {
    ...key,
    id: createDoseId(key),
    date: toLocalDate(instant),
    time: toLocalTime(instant),
    scheduledAt: onceAt,
    dose: medication.dose,
    unit: medication.unit,
  };
};

/** The doses due within `range`, by the regimen in effect on each day. */
export const listScheduledDoses = (
  medication: Medication,
  range: DateRange,
): ScheduledDose[] => {
  const { startDate, endDate, onceAt } = medication;
  const doses =
    onceAt === null
      ? listDates({
          from: getLaterDate(startDate, range.from),
          to: endDate !== null && endDate < range.to ? endDate : range.to,
        }).flatMap(date => listRecurringDoses(medication, date))
      : [getOneOffDose(medication, onceAt)].filter(({ date }) =>
          isDateInRange(range, date),
        );
  return doses.filter(dose => !isSuspended(medication, dose));
};

/** Null when the medication's schedule does not include `doseId`. */
export const findScheduledDose = (
  medication: Medication,
  doseId: string,
): ScheduledDose | null => {
  const date =
    medication.onceAt === null
      ? parseDoseId(doseId)?.date
      : toLocalDate(new Date(medication.onceAt));
  if (date === undefined) return null;
  const doses = listScheduledDoses(medication, { from: date, to: date });
  return doses.find(({ id }) => id === doseId) ?? null;
};

/** The most that a time zone change can move a one-off from its stored date. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

/** The stored dates of the rows that can affect the doses within `range`. */
export const widenForTimeZones = ({ from, to }: DateRange): DateRange => ({
  from: shiftDate(from, -MAX_TIME_ZONE_SHIFT_DAYS),
  to: shiftDate(to, MAX_TIME_ZONE_SHIFT_DAYS),
});
