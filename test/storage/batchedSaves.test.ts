import { expect, test } from '@jest/globals';
import {
  createDeleteChange,
  createSaveChange,
} from '../../src/domain/records/changes';
import { buildExpense, buildMedication } from '../support/records';
import { createTestApp } from '../support/testApp';

const createExpenseChange = fields =>
  createSaveChange('expenses', buildExpense(fields));

test('one commit stores more values than a statement has parameters', async () => {
  const { repository } = await createTestApp();
  await repository.commit(
    Array.from({ length: 2001 }, (_, index) =>
      createSaveChange(
        'medications',
        buildMedication({ id: `medication${index}` }),
      ),
    ),
  );
  expect(await repository.medications.count()).toBe(2001);
});

test('the last of two saves of a record in one commit is kept', async () => {
  const { repository } = await createTestApp();
  await repository.commit([
    createExpenseChange({ amount: 1 }),
    createExpenseChange({ amount: 2 }),
  ]);
  expect(await repository.expenses.list()).toMatchObject([{ amount: 2 }]);
});

test('a delete between two saves is applied in order', async () => {
  const { repository } = await createTestApp();
  await repository.commit([
    createExpenseChange({ id: 'first' }),
    createDeleteChange('expenses', 'first'),
    createExpenseChange({ id: 'second' }),
  ]);
  expect(await repository.expenses.list()).toMatchObject([{ id: 'second' }]);
});
