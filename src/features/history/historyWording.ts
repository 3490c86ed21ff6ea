import type { StoredEmbryo } from '../../domain/embryos/embryoStorage';
import type { TreatmentCount } from '../../domain/history/cycleSummary';
import type { LocalDate } from '../../shared/dates/localDate';
import { joinParagraphs } from '../../shared/text/joinParagraphs';
import { formatCycleDates, formatEggCounts } from '../cycles/cycleWording';
import { joinParts, type Formatter } from '../localisation/formatter';
import { formatReadingValue } from '../results/formatReading';
import {
  HISTORY_TOTALS,
  type CycleSummary,
  type TreatmentHistory,
} from './treatmentHistory';

export const COMPARISON_MEASURES = [
  'outcome',
  'peakE2',
  'lining',
  'eggs',
  'transferred',
  'medications',
  'cost',
] as const;

export type ComparisonMeasure = (typeof COMPARISON_MEASURES)[number];

/** Test results, which are shared only when the user switches details on. */
const RESULT_MEASURES: readonly ComparisonMeasure[] = ['peakE2', 'lining'];

/** The values of each measure, with their units. A measure with nothing recorded has none. */
export const formatMeasures = (
  formatter: Formatter,
  summary: CycleSummary,
): Record<ComparisonMeasure, string[]> => {
  const { t, formatEmbryo, formatMedication, formatMoney } = formatter;
  return {
    outcome: [t(`vocabulary.outcome.${summary.cycle.outcome}`)],
    // Transfers have a measure of their own, which adds their grades.
    eggs: formatEggCounts(formatter, { ...summary.eggs, transferred: null }),
    transferred: summary.transferredEmbryos.map(formatEmbryo),
    peakE2: summary.peakE2Readings.map(formatReadingValue),
    lining: summary.latestLining
      ? [formatReadingValue(summary.latestLining)]
      : [],
    medications: summary.takenTotals.map(({ name, total, unit }) =>
      formatMedication({ name, dose: total, unit }),
    ),
    cost: summary.totalCost > 0 ? [formatMoney(summary.totalCost)] : [],
  };
};

/** "IUI × 3" */
export const formatTreatmentCount = (
  { t }: Formatter,
  { treatmentType, count }: TreatmentCount,
): string =>
  t('history.treatmentCount', {
    treatment: t(`vocabulary.treatmentType.${treatmentType}`),
    count,
  });

export const formatStoredEmbryo = (
  { formatEmbryo }: Formatter,
  { entry, remainingCount }: StoredEmbryo,
): string => formatEmbryo({ ...entry, count: remainingCount });

export const hasHistoryDetails = ({ summaries }: TreatmentHistory): boolean =>
  summaries.some(
    ({ peakE2Readings, latestLining }) =>
      peakE2Readings.length > 0 || latestLining !== null,
  );

/** The totals come first and the oldest cycle last, because a long text is cut at its end. */
export const buildHistoryShareText = (
  formatter: Formatter,
  { summaries, treatmentCounts, totals, storedEmbryos }: TreatmentHistory,
  { today, includeDetails }: { today: LocalDate; includeDetails: boolean },
): string => {
  const { t, formatCycleTitle } = formatter;
  const sharedMeasures = COMPARISON_MEASURES.filter(
    measure => includeDetails || !RESULT_MEASURES.includes(measure),
  );
  const formatLine = (label: string, values: readonly string[]): string =>
    values.length > 0
      ? t('common.labelledValue', {
          label,
          value: values.join(t('medications.listSeparator')),
        })
      : '';

  const listCycleLines = (summary: CycleSummary): string[] => {
    const values = formatMeasures(formatter, summary);
    return [
      joinParts(
        formatCycleTitle(summary.cycle),
        formatCycleDates(formatter, summary.cycle, today),
      ),
      ...sharedMeasures.map(measure =>
        formatLine(t(`history.measure.${measure}`), values[measure]),
      ),
    ];
  };

  return joinParagraphs([
    [
      t('history.title'),
      joinParts(
        ...treatmentCounts.map(count => formatTreatmentCount(formatter, count)),
      ),
      ...HISTORY_TOTALS.map(name =>
        formatLine(t(`history.total.${name}`), [String(totals[name])]),
      ),
      ...storedEmbryos.map(embryo => formatStoredEmbryo(formatter, embryo)),
    ],
    ...summaries.map(listCycleLines),
  ]);
};
