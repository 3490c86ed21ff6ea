import type { Change } from '../../domain/records/changes';
import { STANDARD_PROCEDURES, type Visit } from '../../domain/records/visit';
import type { Tables } from '../../services/storage/repository';
import { addTypedOption } from '../../shared/text/addTypedOption';
import type { Action } from '../data/action';
import type { LanguageFormatter } from '../localisation/formatter';
import {
  createOptionRemovalAction,
  prepareCustomOptionChanges,
} from '../settings/customOptions';

export type ProcedureCatalog = Pick<LanguageFormatter, 'formatProcedure'> & {
  customProcedures: readonly string[];
};

/** Adds typed `text` to `procedures`, as the existing procedure of that name if there is one. */
export const addTypedProcedure = (
  procedures: string[],
  text: string,
  { formatProcedure, customProcedures }: ProcedureCatalog,
): string[] =>
  addTypedOption(procedures, text, {
    options: [...STANDARD_PROCEDURES, ...customProcedures],
    formatOption: formatProcedure,
  });

/** Adds the procedures that this save introduces to the list that later visits offer. */
export const prepareCustomProcedureChanges = (
  tables: Tables<'preferences'>,
  visit: Visit,
  storedVisit: Visit | undefined,
): Promise<Change[]> =>
  prepareCustomOptionChanges(tables, 'customProcedures', visit.procedures, [
    ...STANDARD_PROCEDURES,
    ...(storedVisit?.procedures ?? []),
  ]);

export const removeCustomProcedure: Action<string> =
  createOptionRemovalAction('customProcedures');
