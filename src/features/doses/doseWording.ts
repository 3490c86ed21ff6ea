import type { Dose } from '../../domain/doses/doses';
import {
  MINUTE_MS,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from '../../shared/dates/localDate';
import { formatRelativeDate } from '../localisation/formatRelativeDate';
import type { LanguageFormatter } from '../localisation/formatter';

const MINUTES_PER_DAY = 24 * 60;

/** "21:00" today, and otherwise "Tomorrow 21:00". */
export const formatDueTime = (
  formatter: LanguageFormatter,
  { date, time }: Dose,
  today: LocalDate,
): string =>
  date === today
    ? time
    : `${formatRelativeDate(formatter, date, today)} ${time}`;

/** "Gonal-f 225 IU" */
export const formatDoseTitle = (
  { formatMedication }: LanguageFormatter,
  { medication, dose, unit }: Dose,
): string => formatMedication({ name: medication.name, dose, unit });

/** The time, below the date if the dose was taken on another day than `dueDate`. */
export const formatTakenTime = (
  { formatDate }: LanguageFormatter,
  takenAt: string,
  dueDate: LocalDate,
): string => {
  const date = toLocalDate(new Date(takenAt));
  const time = toLocalTime(new Date(takenAt));
  return date === dueDate ? time : `${formatDate(date, 'dayMonth')}\n${time}`;
};

/** "in 2 h 10 min", "Now" or "5 min ago". Minutes are omitted beyond a day. */
export const formatCountdown = (
  { t }: LanguageFormatter,
  scheduledAt: string,
  now: Date,
): string => {
  const offset = Math.ceil(
    (Date.parse(scheduledAt) - now.getTime()) / MINUTE_MS,
  );
  if (offset === 0) return t('doses.countdown.now');
  const totalMinutes = Math.abs(offset);
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / 60);
  const minutes = days > 0 ? 0 : totalMinutes % 60;
  const duration = [
    days > 0 && t('doses.countdown.days', { count: days }),
    hours > 0 && t('doses.countdown.hours', { hours }),
    minutes > 0 && t('doses.countdown.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(t('doses.countdown.separator'));
  return offset > 0
    ? t('doses.countdown.future', { duration })
    : t('doses.countdown.past', { duration });
};
