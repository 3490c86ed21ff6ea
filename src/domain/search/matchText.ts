import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';

/** Commas are dropped, so that `1480` finds `1,480`. */
export const createSearchableText = (text: string): string =>
  normalizeSearchText(text).replaceAll(',', '');

export const parseSearchTerms = (query: string): string[] =>
  createSearchableText(query).split(/\s+/).filter(Boolean);

export const containsAllTerms = (
  searchableText: string,
  terms: readonly string[],
): boolean => terms.every(term => searchableText.includes(term));

export type Excerpt = { before: string; match: string; after: string };

const CHARACTERS_BEFORE_MATCH = 30;
const CHARACTERS_AFTER_MATCH = 40;

/** Splits `text` around its first match, shortening a long text so that the match stays visible. */
export const createExcerpt = (
  text: string,
  terms: readonly string[],
): Excerpt | null => {
  const searchableText = createSearchableText(text);
  const term = terms.find(candidate => searchableText.includes(candidate));
  if (term === undefined) return null;
  const matchStart = searchableText.indexOf(term);
  const matchEnd = matchStart + term.length;

  // Normalization changes lengths (`ｶﾞ` becomes `が`), so offsets are mapped one character at a time.
  const before: string[] = [];
  const match: string[] = [];
  const after: string[] = [];
  let offset = 0;
  for (const { segment } of graphemeSegments(text.replace(/\s/g, ' '))) {
    if (after.length === CHARACTERS_AFTER_MATCH) {
      after.push('…');
      break;
    }
    const nextOffset = offset + createSearchableText(segment).length;
    if (nextOffset <= matchStart) before.push(segment);
    else if (offset < matchEnd) match.push(segment);
    else after.push(segment);
    offset = nextOffset;
  }

  const ellipsis = before.length > CHARACTERS_BEFORE_MATCH ? '…' : '';
  return {
    before: ellipsis + before.slice(-CHARACTERS_BEFORE_MATCH).join(''),
    match: match.join(''),
    after: after.join(''),
  };
};
