import type { TaxName } from '../../domain/paperwork/taxNames';
import { createSaveChange, type Change } from '../../domain/records/changes';
import type { Tables } from '../../services/storage/repository';
import type { Action } from '../data/action';
import { createPreferenceChanges } from '../settings/preferences';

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
