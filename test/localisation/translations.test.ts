import { expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EN_TRANSLATIONS } from '../../src/features/localisation/en';
import { JA_TRANSLATIONS } from '../../src/features/localisation/ja';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|other)$/;

const listEntries = (translations, prefix = '') =>
  Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(PLURAL_SUFFIX, ''), value]]
      : listEntries(value, `${prefix}${key}.`),
  );

const listKeys = translations =>
  [...new Map(listEntries(translations)).keys()].sort();

const listPlaceholders = translations => {
  const placeholders = listEntries(translations).flatMap(([key, text]) =>
    [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${key}: ${name}`),
  );
  return [...new Set(placeholders)].sort();
};

/** Each string or template literal that starts with a topic; `${…}` matches one key segment. */
const listKeyPatternsInSource = () => {
  const keyLiteral = new RegExp(
    `['"\`]((?:${Object.keys(EN_TRANSLATIONS).join('|')})\\.(?:\\$\\{[^}]+}|[\\w.])+)['"\`]`,
    'g',
  );
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .flatMap(fileName => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(
        keyLiteral,
      ),
    ])
    .map(([, key]) =>
      key
        .replace(/\$\{[^}]+}/g, '*')
        .replaceAll('.', '\\.')
        .replaceAll('*', '[^.]+'),
    )
    .map(pattern => new RegExp(`^${pattern}$`));
};

test('English and Japanese define the same keys', () => {
  expect(listKeys(JA_TRANSLATIONS)).toEqual(listKeys(EN_TRANSLATIONS));
});

test('English and Japanese use the same placeholders', () => {
  expect(listPlaceholders(JA_TRANSLATIONS)).toEqual(
    listPlaceholders(EN_TRANSLATIONS),
  );
});

test('the source references every key', () => {
  const patterns = listKeyPatternsInSource();
  const unusedKeys = listKeys(EN_TRANSLATIONS).filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

test('every key referenced in the source is defined', () => {
  const keys = listKeys(EN_TRANSLATIONS);
  const unmatchedPatterns = listKeyPatternsInSource().filter(
    pattern => !keys.some(key => pattern.test(key)),
  );
  expect(unmatchedPatterns).toEqual([]);
});
