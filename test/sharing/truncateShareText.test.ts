import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { truncateShareText } from '../../src/domain/sharing/truncateShareText';

const GRAPHEMES = ['a', 'あ', 'か\u3099', '😊', '👩‍👩‍👧', '🇯🇵', '\n'];

/** Lengths cluster around the limit. */
const textArbitrary = fc
  .tuple(
    fc.integer({ min: 1960, max: 2000 }),
    fc.array(fc.constantFrom(...GRAPHEMES), { maxLength: 40, size: 'max' }),
  )
  .map(
    ([prefixLength, graphemes]) =>
      'x'.repeat(prefixLength) + graphemes.join(''),
  );

test('text of exactly 2,000 code units is unchanged', () => {
  const text = 'あ'.repeat(2000);
  expect(truncateShareText(text)).toBe(text);
});

test('an emoji that does not fit is dropped whole', () => {
  const prefix = 'あ'.repeat(1998);
  expect(truncateShareText(`${prefix}😊zz`)).toBe(`${prefix}…`);
});

test('the result never exceeds 2,000 code units', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(truncateShareText(text).length).toBeLessThanOrEqual(2000);
    }),
  );
});

test('long text is cut at the last grapheme boundary that leaves room for the ellipsis', () => {
  const segmenter = new Intl.Segmenter();
  fc.assert(
    fc.property(textArbitrary, text => {
      fc.pre(text.length > 2000);
      const boundaryIndex = segmenter.segment(text).containing(1999).index;
      expect(truncateShareText(text)).toBe(`${text.slice(0, boundaryIndex)}…`);
    }),
  );
});
