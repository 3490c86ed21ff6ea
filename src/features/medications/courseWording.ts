import { listUpcomingDoses } from '../../domain/doses/upcomingDoses';
import {
  getCourseDates,
  getCourseProgress,
} from '../../domain/medications/course';
import { listDoseChanges } from '../../domain/medications/medicationEvents';
import type { Medication } from '../../domain/records/medication';
import { toInstant, type LocalDate } from '../../shared/dates/localDate';
import { joinParts, type LanguageFormatter } from '../localisation/formatter';

/** "Day 4 of 10 · until 26 Apr", or "Next on Wed, 14 Apr" on a day between doses. */
export const formatCourseProgress = (
  { t, formatDate }: LanguageFormatter,
  medication: Medication,
  today: LocalDate,
): string => {
  const { firstDate, lastDate } = getCourseDates(medication);
  const { dayNumber, dayCount } = getCourseProgress(medication, today);
  const startText = formatDate(firstDate, 'weekdayDayMonth');
  if (medication.frequency === 'once') return startText;
  if (dayNumber < 1)
    return t('medications.progress.starts', { date: startText });
  const [nextDose] = listUpcomingDoses(medication, [], toInstant(today), 1);
  if (nextDose && nextDose.date > today)
    return t('medications.progress.next', {
      date: formatDate(nextDose.date, 'weekdayDayMonth'),
    });
  if (lastDate === null)
    return t('medications.progress.openEnded', { dayNumber });
  return joinParts(
    t('medications.progress.bounded', { dayNumber, dayCount }),
    t('medications.progress.until', { date: formatDate(lastDate, 'dayMonth') }),
  );
};

/** "225 IU from Thu, 22 Apr", for each change after `today`. */
export const formatPlannedChanges = (
  { t, formatDate, formatDose }: LanguageFormatter,
  medication: Medication,
  today: LocalDate,
): string[] =>
  listDoseChanges(medication)
    .filter(({ date }) => date > today)
    .map(({ date, dose, unit }) =>
      t('medications.doseFrom', {
        dose: formatDose(dose, unit),
        date: formatDate(date, 'weekdayDayMonth'),
      }),
    );

export const formatPastCourseDates = (
  { t, formatDateRange }: LanguageFormatter,
  medication: Medication,
): string => {
  const { firstDate, lastDate } = getCourseDates(medication);
  return lastDate === null || lastDate < firstDate
    ? t('medications.past.notStarted')
    : formatDateRange({ from: firstDate, to: lastDate });
};
