import type { TFunction } from 'i18next';
import type { FollicleGroup, Reading } from '../../domain/results/reading';
import { formatNumber } from '../../shared/numbers/formatNumber';

const formatFollicleGroup = ({ size, count }: FollicleGroup): string =>
  count > 1 ? `${formatNumber(size)}×${count}` : formatNumber(size);

/** "E2", "Right" or "Lining" */
export const formatReadingName = (t: TFunction, reading: Reading): string => {
  if (reading.kind === 'hormone') return reading.hormone;
  return reading.kind === 'follicles'
    ? t(`results.side.${reading.side}`)
    : t('results.lining');
};

/** "1,480", "<0.1" or "18×2, 16" */
export const formatReadingNumbers = (reading: Reading): string => {
  if (reading.kind === 'follicles')
    return reading.groups.map(formatFollicleGroup).join(', ');
  const comparator = reading.kind === 'hormone' ? reading.comparator : null;
  return `${comparator ?? ''}${formatNumber(reading.value)}`;
};

export const getReadingUnit = (reading: Reading): string | null =>
  reading.kind === 'hormone' ? reading.unit : 'mm';

/** "1,480 pg/mL" or "7.8 mm" */
export const formatReadingValue = (reading: Reading): string =>
  [formatReadingNumbers(reading), getReadingUnit(reading)]
    .filter(Boolean)
    .join(' ');

/** "E2 1,480" or "Lining 7.8 mm" */
export const formatReading = (t: TFunction, reading: Reading): string =>
  `${formatReadingName(t, reading)} ${formatReadingValue(reading)}`;
