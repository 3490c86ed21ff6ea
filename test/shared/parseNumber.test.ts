import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { formatAmount } from '../../src/shared/numbers/formatNumber';
import {
  parseAmount,
  parseDecimal,
} from '../../src/shared/numbers/parseNumber';

test.each([
  '30000',
  '３０，０００円',
  '¥30,000',
  '￥ 30 000',
  '30、000',
  '3万',
  '3万円',
  '30000 YEN',
])('parseAmount reads %s as 30000', text => {
  expect(parseAmount(text)).toEqual({ value: 30000 });
});

test.each([
  ['', 'required'],
  ['1.5', 'notInteger'],
  ['-5', 'negative'],
  ['1e3', 'notNumber'],
  ['3万5', 'notNumber'],
  ['100¥200', 'notNumber'],
  ['30.000', 'ambiguousSeparator'],
  ['30,00', 'ambiguousSeparator'],
  ['3,0000', 'ambiguousSeparator'],
])('parseAmount rejects "%s" with %s', (text, error) => {
  expect(parseAmount(text, '¥')).toEqual({ error });
});

test('parseAmount inverts formatAmount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 9_999_999 }),
      fc.constantFrom('¥', '円', 'HK$', 'Rs.'),
      (amount, currency) => {
        expect(parseAmount(formatAmount(amount, currency), currency)).toEqual({
          value: amount,
        });
      },
    ),
  );
});

test.each([
  ['1,5', 1.5],
  ['5,000', 5000],
  ['０．２５', 0.25],
  ['0.125', 0.125],
  ['.5', 0.5],
])('parseDecimal reads %s as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each(['0,250', '5.000'])('parseDecimal rejects %s as ambiguous', text => {
  expect(parseDecimal(text)).toEqual({ error: 'ambiguousSeparator' });
});
