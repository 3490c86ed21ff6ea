import {
  HOUR_MS,
  shiftDate,
  toLocalTime,
  type LocalDate,
} from '../../shared/dates/localDate';
import { isDoseLogged, wasLoggedOn, type Dose } from './doses';

const NIGHT_START_TIME = '18:00';
const COUNTDOWN_GRACE_MS = HOUR_MS;

export const isBeforeNoon = (now: Date): boolean => toLocalTime(now) < '12:00';

export type CurrentDoses = { lastNight: Dose[]; today: Dose[] };

/** The doses that Home and Meds offer. A stopped medication's unlogged doses are left to the history. */
export const selectCurrentDoses = (
  doses: readonly Dose[],
  today: LocalDate,
  isMorning: boolean,
): CurrentDoses => {
  const offeredDoses = doses.filter(
    dose => dose.medication.active || isDoseLogged(dose),
  );
  return {
    today: offeredDoses.filter(({ date }) => date === today),
    lastNight: offeredDoses.filter(
      dose =>
        isMorning &&
        dose.date === shiftDate(today, -1) &&
        dose.time >= NIGHT_START_TIME &&
        // The row stays once logged, so that a second tap cannot land on another dose.
        (!isDoseLogged(dose) || wasLoggedOn(dose, today)),
    ),
  };
};

/** The unlogged doses that share the due time nearest to `now`, at most an hour in the past. */
export const selectNextDoses = (doses: readonly Dose[], now: Date): Dose[] => {
  const getOffsetMs = ({ scheduledAt }: Dose): number =>
    Date.parse(scheduledAt) - now.getTime();
  const candidates = doses
    .filter(dose => !isDoseLogged(dose))
    .filter(dose => getOffsetMs(dose) > -COUNTDOWN_GRACE_MS)
    .sort(
      (first, second) =>
        Math.abs(getOffsetMs(first)) - Math.abs(getOffsetMs(second)),
    );
  return candidates.filter(
    dose => getOffsetMs(dose) === getOffsetMs(candidates[0]!),
  );
};
