import { ascending } from 'd3-array';
import {
  isDateInRange,
  shiftDate,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../../shared/dates/localDate';
import { getRegimenOnDate, listScheduledDoses } from '../doses/schedule';
import type { Medication } from '../records/medication';
import { getCourseDates } from './course';

type EventDetails =
  | { type: 'started' | 'stopped' | 'ended' | 'resumed' | 'doseChanged' }
  | { type: 'oneOff'; time: LocalTime };

/** `dose` and `unit` are those in effect on `date`. */
export type MedicationEvent = EventDetails & {
  medicationId: string;
  name: string;
  date: LocalDate;
  dose: number;
  unit: string;
};

const createEvent = (
  medication: Medication,
  date: LocalDate,
  details: EventDetails,
): MedicationEvent => {
  const { id: medicationId, name } = medication;
  const { dose, unit } = getRegimenOnDate(medication, date);
  return { ...details, medicationId, name, date, dose, unit };
};

const isDateInCourse = (medication: Medication, date: LocalDate): boolean => {
  const { firstDate, lastDate } = getCourseDates(medication);
  return firstDate <= date && (lastDate === null || date <= lastDate);
};

/** Every change of dose within the course, past or planned, oldest first. */
export const listDoseChanges = (medication: Medication): MedicationEvent[] =>
  medication.pastRegimens.flatMap(({ untilDate, dose, unit }) => {
    const event = createEvent(medication, shiftDate(untilDate, 1), {
      type: 'doseChanged',
    });
    const isChanged = event.dose !== dose || event.unit !== unit;
    return isChanged && isDateInCourse(medication, event.date) ? [event] : [];
  });

/** A stop that was reversed on the same day is omitted. */
const listPauseEvents = (medication: Medication): MedicationEvent[] =>
  medication.pauses.flatMap(({ stoppedAt, resumedAt }) => {
    const stopDate = stoppedAt.slice(0, 10);
    const resumeDate = resumedAt.slice(0, 10);
    return stopDate === resumeDate
      ? []
      : [
          createEvent(medication, stopDate, { type: 'stopped' }),
          createEvent(medication, resumeDate, { type: 'resumed' }),
        ];
  });

const listFinalEvents = (medication: Medication): MedicationEvent[] => {
  const { lastDate } = getCourseDates(medication);
  if (lastDate === null) return [];
  const type = medication.stoppedAt?.startsWith(lastDate) ? 'stopped' : 'ended';
  return [createEvent(medication, lastDate, { type })];
};

/** The events within `range` in date order, including planned ones. */
export const listMedicationEvents = (
  medication: Medication,
  range: DateRange,
): MedicationEvent[] => {
  if (medication.onceAt !== null)
    return listScheduledDoses(medication, range).map(({ date, time }) =>
      createEvent(medication, date, { type: 'oneOff', time }),
    );
  return [
    createEvent(medication, medication.startDate, { type: 'started' }),
    ...listPauseEvents(medication),
    ...listDoseChanges(medication),
    ...listFinalEvents(medication),
  ]
    .filter(({ date }) => isDateInCourse(medication, date))
    .filter(({ date }) => isDateInRange(range, date))
    .sort((first, second) => ascending(first.date, second.date));
};
