import { difference } from 'd3-array';
import type { Change } from '../../domain/records/changes';
import type { Tables } from '../../services/storage/repository';
import type { Action } from '../data/action';
import {
  createPreferenceChanges,
  readPreferences,
  savePreferences,
} from './preferences';

type CustomOptionsKey = 'customProcedures' | 'customSymptoms';

/** Appends to the `key` preference each of `selectedOptions` that is neither in it nor in `excludedOptions`. */
export const prepareCustomOptionChanges = async (
  tables: Tables<'preferences'>,
  key: CustomOptionsKey,
  selectedOptions: readonly string[],
  excludedOptions: readonly string[],
): Promise<Change[]> => {
  const storedOptions = (await readPreferences(tables))[key];
  const newOptions = difference(
    selectedOptions,
    storedOptions,
    excludedOptions,
  );
  return newOptions.size === 0
    ? []
    : createPreferenceChanges({ [key]: [...storedOptions, ...newOptions] });
};

/** Records that already have the removed option keep it. */
export const createOptionRemovalAction =
  (key: CustomOptionsKey): Action<string> =>
  async (context, removedOption) => {
    const storedOptions = (await readPreferences(context.repository))[key];
    await savePreferences(context, {
      [key]: storedOptions.filter(option => option !== removedOption),
    });
  };
