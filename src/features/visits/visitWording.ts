import type { TFunction } from 'i18next';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import type { PlacementError } from '../../domain/visits/placement';
import type { LocalDate } from '../../shared/dates/localDate';
import { formatCycleName } from '../cycles/cycleWording';
import { joinParts, type LanguageFormatter } from '../localisation/formatter';

/** "Cycle 6 · DAY 10" */
export const formatCycleAndDay = (
  t: TFunction,
  cycle: Cycle,
  date: LocalDate,
): string =>
  joinParts(
    formatCycleName(t, cycle),
    t('vocabulary.cycleDay', { day: getCycleDay(cycle, date) }),
  );

export const formatPlacementError = (
  { t, formatDate }: LanguageFormatter,
  error: PlacementError,
): string =>
  error.code === 'beforeCycle'
    ? t('visits.placement.error.beforeCycle', {
        cycle: formatCycleName(t, error.cycle),
        date: formatDate(error.cycle.startDate, 'dayMonthYear'),
      })
    : t(`visits.placement.error.${error.code}`);
