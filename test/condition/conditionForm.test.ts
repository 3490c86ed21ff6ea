import { expect, test } from '@jest/globals';
import {
  conditionFormSchema,
  createConditionFormValues,
  includeTypedSymptom,
} from '../../src/features/condition/conditionForm';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { buildConditionLog } from '../support/records';

const parseForm = values =>
  conditionFormSchema.safeParse({
    ...createConditionFormValues(buildConditionLog()),
    ...values,
  });

test.each([
  ['36.5', 36.5],
  ['３６．５℃', 36.5],
  ['36,5', 36.5],
  ['36,55', 36.55],
  [' 36.5 °C ', 36.5],
  ['３６。５度', 36.5],
  ['36度5分', 36.5],
  ['34', 34],
  ['42', 42],
  [' ', null],
])('the temperature %j is %p', (temperature, expected) => {
  expect(parseForm({ temperature }).data.temperature).toBe(expected);
});

test.each([
  ['33.9', 'outOfRange:34:42'],
  ['42.1', 'outOfRange:34:42'],
  ['365', 'outOfRange:34:42'],
  ['98.6', 'outOfRange:34:42'],
  ['-36.5', 'negative'],
  ['36.5.1', 'notNumber'],
  ['℃', 'notNumber'],
])('the temperature %j is rejected as %s', (temperature, expected) => {
  expect(parseForm({ temperature }).error.issues[0].message).toBe(expected);
});

test.each([
  ['note', 10_000],
  ['typedSymptom', 100],
])('%s is limited to %i characters', (field, limit) => {
  expect(parseForm({ [field]: 'あ'.repeat(limit) }).success).toBe(true);
  expect(
    parseForm({ [field]: 'あ'.repeat(limit + 1) }).error.issues[0].message,
  ).toBe(`tooLong:0:${limit}`);
});

test.each([
  ['en', ' Dizzy ', ['tired', 'Dizzy']],
  ['en', 'BACK PAIN', ['tired', 'backPain']],
  ['ja', '頭痛', ['tired', 'headache']],
  ['ja', 'ﾒﾏｲ', ['tired', 'めまい']],
  ['en', 'Tired', ['tired']],
  ['en', '  ', ['tired']],
])(
  'in %s, typing the symptom %j selects %j',
  (language, typedSymptom, expected) => {
    const { t } = createLanguageFormatter(language);
    expect(
      includeTypedSymptom(t, { symptoms: ['tired'], typedSymptom }, ['めまい']),
    ).toEqual(expected);
  },
);
