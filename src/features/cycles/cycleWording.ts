import type { TFunction } from 'i18next';
import type { CycleError } from '../../domain/cycles/cycleValidation';
import { EGG_STAGES, type EggSummary } from '../../domain/cycles/eggSummary';
import type { RankedCycle } from '../../domain/cycles/treatmentOrdinals';
import type { Cycle } from '../../domain/records/cycle';
import type { LocalDate } from '../../shared/dates/localDate';
import type { LanguageFormatter } from '../localisation/formatter';

export const formatCycleName = (t: TFunction, { number }: Cycle): string =>
  t('vocabulary.cycleName', { number });

export const formatCycleDates = (
  { t, formatDate, formatDateRange }: LanguageFormatter,
  { startDate, endDate }: Pick<Cycle, 'startDate' | 'endDate'>,
  today: LocalDate,
): string =>
  endDate === null
    ? t(startDate > today ? 'cycles.startsOn' : 'cycles.since', {
        date: formatDate(startDate, 'dayMonthYear'),
      })
    : formatDateRange({ from: startDate, to: endDate });

/** "3rd IUI". Null for type `other`, whose cycles are unrelated to each other. */
export const formatTreatmentOrdinal = (
  { t }: LanguageFormatter,
  { cycle: { treatmentType }, treatmentOrdinal }: RankedCycle,
): string | null =>
  treatmentType === 'other'
    ? null
    : t('cycles.attempt', {
        count: treatmentOrdinal,
        ordinal: true,
        treatment:
          treatmentType === 'timing'
            ? t('cycles.timedCycle')
            : t(`vocabulary.treatmentType.${treatmentType}`),
      });

/** "Eggs 11", "Mature 9" and so on, for the counts that were entered. */
export const formatEggCounts = (
  { t }: LanguageFormatter,
  eggs: EggSummary,
): string[] =>
  EGG_STAGES.filter(stage => eggs[stage] !== null).map(stage =>
    [t(`cycles.eggStage.${stage}`), eggs[stage]].join(' '),
  );

export const formatCycleError = (
  formatter: LanguageFormatter,
  error: CycleError,
): string => {
  const { t, formatDate, formatDateRange } = formatter;
  if ('visit' in error)
    return t('cycles.error.visitOutOfRange', {
      visitType: t(`vocabulary.visitType.${error.visit.visitType}`),
      date: formatDate(error.visit.date, 'dayMonthYear'),
    });
  if (!('cycle' in error)) return t(`cycles.error.${error.code}`);

  const { startDate, endDate } = error.cycle;
  const cycle = formatCycleName(t, error.cycle);
  const date = formatDate(startDate, 'dayMonthYear');
  if (error.code !== 'overlap')
    return t(`cycles.error.${error.code}`, { cycle, date });
  return endDate === null
    ? t('cycles.error.overlapWithOpen', { cycle, date })
    : t('cycles.error.overlap', {
        cycle,
        dates: formatDateRange({ from: startDate, to: endDate }),
      });
};
