import {
  countDaysBetween,
  toLocalDate,
  toLocalDateTime,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import type { Medication } from '../records/medication';

/** lastDate is null while the course has no end. It precedes firstDate if the course was stopped before it began. */
export type CourseDates = { firstDate: LocalDate; lastDate: LocalDate | null };

/** The first day, and the earlier of the end date and the day of the stop. */
export const getCourseDates = (medication: Medication): CourseDates => {
  const { onceAt, stoppedAt } = medication;
  const oneOffDate = onceAt === null ? null : toLocalDate(new Date(onceAt));
  const endDate = oneOffDate ?? medication.endDate;
  const stopDate = stoppedAt?.slice(0, 10) ?? null;
  const isStoppedEarly =
    stopDate !== null && (endDate === null || stopDate < endDate);
  return {
    firstDate: oneOffDate ?? medication.startDate,
    lastDate: isStoppedEarly ? stopDate : endDate,
  };
};

export const isCourseInRange = (
  medication: Medication,
  range: DateRange,
): boolean => {
  const { firstDate, lastDate } = getCourseDates(medication);
  return (
    firstDate <= range.to &&
    (lastDate === null || (lastDate >= range.from && lastDate >= firstDate))
  );
};

/** Active and not past its end. A course that has yet to start counts as running. */
export const isMedicationRunning = (
  medication: Medication,
  today: LocalDate,
): boolean => {
  const { lastDate } = getCourseDates(medication);
  return medication.active && (lastDate === null || lastDate >= today);
};

/** dayNumber is 1 on the first day, and below 1 before it. */
export type CourseProgress = { dayNumber: number; dayCount: number | null };

export const getCourseProgress = (
  medication: Medication,
  today: LocalDate,
): CourseProgress => {
  const { firstDate, lastDate } = getCourseDates(medication);
  return {
    dayNumber: countDaysBetween(firstDate, today) + 1,
    dayCount:
      lastDate === null ? null : countDaysBetween(firstDate, lastDate) + 1,
  };
};

/** Unschedules the doses after `now`. A medication that is already stopped keeps its stop time. */
export const stopMedication = (
  medication: Medication,
  now: Date,
): Medication =>
  medication.active
    ? { ...medication, active: false, stoppedAt: toLocalDateTime(now) }
    : medication;

/** Schedules doses from `now` on. Those since the stop stay unscheduled. */
export const resumeMedication = (
  medication: Medication,
  now: Date,
): Medication => {
  const { stoppedAt, pauses, onceAt } = medication;
  const resumedAt = toLocalDateTime(now);
  // Pauses are in wall-clock time, so a time zone change could move an upcoming one-off into this one.
  const isUpcomingOneOff = onceAt !== null && new Date(onceAt) >= now;
  return {
    ...medication,
    active: true,
    stoppedAt: null,
    pauses:
      stoppedAt !== null && stoppedAt < resumedAt && !isUpcomingOneOff
        ? [...pauses, { stoppedAt, resumedAt }]
        : pauses,
  };
};
