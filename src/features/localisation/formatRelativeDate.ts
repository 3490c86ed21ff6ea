import { shiftDate, type LocalDate } from '../../shared/dates/localDate';
import type { LanguageFormatter } from './formatter';

/** "Today", "Yesterday", "Tomorrow", or the date, with its year if that differs. */
export const formatRelativeDate = (
  { t, formatDate }: LanguageFormatter,
  date: LocalDate,
  today: LocalDate,
): string => {
  if (date === today) return t('common.day.today');
  if (date === shiftDate(today, -1)) return t('common.day.yesterday');
  if (date === shiftDate(today, 1)) return t('common.day.tomorrow');
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'weekdayDayMonth' : 'full');
};
