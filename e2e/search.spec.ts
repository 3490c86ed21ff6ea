import {
  buildConditionLog,
  buildCycle,
  buildExpense,
  buildMedication,
  buildVisit,
} from '../test/support/records';
import { getField, getText, openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { composeText } from './support/ime';

const records = {
  cycles: [buildCycle({ note: 'Antagonist protocol' })],
  visits: [buildVisit({ results: 'E2 1,480' })],
  medications: [buildMedication({ name: 'ガニレスト' })],
  expenses: [
    buildExpense({ date: '2027-04-14', amount: 820, payee: 'Aoba Pharmacy' }),
  ],
  conditionLogs: [buildConditionLog({ note: 'Walked by the river' })],
};

const getSearchField = app => getField(app, 'Search your records');
const getResult = (app, text) => app.getByRole('button', { name: text });

const openResult = async (app, text) => {
  await getSearchField(app).fill(text);
  await getResult(app, text).click();
};

test.beforeEach(async ({ page, app }) => {
  await openApp(page, { records });
  await tapButton(app, 'Search');
});

test('results are grouped by date, newest first', async ({ app }) => {
  await getSearchField(app).fill('ＡＯＢＡ');
  await expect(app.getByRole('heading', { name: '2027' })).toHaveText([
    'Wed, 14 Apr 2027',
    'Mon, 12 Apr 2027',
  ]);
});

test('composed hiragana finds a katakana name', async ({ app }) => {
  await composeText(getSearchField(app), ['か', 'が', 'がに']);
  await expect(getResult(app, 'ガニレスト')).toBeVisible();
});

for (const { kind, text, field, expected } of [
  {
    kind: 'visit',
    text: '1,480',
    field: 'Hormone values',
    expected: 'E2 1,480',
  },
  { kind: 'medication', text: 'ガニ', field: 'Name', expected: 'ガニレスト' },
  { kind: 'expense', text: 'pharmacy', field: 'Amount', expected: '820' },
  {
    kind: 'condition log',
    text: 'river',
    field: 'Note',
    expected: 'Walked by the river',
  },
]) {
  test(`a result opens its ${kind}`, async ({ app }) => {
    await openResult(app, text);
    await expect(getField(app, field)).toHaveValue(expected);
  });
}

test('a result opens its cycle', async ({ app }) => {
  await openResult(app, 'antagonist');
  await expect(
    app.getByRole('heading', { name: 'Cycle 1 · IVF' }),
  ).toBeVisible();
});

test('results follow an edit', async ({ app }) => {
  await openResult(app, 'river');
  await getField(app, 'Note').fill('Stayed home');
  await tapButton(app, 'Save');
  await expect(getText(app, 'No matching records')).toBeVisible();
});
