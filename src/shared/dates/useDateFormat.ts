import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../language';
import {
  formatLocalDate,
  formatLocalDateRange,
  type DateStyle,
} from './formatLocalDate';
import type { DateRange, LocalDate } from './localDate';

export type DateFormat = {
  language: Language;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
};

export const createDateFormat = (language: Language): DateFormat => ({
  language,
  formatDate: (date, style) => formatLocalDate(date, style, language),
  formatDateRange: range => formatLocalDateRange(range, language),
});

export const useDateFormat = (): DateFormat => {
  const language = useTranslation().i18n.language as Language;
  return useMemo(() => createDateFormat(language), [language]);
};
