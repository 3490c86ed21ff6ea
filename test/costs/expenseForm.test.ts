import { expect, test } from '@jest/globals';
import { expenseSchema } from '../../src/domain/records/money';
import { saveExpense } from '../../src/features/costs/expenseActions';
import {
  createExpenseFormSchema,
  readExpenseFormData,
} from '../../src/features/costs/expenseForm';
import { readDefaultPayee } from '../../src/features/costs/readDefaultPayee';
import { buildCycle, buildExpense, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';
import { buildExpenses, TODAY } from './support';

const formSchema = createExpenseFormSchema('¥');

const submitForm = async (app, input) => {
  const { values } = await readExpenseFormData(app.repository, {
    id: 'expense',
    today: TODAY,
  });
  await app.runAction(saveExpense, formSchema.parse({ ...values, ...input }));
  return app.repository.expenses.get('expense');
};

test.each(['３０，０００円', '¥30,000', '3万'])(
  'the amount %s is 30000',
  amount => {
    expect(formSchema.parse(buildExpense({ amount })).amount).toBe(30_000);
  },
);

test.each([
  ['', 'required'],
  ['0', 'outOfRange:1:9999999'],
  ['1.5', 'notInteger'],
  ['-5', 'negative'],
  ['1e3', 'notNumber'],
  ['10000000', 'outOfRange:1:9999999'],
])('the amount "%s" is rejected with %s', (amount, message) => {
  expect(
    formSchema.safeParse(buildExpense({ amount })).error.issues,
  ).toMatchObject([{ message }]);
});

test("an amount alone stores a valid expense in today's cycle", async () => {
  const app = await createTestApp({ records: { cycles: [buildCycle()] } });
  expect(
    expenseSchema.parse(await submitForm(app, { amount: '800' })),
  ).toMatchObject({ amount: 800, date: TODAY, cycleId: 'cycle' });
});

test('a new expense takes the latest payer', async () => {
  const app = await createTestApp({
    records: { expenses: buildExpenses({ payer: 'partner' }) },
  });
  expect((await submitForm(app, { amount: '800' })).payer).toBe('partner');
});

test("a visit's expense keeps the visit's date and cycle", async () => {
  const stored = buildExpense({ visitId: 'visit', cycleId: 'cycle' });
  const app = await createTestApp({
    records: {
      cycles: [buildCycle()],
      visits: [buildVisit()],
      expenses: [stored],
    },
  });
  expect(
    await submitForm(app, {
      amount: '6000',
      date: '2027-01-01',
      cycleId: null,
    }),
  ).toEqual({ ...stored, amount: 6000 });
});

test("an edit keeps the tax sheet's override", async () => {
  const app = await createTestApp({
    records: { expenses: [buildExpense({ taxIncluded: false })] },
  });
  expect((await submitForm(app, { amount: '6000' })).taxIncluded).toBe(false);
});

test.each([
  ['treatment', 'Aoba Clinic'],
  ['medication', 'Midori Pharmacy'],
  ['transport', ''],
])('the default payee for %s is "%s"', async (category, expected) => {
  const expenses = buildExpenses(
    { category: 'medication', date: '2027-04-01', payee: 'Old Pharmacy' },
    { category: 'medication', date: '2027-04-02', payee: 'Midori Pharmacy' },
    { category: 'medication', date: '2027-04-03', payee: '' },
  );
  const app = await createTestApp({ records: { expenses } });
  expect(await readDefaultPayee(app.repository, category, 'Aoba Clinic')).toBe(
    expected,
  );
});
