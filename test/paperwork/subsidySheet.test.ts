import { expect, test } from '@jest/globals';
import { readSubsidySheet } from '../../src/features/paperwork/subsidySheet';
import { buildSubsidyText } from '../../src/features/paperwork/subsidyWording';
import {
  buildExpenses,
  createEnglishFormatter,
  TODAY,
  YEAR_2027,
} from '../costs/support';
import { buildCycle, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';

const eligibleFields = {
  cycleId: 'cycle',
  subsidyEligible: true,
  payee: 'Aoba',
};
const records = {
  cycles: [buildCycle()],
  visits: ['2027-04-12', '2027-04-18', '2027-04-25'].map(date =>
    buildVisit({ id: date, date }),
  ),
  expenses: buildExpenses(
    { ...eligibleFields, amount: 30_000, coverage: 'advanced' },
    { ...eligibleFields, amount: 8000, coverage: 'insured' },
    { ...eligibleFields, amount: 2000, payee: '' },
    { ...eligibleFields, amount: 700, subsidyEligible: false },
    { ...eligibleFields, amount: 50, cycleId: null, date: '2027-01-05' },
  ),
};

const readSheet = async scope => {
  const { repository } = await createTestApp({ records });
  return readSubsidySheet(
    repository,
    { basis: 'cycles', cycleIds: ['cycle'], range: YEAR_2027, ...scope },
    TODAY,
  );
};

test.each([
  [{}, 40_000],
  [{ basis: 'dates' }, 40_050],
  [{ cycleIds: [] }, 0],
])('the scope %j has an eligible total of %d', async (scope, expected) => {
  expect((await readSheet(scope)).totals.total).toBe(expected);
});

test('treatment dates exclude planned visits', async () => {
  expect((await readSheet()).treatmentRange).toEqual({
    from: '2027-04-12',
    to: '2027-04-18',
  });
});

test('the text lists eligible costs by payee and coverage', async () => {
  const [, ...payeeParagraphs] = buildSubsidyText(
    createEnglishFormatter(),
    await readSheet(),
  ).split('\n\n');
  expect(payeeParagraphs).toEqual([
    'Aoba: ¥38,000\n- Insured: ¥8,000\n- Advanced care: ¥30,000',
    'No payee: ¥2,000\n- Not specified: ¥2,000',
  ]);
});
