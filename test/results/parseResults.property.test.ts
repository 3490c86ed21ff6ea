import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { LONG_TEXT_MAX_LENGTH } from '../../src/domain/records/fields';
import { parseResults } from '../../src/domain/results/parseResults';
import {
  HORMONES,
  HORMONE_UNITS,
  OVARY_SIDES,
} from '../../src/domain/results/reading';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { formatReading } from '../../src/features/results/formatReading';
import { LANGUAGES } from '../../src/shared/language';

const labelArbitrary = fc.constantFrom(
  ...HORMONES,
  ...'R L EM 右 左 内膜'.split(' '),
);
const punctuationArbitrary = fc.constantFrom(
  ...'   ,,..、。:/-<×個²\n',
  'mm',
  'pg/mL',
);
const digitsArbitrary = fc.oneof(fc.nat(30), fc.nat(5000)).map(String);

/** Random text almost never holds a label, so this joins the pieces that results are made of. */
const resultsTextArbitrary = fc
  .array(fc.oneof(labelArbitrary, punctuationArbitrary, digitsArbitrary), {
    maxLength: 40,
    size: 'max',
  })
  .map(pieces => pieces.join(''));

const tenthsArbitrary = max =>
  fc.integer({ min: 10, max: max * 10 }).map(tenths => tenths / 10);

const readingArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('hormone'),
    hormone: fc.constantFrom(...HORMONES),
    comparator: fc.constantFrom(null, '<', '≥'),
    value: tenthsArbitrary(99_999),
    unit: fc.constantFrom(null, ...HORMONE_UNITS),
  }),
  fc.record({
    kind: fc.constant('follicles'),
    side: fc.constantFrom(...OVARY_SIDES),
    groups: fc.array(
      fc.record({
        size: fc.integer({ min: 8, max: 30 }),
        count: fc.integer({ min: 1, max: 4 }),
      }),
      { minLength: 1 },
    ),
  }),
  fc.record({ kind: fc.constant('lining'), value: tenthsArbitrary(20) }),
);

const listReportedNumbers = reading =>
  reading.kind === 'follicles'
    ? reading.groups.flatMap(({ size, count }) =>
        count > 1 ? [size, count] : [size],
      )
    : [reading.value];

/** Every number that whole digit runs of `text` spell, with a comma as a separator, grouping or decimal mark. */
const listWrittenNumbers = text => {
  const asciiText = text.replaceAll('、', ',').replaceAll('。', '.');
  const spellings = [
    /(?<!\d)(?=(\d+))/g,
    /(?=(\.\d+))/g,
    /(?<!\d)(?=(\d+[.,]\d+))/g,
  ].flatMap(pattern =>
    [...asciiText.matchAll(pattern)].map(([, digits]) =>
      digits.replace(',', '.'),
    ),
  );
  const groupedSpellings = [
    ...asciiText.matchAll(/(?<!\d)(?=(\d+(?:,\d{3})+(?:\.\d+)?))/g),
  ].map(([, digits]) => digits.replaceAll(',', ''));
  return [...spellings, ...groupedSpellings].map(Number);
};

test('never throws', () => {
  fc.assert(
    fc.property(
      resultsTextArbitrary,
      fc.string({ unit: 'binary' }),
      resultsTextArbitrary,
      (...pieces) => {
        expect(() => parseResults(pieces.join(''))).not.toThrow();
      },
    ),
    { numRuns: 2000 },
  );
});

test('reports only numbers that are in the text', () => {
  fc.assert(
    fc.property(resultsTextArbitrary, text => {
      const reportedNumbers = parseResults(text).flatMap(listReportedNumbers);
      expect(listWrittenNumbers(text)).toEqual(
        expect.arrayContaining(reportedNumbers),
      );
    }),
    { numRuns: 5000 },
  );
});

test.each(LANGUAGES)('reads back its own wording in %s', language => {
  const { t } = createLanguageFormatter(language);
  fc.assert(
    fc.property(
      fc.array(readingArbitrary),
      fc.constantFrom(' ', ', ', '、', '\n', ' / '),
      (readings, separator) => {
        const text = readings
          .map(reading => formatReading(t, reading))
          .join(separator);
        expect(parseResults(text)).toEqual(readings);
      },
    ),
    { numRuns: 500 },
  );
});

test('reads every value in a text of the maximum length', () => {
  const entry = 'E2 1,480, ';
  const entryCount = LONG_TEXT_MAX_LENGTH / entry.length;
  expect(parseResults(entry.repeat(entryCount))).toHaveLength(entryCount);
});
