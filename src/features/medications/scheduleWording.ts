import type { Schedule } from '../../domain/medications/createMedication';
import { getCurrentRegimen } from '../../domain/medications/regimens';
import type { Medication, Regimen } from '../../domain/records/medication';
import {
  shiftDate,
  toLocalTime,
  type LocalDate,
} from '../../shared/dates/localDate';
import { joinParts, type LanguageFormatter } from '../localisation/formatter';
import { SCHEDULE_ERROR_CODES } from './scheduleSchema';

const REFERENCE_SUNDAY = '2023-01-01';
/** Clinics say "tonight at 00:30", which falls on tomorrow's date. */
const NIGHT_END_TIME = '05:00';

/** Weekday indexes in display order, from Monday. */
export const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

export const formatWeekday = (
  { formatDate }: LanguageFormatter,
  weekdayIndex: number,
): string => formatDate(shiftDate(REFERENCE_SUNDAY, weekdayIndex), 'weekday');

/** "Every 2 days at 08:00, 20:00" */
const formatRecurrence = (
  formatter: LanguageFormatter,
  regimen: Pick<Regimen, 'frequency' | 'intervalDays' | 'weekdays' | 'times'>,
): string => {
  const { t } = formatter;
  const separator = t('medications.listSeparator');
  const frequency =
    regimen.frequency === 'interval' && regimen.intervalDays === 1
      ? 'daily'
      : regimen.frequency;
  return t(`medications.recurrence.${frequency}`, {
    interval: regimen.intervalDays,
    weekdays: WEEKDAY_ORDER.filter(index => regimen.weekdays.includes(index))
      .map(index => formatWeekday(formatter, index))
      .join(separator),
    times: regimen.times.join(separator),
  });
};

/** "150 IU · Every day at 21:00" */
export const formatCurrentRegimen = (
  formatter: LanguageFormatter,
  medication: Medication,
  today: LocalDate,
): string => {
  const regimen = getCurrentRegimen(medication, today);
  const times =
    medication.onceAt === null
      ? regimen.times
      : [toLocalTime(new Date(medication.onceAt))];
  return joinParts(
    formatter.formatDose(regimen.dose, regimen.unit),
    formatRecurrence(formatter, { ...regimen, times }),
  );
};

/** The whole schedule as a sentence. */
export const formatSchedule = (
  formatter: LanguageFormatter,
  schedule: Schedule,
): string => {
  const { t, formatDate } = formatter;
  const times = schedule.slots.map(({ time }) => time);
  const recurrence = formatRecurrence(formatter, { ...schedule, times });
  const start = formatDate(schedule.startDate, 'weekdayDayMonth');
  if (schedule.frequency === 'once') {
    const time = times[0]!;
    const previousDate = formatDate(
      shiftDate(schedule.startDate, -1),
      'weekdayDayMonth',
    );
    return time < NIGHT_END_TIME
      ? t('medications.summary.onceAfterMidnight', {
          date: start,
          time,
          previousDate,
        })
      : t('medications.summary.once', { date: start, time });
  }
  if (schedule.endDate === null)
    return t('medications.summary.openEnded', { recurrence, start });
  const end = formatDate(schedule.endDate, 'weekdayDayMonth');
  return t('medications.summary.bounded', { recurrence, start, end });
};

/** Translates a schedule's own code. A shared validation code is returned unchanged, for FieldError. */
export const formatScheduleError = (
  { t }: LanguageFormatter,
  error: string | undefined,
): string | undefined => {
  const code = SCHEDULE_ERROR_CODES.find(knownCode => knownCode === error);
  return code ? t(`medications.errors.${code}`) : error;
};
