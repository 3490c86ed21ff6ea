import type { Change } from '../../domain/records/changes';
import { STANDARD_PROCEDURES, type Visit } from '../../domain/records/visit';
import type { Tables } from '../../services/storage/repository';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';
import type { Action } from '../data/action';
import type { LanguageFormatter } from '../localisation/formatter';
import {
  createPreferenceChanges,
  readPreferences,
} from '../settings/preferences';

export type ProcedureCatalog = Pick<LanguageFormatter, 'formatProcedure'> & {
  customProcedures: readonly string[];
};

/** Adds typed `text` to `procedures`, as the existing procedure of that name if there is one. */
export const addTypedProcedure = (
  procedures: string[],
  text: string,
  { formatProcedure, customProcedures }: ProcedureCatalog,
): string[] => {
  const name = text.trim();
  if (name === '') return procedures;
  const existingProcedure = [
    ...STANDARD_PROCEDURES,
    ...customProcedures,
    ...procedures,
  ].find(
    procedure =>
      normalizeSearchText(formatProcedure(procedure)) ===
      normalizeSearchText(name),
  );
  return [...new Set([...procedures, existingProcedure ?? name])];
};

/** Adds the procedures that this save introduces to the list that later visits offer. */
export const prepareCustomProcedureChanges = async (
  tables: Tables<'preferences'>,
  visit: Visit,
  storedVisit: Visit | undefined,
): Promise<Change[]> => {
  const { customProcedures } = await readPreferences(tables);
  const knownProcedures = new Set([
    ...STANDARD_PROCEDURES,
    ...customProcedures,
    ...(storedVisit?.procedures ?? []),
  ]);
  const newProcedures = visit.procedures.filter(
    procedure => !knownProcedures.has(procedure),
  );
  return newProcedures.length === 0
    ? []
    : createPreferenceChanges({
        customProcedures: [...customProcedures, ...newProcedures],
      });
};

/** Visits that have the procedure keep it. */
export const removeCustomProcedure: Action<string> = async (
  { repository },
  procedure,
) => {
  const { customProcedures } = await readPreferences(repository);
  await repository.commit(
    createPreferenceChanges({
      customProcedures: customProcedures.filter(name => name !== procedure),
    }),
  );
};
