import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import type { Language } from '../language';
import { toInstant, type DateRange, type LocalDate } from './localDate';

const LOCALES = { en: enGB, ja };

const PATTERNS = {
  day: { en: 'd', ja: 'd日' },
  dayMonth: { en: 'd MMM', ja: 'M月d日' },
  dayMonthYear: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  weekday: { en: 'EEE', ja: 'EEE' },
  weekdayDayMonth: { en: 'EEE, d MMM', ja: 'M月d日(EEE)' },
  full: { en: 'EEE, d MMM yyyy', ja: 'yyyy年M月d日(EEE)' },
  monthNarrow: { en: 'MMMMM', ja: 'M' },
  month: { en: 'MMMM', ja: 'M月' },
  monthYear: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  year: { en: 'yyyy', ja: 'yyyy年' },
};

export type DateStyle = keyof typeof PATTERNS;

export const formatLocalDate = (
  date: LocalDate,
  style: DateStyle,
  language: Language,
): string =>
  format(toInstant(date, '12:00'), PATTERNS[style][language], {
    locale: LOCALES[language],
  });

const selectAbbreviatedStyle = ({ from, to }: DateRange): DateStyle => {
  if (from.slice(0, 7) === to.slice(0, 7)) return 'day';
  return from.slice(0, 4) === to.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
};

/** A shared year or month is written once: last in English, first in Japanese. */
export const formatLocalDateRange = (
  range: DateRange,
  language: Language,
): string => {
  if (range.from === range.to)
    return formatLocalDate(range.from, 'dayMonthYear', language);
  const abbreviatedStyle = selectAbbreviatedStyle(range);
  return language === 'ja'
    ? `${formatLocalDate(range.from, 'dayMonthYear', language)}〜${formatLocalDate(range.to, abbreviatedStyle, language)}`
    : `${formatLocalDate(range.from, abbreviatedStyle, language)} – ${formatLocalDate(range.to, 'dayMonthYear', language)}`;
};
