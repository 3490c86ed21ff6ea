import {
  countDaysBetween,
  DAY_MS,
  getLaterDate,
  HOUR_MS,
  shiftDate,
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from '../../shared/dates/localDate';
import type { Dose } from '../doses/doses';
import { getRegimenOnDate } from '../doses/schedule';
import type { DoseLog, Medication } from '../records/medication';
import {
  getDailyReminderId,
  listDoseReminders,
  listPendingDoses,
  type DoseReminder,
} from './reminder';

/** Android's documented limit, which is lower than that of iOS. */
export const MAX_TRIGGER_COUNT = 50;
const MAX_HORIZON_DAYS = 366;

/** A daily trigger, and the one-shots that it replaces. */
export type RepeatCandidate = {
  reminder: DoseReminder;
  oneShots: DoseReminder[];
};

export type CourseCandidates = {
  /** Every future one-shot up to the planning horizon. */
  oneShots: DoseReminder[];
  repeats: RepeatCandidate[];
  /** Whether the course continues past the horizon. */
  isTruncated: boolean;
};

/** Far enough ahead for one time of day to fill every trigger. */
const getHorizonDate = (
  medication: Medication,
  today: LocalDate,
): LocalDate => {
  const { frequency, intervalDays, startDate } = medication;
  const daysPerDose = {
    daily: 1,
    once: 1,
    weekdays: 7,
    interval: intervalDays,
  }[frequency];
  return shiftDate(
    getLaterDate(startDate, today),
    Math.min(daysPerDose * MAX_TRIGGER_COUNT, MAX_HORIZON_DAYS),
  );
};

/** A repeating trigger may ring twice or not at all when a clock change repeats or skips its time. */
const isAtClockChange = ({ dueAt, dose }: DoseReminder): boolean =>
  toLocalTime(new Date(dueAt)) !== dose.time ||
  toLocalTime(new Date(dueAt + HOUR_MS)) === dose.time;

/** iOS ignores the start date of a repeat and rings at the next matching time. */
const isNextOccurrence = (
  { date, time, scheduledAt }: Dose,
  now: Date,
): boolean =>
  date === shiftDate(toLocalDate(now), time > toLocalTime(now) ? 0 : 1) &&
  Date.parse(scheduledAt) - now.getTime() <= DAY_MS;

/** Whether one daily trigger rings for exactly `oneShots`, with the same text, through `lastDate`. */
const canRepeat = (
  oneShots: readonly DoseReminder[],
  lastDate: LocalDate,
  now: Date,
): boolean => {
  const dose = oneShots[0]?.dose;
  return (
    dose?.medication.frequency === 'daily' &&
    getRegimenOnDate(dose.medication, dose.date) === dose.medication &&
    isNextOccurrence(dose, now) &&
    oneShots.length === countDaysBetween(dose.date, lastDate) + 1 &&
    !oneShots.some(isAtClockChange)
  );
};

/** The time of a repeat's last correct ring, or Infinity if its course has no end. */
export const getLastRingTime = ({ dose }: DoseReminder): number => {
  const { endDate } = dose.medication;
  return endDate === null ? Infinity : toInstant(endDate, dose.time).getTime();
};

export const listCourseCandidates = (
  medication: Medication,
  doseLogs: readonly DoseLog[],
  now: Date,
): CourseCandidates => {
  const today = toLocalDate(now);
  const { endDate } = medication;
  const horizonDate = getHorizonDate(medication, today);
  const isTruncated = endDate === null || endDate > horizonDate;
  // Last night's dose can have a snooze or follow-up after midnight.
  const range = { from: shiftDate(today, -1), to: horizonDate };
  const oneShots = listPendingDoses(
    { medications: [medication], doseLogs },
    range,
  )
    .flatMap(listDoseReminders)
    .filter(({ dueAt }) => dueAt > now.getTime());

  const repeats = medication.slotIds
    .map(slotId =>
      oneShots.filter(
        ({ kind, dose }) => kind === 'due' && dose.slotId === slotId,
      ),
    )
    .filter(slotOneShots =>
      canRepeat(slotOneShots, isTruncated ? horizonDate : endDate, now),
    )
    .map((slotOneShots): RepeatCandidate => {
      const { dose, dueAt } = slotOneShots[0]!;
      return {
        reminder: { id: getDailyReminderId(dose), kind: 'daily', dueAt, dose },
        oneShots: slotOneShots,
      };
    });

  return {
    oneShots,
    repeats,
    isTruncated: isTruncated && medication.onceAt === null,
  };
};
