import { descending } from 'd3-array';
import type { LocalDate } from '../../shared/dates/localDate';
import { containsAllTerms, createSearchableText } from './matchText';

export type RecordKind =
  'cycle' | 'visit' | 'medication' | 'expense' | 'condition';

/** A record in the words that the user sees. */
export type SearchEntry = {
  kind: RecordKind;
  /** The record's primary key. */
  recordKey: string;
  date: LocalDate;
  title: string;
  /** Always shown under the title. */
  subtitle: string;
  /** Each is shown only when it matches. */
  details: string[];
};

export type SearchIndex = { entry: SearchEntry; searchableText: string }[];

/** Sorts and normalizes once, so that a keystroke costs only a substring scan. */
export const buildSearchIndex = (
  entries: readonly SearchEntry[],
): SearchIndex =>
  entries
    .map(entry => ({
      entry,
      searchableText: createSearchableText(
        [entry.title, entry.subtitle, ...entry.details].join('\n'),
      ),
    }))
    .sort((first, second) => descending(first.entry.date, second.entry.date));

/** The entries that contain every term, newest first. */
export const findMatchingEntries = (
  index: SearchIndex,
  terms: readonly string[],
): SearchEntry[] =>
  terms.length === 0
    ? []
    : index
        .filter(({ searchableText }) => containsAllTerms(searchableText, terms))
        .map(({ entry }) => entry);
