import { expect, test } from '@jest/globals';
import { allocateReimbursements } from '../../src/domain/costs/allocation';
import { readPeriodCosts } from '../../src/features/costs/readPeriodCosts';
import { buildReimbursement } from '../support/records';
import { assertStoredProperty, buildExpenses } from './support';

const listAllocatedAmounts = (reimbursementFields, expenses) => {
  const { amountByExpenseId } = allocateReimbursements(
    reimbursementFields.map(fields => buildReimbursement(fields)),
    expenses,
  );
  return expenses.map(({ id }) => amountByExpenseId.get(id) ?? 0);
};

test('money received is set against the oldest cost first', () => {
  const expenses = buildExpenses(
    { amount: 40_000, date: '2027-04-15', subsidyEligible: true },
    { amount: 30_000, date: '2027-04-12', subsidyEligible: true },
  );
  expect(listAllocatedAmounts([{ amount: 50_000 }], expenses)).toEqual([
    20_000, 30_000,
  ]);
});

test('an eligible cost precedes an older ineligible one', () => {
  const expenses = buildExpenses(
    { date: '2027-04-01' },
    { subsidyEligible: true },
  );
  expect(listAllocatedAmounts([{ amount: 6000 }], expenses)).toEqual([
    1000, 5000,
  ]);
});

test('a cost on the tax sheet precedes an older one that is left out', () => {
  const expenses = buildExpenses({ date: '2027-04-01', category: 'other' }, {});
  expect(listAllocatedAmounts([{ amount: 6000 }], expenses)).toEqual([
    1000, 5000,
  ]);
});

test('a cost outside the covered dates gets nothing', () => {
  const expenses = buildExpenses(
    { date: '2027-04-30' },
    { date: '2027-05-01' },
  );
  expect(listAllocatedAmounts([{ amount: 9000 }], expenses)).toEqual([5000, 0]);
});

test("a broad payment leaves a cycle's cost to the cycle's own payment", () => {
  const expenses = buildExpenses({ cycleId: 'cycle' }, { date: '2027-04-25' });
  expect(
    listAllocatedAmounts(
      [{ id: 'broad' }, { id: 'narrow', cycleId: 'cycle' }],
      expenses,
    ),
  ).toEqual([5000, 5000]);
});

test("a period's allocation equals that of the whole log", () =>
  assertStoredProperty(async (app, records) => {
    const range = { from: '2027-06-01', to: '2027-08-31' };
    const { expenses } = await readPeriodCosts(app.repository, {
      kind: 'range',
      range,
    });
    const { amountByExpenseId } = allocateReimbursements(
      records.reimbursements,
      records.expenses,
    );
    expect(expenses.map(({ reimbursed }) => reimbursed)).toEqual(
      expenses.map(({ id }) => amountByExpenseId.get(id) ?? 0),
    );
  }));
