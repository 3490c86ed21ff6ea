import type { Visit } from '../records/visit';
import { parseHormone } from './parseHormone';
import { parseFollicles, parseLining } from './parseUltrasound';
import {
  HORMONES,
  OVARY_SIDES,
  type Hormone,
  type OvarySide,
  type Reading,
} from './reading';

const HORMONE_PATTERNS: Record<Hormone, string> = {
  E2: 'e[2₂](?![\\d.])|o?estradiol|エストラジオール',
  LH: 'lh',
  FSH: 'fsh',
  P4: 'p[4₄](?![\\d.])|progesterone|プロゲステロン|黄体ホルモン',
  hCG: 'b?hcg(?:-?β)?',
  AMH: 'amh',
  PRL: 'prl|prolactin|プロラクチン',
  TSH: 'tsh',
};

/** What can stand between a side and its sizes, as in `right ovary: 2 follicles` or `右卵胞2個`. */
const SIDE_SUFFIX =
  '(?: ?(?:ovary|follicles?|側|の?卵[巣胞]))?(?:[ :]{0,2}\\d\\d? ?(?:follicles?|[個つ]))?';
const SIDE_PATTERNS: Record<OvarySide, string> = {
  right: `(?:right|rt?|(?<!左)右)${SIDE_SUFFIX}`,
  // The lookbehind excludes the litre in units such as pmol/L.
  left: `(?:left|lt|(?<!(?:mol|u|g) ?/ ?)l|左)${SIDE_SUFFIX}`,
  unspecified: 'follicles?(?: sizes?)?|卵胞(?:径|サイズ)?',
};

type Label = { pattern: string; parseValue: (text: string) => Reading | null };

const LABELS: Label[] = [
  ...HORMONES.map(hormone => ({
    pattern: HORMONE_PATTERNS[hormone],
    parseValue: (text: string) => parseHormone(hormone, text),
  })),
  ...OVARY_SIDES.map(side => ({
    pattern: SIDE_PATTERNS[side],
    parseValue: (text: string) => parseFollicles(side, text),
  })),
  {
    pattern: 'emt?|lining|endometrium|内膜(?:の?厚[さみ]?)?',
    parseValue: parseLining,
  },
];

/** Matches anywhere except between two Latin letters. `\b` would reject `lh2.1` and `右18`. */
const WORD_BOUNDARY = '(?:(?<![a-z])|(?![a-z]))';
/** Capture group n + 1 is LABELS[n]. */
const LABEL = new RegExp(
  `${WORD_BOUNDARY}(?:${LABELS.map(({ pattern }) => `(${pattern})`).join('|')})${WORD_BOUNDARY}`,
  'g',
);

/** In `AFC R 5 L 6` the numbers are antral follicle counts, not sizes. */
const FOLLICLE_COUNTS =
  /(?:afc|antral(?: follicles?)?(?: count)?|follicle count|胞状卵胞数?|卵胞数)(?:[ :=,、/(\d個]{0,8}(?:right|left|[rl]t?|[右左])[ :=]{0,3}\d+){1,2}/g;

/** NFKC is applied selectively, because on the whole text it would turn `10²` into `102`. */
const normalizeResultsText = (text: string): string =>
  text
    .replace(/[！-～｡､･㎜㎝㎖㎎㎍]/g, character => character.normalize('NFKC'))
    .toLowerCase()
    .replaceAll('μ', 'µ')
    .replace(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '));

/**
 * Extracts hormone values, follicle sizes and lining from free text, and omits whatever is unclear.
 * Each label's value is parsed from the text up to the next label, so the time is linear.
 */
export const parseResults = (text: string): Reading[] => {
  const normalizedText = normalizeResultsText(text).replace(
    FOLLICLE_COUNTS,
    '\n',
  );
  const matches = [...normalizedText.matchAll(LABEL)];
  const valueTexts = matches.map((match, index) =>
    normalizedText.slice(
      match.index + match[0].length,
      matches[index + 1]?.index,
    ),
  );
  return matches.flatMap((match, index) => {
    // In `LH/FSH 1.2` the value belongs to neither label.
    if (valueTexts[index - 1]?.trim() === '/') return [];
    const label = LABELS.find((_, labelIndex) => match[labelIndex + 1]);
    return label?.parseValue(valueTexts[index] ?? '') ?? [];
  });
};

export type VisitResults = Pick<Visit, 'results' | 'follicleResults'>;

export const parseVisitResults = (visit: VisitResults): Reading[] => [
  ...parseResults(visit.results),
  ...parseResults(visit.follicleResults),
];
