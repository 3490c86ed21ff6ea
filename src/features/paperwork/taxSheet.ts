import type { UseQueryResult } from '@tanstack/react-query';
import type { ReimbursedExpense } from '../../domain/costs/allocation';
import { buildTaxFileRows } from '../../domain/paperwork/taxFile';
import type { LegalNames } from '../../domain/paperwork/taxNames';
import { buildTaxSheet, type TaxSheet } from '../../domain/paperwork/taxSheet';
import type { Preferences } from '../../domain/records/settings';
import type { OutputFile } from '../../services/files/fileService';
import type { Tables } from '../../services/storage/repository';
import type { DateRange } from '../../shared/dates/localDate';
import { readPeriodCosts } from '../costs/readPeriodCosts';
import { useStoredQuery } from '../data/useStoredQuery';
import { readPreferences } from '../settings/preferences';
import { createCsvFile } from './csvFile';

export type TaxYear = TaxSheet & {
  range: DateRange;
  /** Every expense of the year, included or not, oldest first. */
  expenses: ReimbursedExpense[];
};

export const getLegalNames = ({
  myLegalName,
  partnerLegalName,
}: Preferences): LegalNames => ({
  me: myLegalName,
  partner: partnerLegalName,
});

export const readTaxYear = async (
  tables: Tables<'expenses' | 'reimbursements'>,
  range: DateRange,
): Promise<TaxYear> => {
  const { expenses } = await readPeriodCosts(tables, { kind: 'year', range });
  return { ...buildTaxSheet(expenses), range, expenses };
};

export const useTaxYear = (range: DateRange): UseQueryResult<TaxYear> =>
  useStoredQuery({
    key: ['taxYear', range],
    tables: ['expenses', 'reimbursements'],
    read: tables => readTaxYear(tables, range),
    keepPrevious: true,
  });

export const readTaxFile = async (
  tables: Tables<'expenses' | 'reimbursements' | 'preferences'>,
  range: DateRange,
): Promise<OutputFile> => {
  const [taxYear, preferences] = await Promise.all([
    readTaxYear(tables, range),
    readPreferences(tables),
  ]);
  return createCsvFile(
    `koyori-tax-${range.from.slice(0, 4)}`,
    buildTaxFileRows(taxYear, getLegalNames(preferences)),
  );
};
