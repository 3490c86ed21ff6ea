import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import type { Reading } from '../../domain/results/reading';
import type { Dated } from '../../domain/results/resultSeries';
import type { LocalDate } from '../../shared/dates/localDate';
import type { TableData } from '../../shared/ui/charts/DataTable';
import type { LanguageFormatter } from '../localisation/formatter';
import {
  formatReadingName,
  formatReadingNumbers,
  getReadingUnit,
} from './formatReading';

/** The row headers of a table with one row for each of `dates`. */
export const buildCycleDayHeaders = (
  { t, formatDate }: LanguageFormatter,
  cycle: Cycle,
  dates: readonly LocalDate[],
): Omit<TableData, 'columns'> => ({
  rowHeaderTitle: t('results.dayAxis'),
  rowHeaders: dates.map(date => ({
    title: String(getCycleDay(cycle, date)),
    subtitle: formatDate(date, 'dayMonth'),
  })),
});

/** Each non-empty list in `readingsByColumn` holds one measurement in one unit, and becomes a column. */
export const buildResultTable = (
  formatter: LanguageFormatter,
  cycle: Cycle,
  readingsByColumn: readonly (readonly Dated<Reading>[])[],
): TableData => {
  const dates = [
    ...new Set(readingsByColumn.flat().map(({ date }) => date)),
  ].sort();
  const columns = readingsByColumn.flatMap(readings => {
    const [firstReading] = readings;
    if (!firstReading) return [];
    return {
      title: formatReadingName(formatter.t, firstReading),
      subtitle: getReadingUnit(firstReading) ?? undefined,
      cells: dates.map(date =>
        readings
          .filter(reading => reading.date === date)
          .map(formatReadingNumbers)
          .join(' / '),
      ),
    };
  });
  return { ...buildCycleDayHeaders(formatter, cycle, dates), columns };
};
