import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  calculateBalance,
  calculateOutstanding,
  isAffectedByRepayment,
} from '../../src/domain/costs/settlement';
import { MAX_AMOUNT } from '../../src/domain/records/fields';
import {
  buildTotalsText,
  formatBalance,
} from '../../src/features/costs/costWording';
import { readSettlement } from '../../src/features/costs/readSettlement';
import {
  saveRepayment,
  suggestRepayment,
} from '../../src/features/costs/repayments';
import { buildReimbursement, buildRepayment } from '../support/records';
import { createTestApp } from '../support/testApp';
import {
  assertStoredProperty,
  buildExpenses,
  createEnglishFormatter,
  readReport,
} from './support';

const expenses = buildExpenses(
  { amount: 50_000, payer: 'me' },
  { amount: 10_000, payer: 'partner' },
);

const readReportAfterRepayment = async amount =>
  readReport(
    await createTestApp({
      records: { expenses, repayments: [buildRepayment({ amount })] },
    }),
  );

test.each([
  [50_000, 10_000, 20_000],
  [10_001, 0, 5001],
  [0, 10_001, -5001],
  [700, 700, 0],
])('%d against %d gives a balance of %d', (me, partner, expected) => {
  expect(calculateBalance({ me, partner })).toBe(expected);
});

test('swapping payers flips only the sign', () => {
  const sums = fc.record({ me: fc.nat(), partner: fc.nat() });
  const swapPeople = ({ me, partner }) => ({ me: partner, partner: me });
  fc.assert(
    fc.property(sums, sums, sums, (paid, received, repaid) => {
      const swapped = {
        paid: swapPeople(paid),
        received: swapPeople(received),
        repaid: swapPeople(repaid),
      };
      expect(
        calculateOutstanding({ paid, received, repaid }) +
          calculateOutstanding(swapped),
      ).toBe(0);
    }),
  );
});

test('settling in full leaves 0', () =>
  assertStoredProperty(async app => {
    const readOutstanding = async () =>
      (await readSettlement(app.repository)).outstanding;
    const repaymentCount = Math.ceil(
      Math.abs(await readOutstanding()) / MAX_AMOUNT,
    );
    for (let index = 0; index < repaymentCount; index += 1)
      await app.runAction(
        saveRepayment,
        buildRepayment({
          id: `full-${index}`,
          ...suggestRepayment(await readOutstanding()),
        }),
      );
    expect(await readOutstanding()).toBe(0);
  }));

test('a repayment changes the outstanding amount and not the total', async () => {
  expect(await readReportAfterRepayment(20_000)).toMatchObject({
    totals: { total: 60_000 },
    settlement: { outstanding: 0 },
  });
});

test('money received leaves the total unchanged and is shared equally', async () => {
  const app = await createTestApp({
    records: {
      expenses: buildExpenses({ amount: 100_000 }),
      reimbursements: [buildReimbursement({ amount: 40_000 })],
    },
  });
  expect(await readReport(app)).toMatchObject({
    totals: { total: 100_000 },
    received: 40_000,
    settlement: { outstanding: 30_000 },
  });
});

test.each([
  ['no repayment', null, 20_000, false],
  ['a repayment of an earlier period', '2027-03-31', 20_000, false],
  ['a repayment in advance', '2027-03-31', 0, true],
  ['a later repayment followed by new costs', '2027-04-30', 90_000, true],
])(
  'isAffectedByRepayment with %s',
  (_, lastRepaymentDate, outstanding, expected) => {
    expect(
      isAffectedByRepayment(expenses, { lastRepaymentDate, outstanding }),
    ).toBe(expected);
  },
);

test('a message asks for the outstanding amount, not the balance of the period', async () => {
  const text = buildTotalsText(
    createEnglishFormatter(),
    await readReportAfterRepayment(5000),
  );
  expect(text).toMatch(/To even up: ¥15,000, Partner → Me$/);
});

test('a message asks for nothing once the balance is repaid', async () => {
  const text = buildTotalsText(
    createEnglishFormatter(),
    await readReportAfterRepayment(20_000),
  );
  expect(text).toMatch(/All even$/);
});

test.each([
  [{}, -500, 'I owe ¥500'],
  [{ myPayerName: 'Aya' }, -500, 'Aya owes ¥500'],
  [{ partnerName: 'Ken' }, 500, 'Ken owes ¥500'],
])(
  'with settings %j, a balance of %d reads "%s"',
  (settings, balance, expected) => {
    expect(
      formatBalance(createEnglishFormatter(settings), balance, 'owes'),
    ).toBe(expected);
  },
);
