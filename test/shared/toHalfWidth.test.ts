import { expect, test } from '@jest/globals';
import { toHalfWidth } from '../../src/shared/text/toHalfWidth';

test('full-width letters, digits, punctuation and spaces are narrowed', () => {
  expect(toHalfWidth('Ｅ２\u3000１，４８０、内膜９．５')).toBe(
    'E2 1,480、内膜9.5',
  );
});

test('exponents, circled digits and kana are unchanged', () => {
  expect(toHalfWidth('① 45×10⁶/mL ガニレスト')).toBe('① 45×10⁶/mL ガニレスト');
});
