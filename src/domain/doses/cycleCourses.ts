import { groups } from 'd3-array';
import {
  getLaterDate,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import { getCycleDay } from '../cycles/cycleDay';
import { sumTakenDoses, type TakenTotal } from '../medications/takenTotals';
import type { Cycle } from '../records/cycle';
import type { Medication } from '../records/medication';
import type { Dose } from './doses';

/** Consecutive cycle days that each have a dose. A day is taken if any of its doses is. */
export type DaySpan = { firstDay: number; lastDay: number; isTaken: boolean };

export type CycleCourse = {
  medication: Medication;
  spans: DaySpan[];
  /** The successive amounts, such as 150 IU and then 225 IU. */
  amounts: Pick<Dose, 'dose' | 'unit'>[];
  totals: TakenTotal[];
};

const LOOKAHEAD_DAYS = 7;

/** An open cycle is shown a week ahead, so that planned doses appear. */
export const getCycleDoseRange = (
  { startDate, endDate }: Cycle,
  today: LocalDate,
): DateRange => ({
  from: startDate,
  to: endDate ?? shiftDate(getLaterDate(startDate, today), LOOKAHEAD_DAYS),
});

const listDaySpans = (cycle: Cycle, doses: readonly Dose[]): DaySpan[] => {
  const takenDates = new Set(
    doses.filter(({ status }) => status === 'taken').map(({ date }) => date),
  );
  const spans: DaySpan[] = [];
  for (const date of new Set(doses.map(dose => dose.date))) {
    const day = getCycleDay(cycle, date);
    const isTaken = takenDates.has(date);
    const span = spans.at(-1);
    if (span?.lastDay === day - 1 && span.isTaken === isTaken)
      span.lastDay = day;
    else spans.push({ firstDay: day, lastDay: day, isTaken });
  }
  return spans;
};

/** Groups `doses`, which are in time order, by medication. */
export const listCycleCourses = (
  cycle: Cycle,
  doses: readonly Dose[],
): CycleCourse[] =>
  groups(doses, dose => dose.medication).map(([medication, courseDoses]) => ({
    medication,
    spans: listDaySpans(cycle, courseDoses),
    amounts: courseDoses
      .map(({ dose, unit }) => ({ dose, unit }))
      .filter(({ dose, unit }, index) => {
        const previous = courseDoses[index - 1];
        return dose !== previous?.dose || unit !== previous.unit;
      }),
    totals: sumTakenDoses([medication], courseDoses),
  }));
