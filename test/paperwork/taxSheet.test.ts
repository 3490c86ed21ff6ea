import { expect, test } from '@jest/globals';
import {
  getTaxNameError,
  listTaxNames,
} from '../../src/domain/paperwork/taxNames';
import { saveTaxNames } from '../../src/features/paperwork/taxActions';
import { readTaxYear } from '../../src/features/paperwork/taxSheet';
import { buildExpenses, YEAR_2027 } from '../costs/support';
import { buildCycle, buildReimbursement } from '../support/records';
import { createTestApp } from '../support/testApp';

const LEGAL_NAMES = { me: '青葉 花', partner: '' };

const readSheet = async records =>
  readTaxYear((await createTestApp({ records })).repository, YEAR_2027);

test.each([
  ['other', null, 0],
  ['other', true, 5000],
  ['treatment', null, 5000],
  ['treatment', false, 0],
])(
  'category %s with taxIncluded %s adds %d',
  async (category, taxIncluded, expected) => {
    expect(
      (await readSheet({ expenses: buildExpenses({ category, taxIncluded }) }))
        .paid,
    ).toBe(expected);
  },
);

test('rows are grouped by who was treated, not who paid', async () => {
  const { groups } = await readSheet({
    expenses: buildExpenses(
      { payer: 'me' },
      { payer: 'partner' },
      { patient: 'partner' },
    ),
  });
  expect(groups).toMatchObject([
    { patient: 'me', amount: 10_000 },
    { patient: 'partner', amount: 5000 },
  ]);
});

test('spellings of one payee share a group', async () => {
  const { groups } = await readSheet({
    expenses: buildExpenses(
      { payee: 'ABC クリニック', date: '2027-01-01' },
      { payee: 'ａｂｃｸﾘﾆｯｸ' },
    ),
  });
  expect(groups).toMatchObject([{ payee: 'ABC クリニック', amount: 10_000 }]);
});

test('money received in a later year is set against the year of its costs', async () => {
  const { reimbursed } = await readSheet({
    expenses: buildExpenses({}),
    reimbursements: [buildReimbursement({ date: '2028-02-01', amount: 3000 })],
  });
  expect(reimbursed).toBe(3000);
});

test("a cycle's costs in the previous year take their part first", async () => {
  const { reimbursed } = await readSheet({
    cycles: [buildCycle({ startDate: '2026-12-20' })],
    expenses: buildExpenses(
      { date: '2026-12-30', cycleId: 'cycle' },
      { date: '2027-01-08', cycleId: 'cycle' },
    ),
    reimbursements: [buildReimbursement({ cycleId: 'cycle', amount: 7000 })],
  });
  expect(reimbursed).toBe(2000);
});

test.each([
  ['person', '　', 'required'],
  ['person', 'あ'.repeat(10), undefined],
  ['person', 'あ'.repeat(11), 'tooLong:0:10'],
  ['longPayee', 'あ'.repeat(20), undefined],
  ['longPayee', 'あ'.repeat(21), 'tooLong:0:20'],
])('a %s name "%s" gives the error %s', (kind, text, expected) => {
  expect(getTaxNameError({ kind, text })).toBe(expected);
});

test('a person who was not treated needs no name', () => {
  expect(
    listTaxNames(
      buildExpenses({ payee: 'Aoba', payer: 'partner' }),
      LEGAL_NAMES,
    ),
  ).toMatchObject([{ person: 'me' }]);
});

test('a supplied payee is stored only on the expenses that had none', async () => {
  const expenses = buildExpenses({ payee: '' }, { payee: 'Aoba' });
  const app = await createTestApp({ records: { expenses } });
  const [, missingPayee] = listTaxNames(expenses, LEGAL_NAMES);
  await app.runAction(saveTaxNames, [{ ...missingPayee, text: ' Midori ' }]);
  expect(await app.repository.expenses.list({ orderBy: ['id'] })).toMatchObject(
    [{ payee: 'Midori' }, { payee: 'Aoba' }],
  );
});
