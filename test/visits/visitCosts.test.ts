import { expect, test } from '@jest/globals';
import { deleteVisit } from '../../src/features/visits/visitActions';
import { readLastFare } from '../../src/features/visits/readVisits';
import { buildExpense, buildVisit } from '../support/records';
import {
  buildCostLine,
  createVisitTestApp,
  openForm,
  submitForm,
} from './visitFormDriver';

const EDIT_PARAMS = { visitId: 'visit' };
const STORED_EXPENSE = buildExpense({
  visitId: 'visit',
  cycleId: 'cycle',
  date: '2027-04-13',
  amount: 6000,
  category: 'test',
  payer: 'partner',
  subsidyEligible: true,
  payee: 'City Lab',
  patient: 'partner',
  coverage: 'selfPaid',
  taxIncluded: false,
  note: 'Receipt 12',
});

const createAppWithCost = (fields = {}) =>
  createVisitTestApp({
    visits: [buildVisit()],
    expenses: [{ ...STORED_EXPENSE, ...fields }],
  });

test('a cost becomes an expense linked to the visit, payable to the clinic', async () => {
  const app = await createVisitTestApp();
  await submitForm(app, {
    id: 'visit',
    clinic: ' Aoba Clinic ',
    costLines: [buildCostLine({ amount: '３０，０００円' })],
  });
  expect(await app.repository.expenses.list()).toMatchObject([
    {
      visitId: 'visit',
      cycleId: 'cycle',
      date: '2027-04-20',
      amount: 30000,
      payee: 'Aoba Clinic',
    },
  ]);
});

test('editing the note leaves every field of the expense unchanged', async () => {
  const app = await createAppWithCost();
  await submitForm(app, { note: 'Edited' }, EDIT_PARAMS);
  expect(await app.repository.expenses.list()).toEqual([STORED_EXPENSE]);
});

test('an expense follows its visit to another date and cycle', async () => {
  const app = await createAppWithCost();
  await submitForm(app, { date: '2027-03-20' }, EDIT_PARAMS);
  expect(await app.repository.expenses.list()).toEqual([
    { ...STORED_EXPENSE, date: '2027-03-20', cycleId: 'march' },
  ]);
});

test('correcting the clinic corrects the payee of its bill', async () => {
  const app = await createAppWithCost({ payee: 'Aoba Clinic' });
  await submitForm(app, { clinic: 'Sakura Clinic' }, EDIT_PARAMS);
  expect(await app.repository.expenses.list()).toMatchObject([
    { payee: 'Sakura Clinic' },
  ]);
});

test.each(['', '0'])('a cost of %p removes the expense', async amount => {
  const app = await createAppWithCost();
  await submitForm(
    app,
    { costLines: [buildCostLine({ amount })] },
    EDIT_PARAMS,
  );
  expect(await app.repository.expenses.count()).toBe(0);
});

test('cost lines reopen in the order that they were entered', async () => {
  const app = await createVisitTestApp();
  const costLines = ['z', 'a', 'm'].map(id =>
    buildCostLine({ id, amount: '100' }),
  );
  await submitForm(app, { id: 'visit', costLines });
  const { initialValues } = await openForm(app, EDIT_PARAMS);
  expect(initialValues.costLines).toEqual(costLines);
});

test('a new visit defaults to the last clinic and payer', async () => {
  const { initialValues } = await openForm(await createAppWithCost());
  expect(initialValues).toMatchObject({
    clinic: 'Aoba Clinic',
    costLines: [{ payer: 'partner' }],
  });
});

test('the last fare belongs to its clinic', async () => {
  const { repository } = await createAppWithCost({
    category: 'transport',
    amount: 640,
  });
  expect(await readLastFare(repository, 'Aoba Clinic')).toMatchObject({
    amount: 640,
  });
  expect(await readLastFare(repository, 'Sakura Clinic')).toBeNull();
});

test('deleting a visit can keep its costs', async () => {
  const app = await createAppWithCost();
  await app.runAction(deleteVisit, {
    visitId: 'visit',
    shouldDeleteCosts: false,
  });
  expect(await app.repository.expenses.list()).toEqual([
    { ...STORED_EXPENSE, visitId: null },
  ]);
});

test('deleting a visit can delete its costs', async () => {
  const app = await createAppWithCost();
  await app.runAction(deleteVisit, {
    visitId: 'visit',
    shouldDeleteCosts: true,
  });
  expect(await app.repository.expenses.count()).toBe(0);
});
