import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { getAdjacentDate, getUnitRange } from '../../src/domain/costs/period';
import {
  calculateTotals,
  sumAmounts,
  sumByMonth,
} from '../../src/domain/costs/totals';
import { buildCycle } from '../support/records';
import { createTestApp } from '../support/testApp';
import {
  assertStoredProperty,
  buildExpenses,
  readReport,
  recordsArbitrary,
  YEAR_2027,
} from './support';

const readMonthReports = app =>
  Promise.all(
    sumByMonth([], YEAR_2027).map(({ key }) =>
      readReport(app, { anchorDate: key }),
    ),
  );

test('months sum to the year', () =>
  assertStoredProperty(async app => {
    const months = await readMonthReports(app);
    const year = await readReport(app, { view: 'year' });
    expect(
      sumAmounts(months.map(({ totals }) => ({ amount: totals.total }))),
    ).toBe(year.totals.total);
  }));

test('money received in the months sums to that of the year', () =>
  assertStoredProperty(async app => {
    const months = await readMonthReports(app);
    const year = await readReport(app, { view: 'year' });
    expect(
      sumAmounts(months.map(({ received }) => ({ amount: received }))),
    ).toBe(year.received);
  }));

test("each bar of the year equals its month's total", () =>
  assertStoredProperty(async (app, { expenses }) => {
    const months = await readMonthReports(app);
    expect(sumByMonth(expenses, YEAR_2027).map(({ amount }) => amount)).toEqual(
      months.map(({ totals }) => totals.total),
    );
  }));

test.each(['byCategory', 'byCoverage'])('%s sums to the total', breakdown => {
  fc.assert(
    fc.property(recordsArbitrary, ({ expenses }) => {
      const totals = calculateTotals(expenses);
      expect(sumAmounts(totals[breakdown])).toBe(totals.total);
    }),
  );
});

test.each([
  [{ view: 'cycle' }, 9000],
  [{ view: 'year', anchorDate: '2026-06-01' }, 3000],
  [{ view: 'year' }, 6000],
  [{ view: 'year', yearBasis: 'fiscalYear', anchorDate: '2027-03-31' }, 9000],
  [{ view: 'year', yearBasis: 'fiscalYear', anchorDate: '2027-04-01' }, 0],
  [
    {
      view: 'year',
      yearBasis: 'range',
      customRange: { from: '2026-12-30', to: '2027-01-07' },
    },
    3000,
  ],
])('for a cycle across New Year, %j totals %d', async (selection, expected) => {
  const app = await createTestApp({
    records: {
      cycles: [buildCycle({ startDate: '2026-12-20' })],
      expenses: buildExpenses(
        { date: '2026-12-30', amount: 3000, cycleId: 'cycle' },
        { date: '2027-01-08', amount: 6000, cycleId: 'cycle' },
      ),
    },
  });
  expect((await readReport(app, selection)).totals.total).toBe(expected);
});

test('a cycle excludes an unlinked expense dated within it', async () => {
  const app = await createTestApp({
    records: {
      cycles: [buildCycle()],
      expenses: buildExpenses({ cycleId: null }),
    },
  });
  expect((await readReport(app, { view: 'cycle' })).totals.total).toBe(0);
});

test('a deleted cycle falls back to the latest one that has started', async () => {
  const cycles = [
    buildCycle({
      id: 'past',
      startDate: '2027-03-01',
      endDate: '2027-03-28',
      outcome: 'negative',
    }),
    buildCycle({ id: 'future', number: 2, startDate: '2027-05-01' }),
  ];
  const app = await createTestApp({ records: { cycles } });
  expect(
    await readReport(app, { view: 'cycle', cycleId: 'deleted' }),
  ).toMatchObject({ period: { cycle: { id: 'past' } }, nextCycleId: 'future' });
});

test('stepping back from 31 March reaches the whole of February', () => {
  expect(
    getUnitRange('month', getAdjacentDate('month', '2028-03-31', 'previous')),
  ).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
