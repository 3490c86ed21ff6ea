import { beforeAll, expect, test } from '@jest/globals';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { parseSearchTerms } from '../../src/domain/search/matchText';
import {
  buildSearchIndex,
  findMatchingEntries,
} from '../../src/domain/search/searchIndex';
import { createFormatter } from '../../src/features/localisation/formatter';
import { readSearchEntries } from '../../src/features/search/searchEntries';
import {
  buildConditionLog,
  buildCycle,
  buildEmbryoEntry,
  buildExpense,
  buildMedication,
  buildPrescription,
  buildVisit,
} from '../support/records';
import { createTestApp } from '../support/testApp';

const records = {
  cycles: [buildCycle({ note: 'Antagonist protocol' })],
  visits: [
    buildVisit({
      visitType: 'retrieval',
      procedures: ['timeLapse'],
      results: 'E2 1,480',
      note: 'Ask about 50% (refund)',
    }),
  ],
  embryoEntries: [buildEmbryoEntry({ grade: '4AB' })],
  prescriptions: [buildPrescription({ name: 'Cabergoline' })],
  medications: [buildMedication({ name: 'ゴナールエフ' })],
  expenses: [
    buildExpense({
      date: '2027-04-14',
      amount: 51_400,
      payee: 'Aoba Pharmacy',
      note: 'Receipt in drawer',
    }),
  ],
  conditionLogs: [
    buildConditionLog({
      date: '2027-04-13',
      symptoms: ['backPain'],
      note: 'むくみ',
    }),
  ],
};

let app;
beforeAll(async () => {
  app = await createTestApp({ records });
});

const listMatchingKinds = async (searchText, language = 'en') => {
  const formatter = createFormatter(language, DEFAULT_SETTINGS);
  const index = buildSearchIndex(
    await readSearchEntries(app.repository, formatter),
  );
  return findMatchingEntries(index, parseSearchTerms(searchText)).map(
    ({ kind }) => kind,
  );
};

test.each([
  ['egg retrieval', 'visit'],
  ['time-lapse', 'visit'],
  ['4AB', 'visit'],
  ['caberg', 'visit'],
  ['1480', 'visit'],
  ['50% (', 'visit'],
  ['antagonist', 'cycle'],
  ['drawer', 'expense'],
  ['51400', 'expense'],
  ['back pain', 'condition'],
])('%j finds the %s', async (searchText, kind) => {
  expect(await listMatchingKinds(searchText)).toEqual([kind]);
});

test.each([
  ['ANTAGONIST', 'cycle'],
  ['４ａｂ', 'visit'],
  ['ごなーる', 'medication'],
  ['ｺﾞﾅｰﾙ', 'medication'],
  ['ムクミ', 'condition'],
])('%j matches across case, width and kana', async (searchText, kind) => {
  expect(await listMatchingKinds(searchText)).toEqual([kind]);
});

test('type and procedure names match in the current language', async () => {
  expect(await listMatchingKinds('採卵　たいむらぷす', 'ja')).toEqual([
    'visit',
  ]);
});

test('results are newest first', async () => {
  expect(await listMatchingKinds('aoba')).toEqual(['expense', 'visit']);
});

test('every term must match the same record', async () => {
  expect(await listMatchingKinds('drawer 4AB')).toEqual([]);
});

test('blank text matches nothing', async () => {
  expect(await listMatchingKinds(' 　')).toEqual([]);
});
