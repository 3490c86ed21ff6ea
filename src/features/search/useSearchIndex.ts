import type { UseQueryResult } from '@tanstack/react-query';
import {
  buildSearchIndex,
  type SearchIndex,
} from '../../domain/search/searchIndex';
import { useStoredQuery } from '../data/useStoredQuery';
import { useFormatter } from '../localisation/useFormatter';
import { useSettings } from '../settings/useSettings';
import { readSearchEntries, SEARCHED_TABLES } from './searchEntries';

/** Built in memory, because SQLite can neither fold kana nor match translated names. */
export const useSearchIndex = (): UseQueryResult<SearchIndex> => {
  const formatter = useFormatter();
  const { currency } = useSettings();
  return useStoredQuery({
    key: ['searchIndex', formatter.language, currency],
    tables: SEARCHED_TABLES,
    evictOnUnmount: true,
    read: async tables =>
      buildSearchIndex(await readSearchEntries(tables, formatter)),
  });
};
