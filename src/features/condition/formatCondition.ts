import type { TFunction } from 'i18next';
import type { CalendarDay } from '../../domain/condition/calendarDays';
import { STANDARD_SYMPTOMS } from '../../domain/condition/symptoms';
import { formatNumber } from '../../shared/numbers/formatNumber';
import { joinParts, type LanguageFormatter } from '../localisation/formatter';

const MOOD_NAMES = ['veryLow', 'low', 'okay', 'good', 'veryGood'] as const;

export const formatMood = (t: TFunction, mood: number): string =>
  t(`condition.moods.${MOOD_NAMES[mood - 1] ?? 'okay'}`);

export const formatSymptom = (t: TFunction, symptom: string): string => {
  const standardSymptom = STANDARD_SYMPTOMS.find(key => key === symptom);
  return standardSymptom
    ? t(`condition.symptomNames.${standardSymptom}`)
    : symptom;
};

export const formatSymptoms = (
  t: TFunction,
  symptoms: readonly string[],
): string => joinParts(...symptoms.map(symptom => formatSymptom(t, symptom)));

/** "37.0 °C" or "36.55 °C" */
export const formatTemperature = (temperature: number): string =>
  `${Number.isInteger(temperature) ? temperature.toFixed(1) : formatNumber(temperature)} °C`;

/** Everything that a calendar cell shows by color or symbol, for screen readers. */
export const describeCalendarDay = (
  { t, formatDate }: LanguageFormatter,
  { date, cycleDay, log, visits }: CalendarDay,
): string =>
  joinParts(
    formatDate(date, 'weekdayDayMonth'),
    cycleDay !== null && t('vocabulary.cycleDay', { day: cycleDay }),
    log && log.mood !== null && formatMood(t, log.mood),
    log && formatSymptoms(t, log.symptoms),
    ...visits.map(({ visitType }) =>
      t('condition.visitOfType', {
        type: t(`vocabulary.visitType.${visitType}`),
      }),
    ),
  );
