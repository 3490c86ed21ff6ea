import { expect, test } from '@jest/globals';
import { suggestMedicationNames } from '../../src/domain/medications/nameSuggestions';

const HISTORY = [{ name: 'luteum', route: 'vaginal', unit: 'mg' }];

test('a catalog suggestion has a route and a unit, and no dose', () => {
  expect(suggestMedicationNames('GON', [], 'en')).toEqual([
    { name: 'Gonal-f', route: 'injection', unit: 'IU' },
  ]);
});

test("the user's own entry precedes the catalog and replaces its duplicate", () => {
  expect(suggestMedicationNames('lut', HISTORY, 'en')).toMatchObject([
    ...HISTORY,
    { name: 'Lutinus' },
  ]);
});

test.each(['くろみ', 'ｸﾛﾐ'])('%s matches a katakana name', text => {
  expect(suggestMedicationNames(text, [], 'ja')).toMatchObject([
    { name: 'クロミッド' },
  ]);
});

test('blank text suggests history only', () => {
  expect(suggestMedicationNames(' ', HISTORY, 'en')).toEqual(HISTORY);
});
