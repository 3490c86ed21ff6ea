import type { UseQueryResult } from '@tanstack/react-query';
import { getPeriodRange, type CostPeriod } from '../../domain/costs/period';
import {
  buildSubsidySheet,
  type SubsidySheet,
} from '../../domain/paperwork/subsidySheet';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { DateRange, LocalDate } from '../../shared/dates/localDate';
import { joinParagraphs } from '../../shared/text/joinParagraphs';
import { useToday } from '../clock/useClock';
import { formatAmountLine, formatCoverage } from '../costs/costWording';
import { readCyclesNewestFirst } from '../cycles/readCycles';
import { useStoredQuery } from '../data/useStoredQuery';
import type { Formatter } from '../localisation/formatter';

export const SUBSIDY_BASES = ['cycles', 'dates'] as const;

/** `basis` selects which of cycleIds and range applies. */
export type SubsidyScope = {
  basis: (typeof SUBSIDY_BASES)[number];
  cycleIds: string[];
  range: DateRange;
};

export const createSubsidyScope = (
  period: CostPeriod,
  today: LocalDate,
): SubsidyScope => {
  const range = getPeriodRange(period, today);
  return period.kind === 'cycle'
    ? { basis: 'cycles', cycleIds: [period.cycle.id], range }
    : { basis: 'dates', cycleIds: [], range };
};

export const readSubsidySheet = async (
  tables: Tables<'expenses' | 'visits'>,
  { basis, cycleIds, range }: SubsidyScope,
  today: LocalDate,
): Promise<SubsidySheet> => {
  const where = basis === 'cycles' ? { cycleId: cycleIds } : { date: range };
  const [expenses, visits] = await Promise.all([
    tables.expenses.list({ where }),
    tables.visits.list({ where }),
  ]);
  return buildSubsidySheet(expenses, visits, today);
};

export const useSubsidySheet = (
  scope: SubsidyScope,
): UseQueryResult<{ sheet: SubsidySheet; cycles: Cycle[] }> => {
  const today = useToday();
  return useStoredQuery({
    key: ['subsidySheet', scope, today],
    tables: ['cycles', 'expenses', 'visits'],
    read: async tables => ({
      sheet: await readSubsidySheet(tables, scope, today),
      cycles: await readCyclesNewestFirst(tables),
    }),
    keepPrevious: true,
  });
};

export const formatTreatmentDates = (
  { t, formatDateRange }: Formatter,
  { treatmentRange }: SubsidySheet,
): string =>
  treatmentRange
    ? formatDateRange(treatmentRange)
    : t('paperwork.subsidy.noVisits');

export const buildSubsidyText = (
  formatter: Formatter,
  sheet: SubsidySheet,
): string => {
  const { t } = formatter;
  return joinParagraphs([
    [
      t('paperwork.subsidy.title'),
      t('common.labelledValue', {
        label: t('paperwork.subsidy.treatmentDates'),
        value: formatTreatmentDates(formatter, sheet),
      }),
      formatAmountLine(
        formatter,
        t('paperwork.subsidy.total'),
        sheet.totals.total,
      ),
    ],
    ...sheet.payees.map(({ payee, totals }) => [
      formatAmountLine(
        formatter,
        payee || t('paperwork.noPayee'),
        totals.total,
      ),
      ...totals.byCoverage.map(
        ({ key, amount }) =>
          `- ${formatAmountLine(formatter, formatCoverage(formatter, key), amount)}`,
      ),
    ]),
  ]);
};
