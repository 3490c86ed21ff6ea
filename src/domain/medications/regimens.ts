import {
  getLaterDate,
  shiftDate,
  type LocalDate,
} from '../../shared/dates/localDate';
import { getRegimenOnDate } from '../doses/schedule';
import type { Medication, Regimen } from '../records/medication';
import { getCourseDates } from './course';

const pickRegimen = (source: Regimen): Regimen => ({
  dose: source.dose,
  unit: source.unit,
  frequency: source.frequency,
  intervalDays: source.intervalDays,
  weekdays: source.weekdays,
  times: source.times,
  slotIds: source.slotIds,
});

const areRegimensEqual = (first: Regimen, second: Regimen): boolean =>
  JSON.stringify(pickRegimen(first)) === JSON.stringify(pickRegimen(second));

/** Today's regimen, or the first one of a course that has yet to start. */
export const getCurrentRegimen = (
  medication: Medication,
  today: LocalDate,
): Regimen =>
  getRegimenOnDate(medication, getLaterDate(medication.startDate, today));

/** Applies `changes` to each regimen in effect on or after `fromDate`. Earlier days keep theirs. */
export const reviseRegimens = (
  medication: Medication,
  fromDate: LocalDate,
  changes: Partial<Regimen>,
): Medication => {
  const latest = { ...medication, ...changes };
  if (medication.onceAt !== null) return { ...latest, pastRegimens: [] };

  const lastUnchangedDate = shiftDate(fromDate, -1);
  const regimens = [
    ...medication.pastRegimens.filter(
      ({ untilDate }) => untilDate < lastUnchangedDate,
    ),
    {
      ...pickRegimen(getRegimenOnDate(medication, lastUnchangedDate)),
      untilDate: lastUnchangedDate,
    },
    ...medication.pastRegimens
      .filter(({ untilDate }) => untilDate >= fromDate)
      .map(regimen => ({ ...regimen, ...changes })),
  ];
  return {
    ...latest,
    pastRegimens: regimens.filter(
      (regimen, index) =>
        regimen.untilDate >= medication.startDate &&
        !areRegimensEqual(regimen, regimens[index + 1] ?? latest),
    ),
  };
};

export type DoseChange = { dose: number; fromDate: LocalDate };
export type DoseChangeError = 'changeInPast' | 'changeAfterEnd';

export const findDoseChangeError = (
  medication: Medication,
  fromDate: LocalDate,
  today: LocalDate,
): DoseChangeError | null => {
  if (fromDate < today) return 'changeInPast';
  const { lastDate } = getCourseDates(medication);
  return lastDate !== null && fromDate > lastDate ? 'changeAfterEnd' : null;
};

/** Sets the dose for every day from `fromDate` on, replacing any change planned for those days. */
export const changeDose = (
  medication: Medication,
  { dose, fromDate }: DoseChange,
): Medication => reviseRegimens(medication, fromDate, { dose });

/** The dose changes that take effect after `today`, earliest first. */
export const listPlannedDoseChanges = (
  medication: Medication,
  today: LocalDate,
): DoseChange[] =>
  medication.pastRegimens
    .map(({ untilDate }) => shiftDate(untilDate, 1))
    .filter(fromDate => fromDate > today)
    .map(fromDate => ({
      fromDate,
      dose: getRegimenOnDate(medication, fromDate).dose,
    }));
