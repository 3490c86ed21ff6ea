import { expect, test } from '@jest/globals';
import { createTextSchema } from '../../src/shared/validation/schemas';

test('a kana with a combining dakuten counts as one character', () => {
  expect(
    createTextSchema(40).safeParse(`${'あ'.repeat(39)}か\u3099`).success,
  ).toBe(true);
});

test('text over the limit reports the limit', () => {
  expect(
    createTextSchema(40).safeParse('あ'.repeat(41)).error.issues[0].message,
  ).toBe('tooLong:0:40');
});
