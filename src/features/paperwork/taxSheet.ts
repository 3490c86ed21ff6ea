import type { UseQueryResult } from '@tanstack/react-query';
import type { ReimbursedExpense } from '../../domain/costs/allocation';
import { buildTaxFileRows } from '../../domain/paperwork/taxFile';
import type { LegalNames, TaxName } from '../../domain/paperwork/taxNames';
import { buildTaxSheet, type TaxSheet } from '../../domain/paperwork/taxSheet';
import { createSaveChange, type Change } from '../../domain/records/changes';
import type { Preferences } from '../../domain/records/settings';
import type { OutputFile } from '../../services/files/fileService';
import type { Tables } from '../../services/storage/repository';
import type { DateRange } from '../../shared/dates/localDate';
import { readPeriodCosts } from '../costs/readPeriodCosts';
import type { Action } from '../data/action';
import { useStoredQuery } from '../data/useStoredQuery';
import {
  createPreferenceChanges,
  readPreferences,
} from '../settings/preferences';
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

export const setTaxIncluded: Action<{
  id: string;
  taxIncluded: boolean;
}> = async ({ repository }, { id, taxIncluded }) => {
  const expense = await repository.expenses.get(id);
  if (expense !== null)
    await repository.expenses.save({ ...expense, taxIncluded });
};

const prepareNameChanges = async (
  { expenses }: Tables<'expenses'>,
  name: TaxName,
): Promise<Change[]> => {
  const text = name.text.trim();
  if (name.kind === 'person')
    return createPreferenceChanges(
      name.person === 'me' ? { myLegalName: text } : { partnerLegalName: text },
    );
  const rows = await expenses.list({ where: { id: name.expenseIds } });
  return rows.map(row => createSaveChange('expenses', { ...row, payee: text }));
};

/** Stores people's names as preferences, and each payee on its expenses. */
export const saveTaxNames: Action<readonly TaxName[]> = async (
  { repository },
  names,
) => {
  const changes = await Promise.all(
    names.map(name => prepareNameChanges(repository, name)),
  );
  await repository.commit(changes.flat());
};
