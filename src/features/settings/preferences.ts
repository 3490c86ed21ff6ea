import { createSaveChange, type Change } from '../../domain/records/changes';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../domain/records/settings';
import type { Tables } from '../../services/storage/repository';
import type { Action } from '../data/action';

export const readPreferences = async ({
  preferences,
}: Tables<'preferences'>): Promise<Preferences> => {
  const rows = await preferences.list();
  return {
    ...DEFAULT_PREFERENCES,
    ...Object.fromEntries(rows.map(({ id, value }) => [id, value])),
  };
};

export const createPreferenceChanges = (
  values: Partial<Preferences>,
): Change[] =>
  Object.entries(values).map(([id, value]) =>
    createSaveChange('preferences', { id, value }),
  );

export const savePreferences: Action<Partial<Preferences>> = (
  { repository },
  values,
) => repository.commit(createPreferenceChanges(values));
