import type { STANDARD_SYMPTOMS } from '../../src/domain/condition/symptoms';
import {
  listDates,
  shiftDate,
  toLocalDate,
} from '../../src/shared/dates/localDate';
import type { CycleContext } from './context';

const SYMPTOMS: (typeof STANDARD_SYMPTOMS)[number][] = [
  'bloating',
  'tired',
  'headache',
  'cramps',
  'poorSleep',
];
const FOLLICULAR_DAY_COUNT = 14;

/** Logs most days of the cycle, and leaves today for the user. */
export const addConditionLogs = ({
  records,
  random,
  text,
  now,
  cycle,
}: CycleContext): void => {
  const dates = listDates({
    from: cycle.startDate,
    to: cycle.endDate ?? shiftDate(toLocalDate(now), -1),
  });
  dates.forEach((date, index) => {
    if (random.getBoolean(0.2)) return;
    const meanCentidegrees = index < FOLLICULAR_DAY_COUNT ? 3635 : 3678;
    const hasSymptom = random.getBoolean(0.3);
    records.conditionLogs.push({
      date,
      mood: hasSymptom ? random.getInteger(1, 3) : random.getInteger(3, 5),
      symptoms: hasSymptom ? [random.pickItem(SYMPTOMS)] : [],
      temperature: (meanCentidegrees + random.getInteger(-10, 10)) / 100,
      note: random.getBoolean(0.1) ? random.pickItem(text.conditionNotes) : '',
    });
  });
};
