import {
  getLaterDate,
  shiftDate,
  toLocalDate,
} from '../../shared/dates/localDate';
import { getCourseDates } from '../medications/course';
import type { DoseLog, Medication } from '../records/medication';
import { isDoseLogged, listDoses, type Dose } from './doses';

const WINDOW_DAYS = 7;
/** Holds three doses at the longest interval. */
const SEARCH_LIMIT_DAYS = 371;

/** The first `limit` unlogged doses of `medication` that are due at or after `now`. */
export const listUpcomingDoses = (
  medication: Medication,
  logs: readonly DoseLog[],
  now: Date,
  limit: number,
): Dose[] => {
  const today = toLocalDate(now);
  const { firstDate, lastDate } = getCourseDates(medication);
  const doses: Dose[] = [];
  for (let offset = 0; offset < SEARCH_LIMIT_DAYS; offset += WINDOW_DAYS) {
    const from = shiftDate(getLaterDate(firstDate, today), offset);
    if (doses.length >= limit || (lastDate !== null && from > lastDate)) break;
    const range = { from, to: shiftDate(from, WINDOW_DAYS - 1) };
    doses.push(
      ...listDoses([medication], logs, range).filter(
        dose => !isDoseLogged(dose) && new Date(dose.scheduledAt) >= now,
      ),
    );
  }
  return doses.slice(0, limit);
};
