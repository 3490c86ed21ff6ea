import { expect, test } from '@jest/globals';
import { RECORD_SCHEMAS, TABLE_NAMES } from '../../src/domain/records/tables';
import { SaveError } from '../../src/services/storage/repository';
import {
  buildCycle,
  buildExpense,
  buildMedication,
  buildVisit,
  createSeedChanges,
} from '../support/records';
import { createTestApp } from '../support/testApp';

test.each(TABLE_NAMES)(
  'the columns of %s match its record schema',
  async table => {
    const { device } = await createTestApp();
    const columns = device.database.selectValues(
      'SELECT name FROM pragma_table_info(?)',
      [table],
    );
    expect([...columns].sort()).toEqual(
      Object.keys(RECORD_SCHEMAS[table].shape).sort(),
    );
  },
);

test('a record round-trips with its booleans, arrays and nulls', async () => {
  const medication = buildMedication({
    times: ['08:00', '21:00'],
    endDate: '2027-04-13',
  });
  const { repository } = await createTestApp({
    records: { medications: [medication] },
  });
  expect(await repository.medications.get(medication.id)).toEqual(medication);
});

test('SQL in user text is stored as text', async () => {
  const note = "'); DROP TABLE cycles; --";
  const { repository } = await createTestApp({
    records: { cycles: [buildCycle({ note })] },
  });
  expect(await repository.cycles.count({ note })).toBe(1);
});

test('updating a parent keeps its children', async () => {
  const { repository } = await createTestApp({
    records: { cycles: [buildCycle()], visits: [buildVisit()] },
  });
  await repository.cycles.save(buildCycle({ note: 'edited' }));
  expect(await repository.visits.count()).toBe(1);
});

test('a foreign-key violation rolls back the whole commit', async () => {
  const { repository } = await createTestApp();
  const changes = createSeedChanges({
    cycles: [buildCycle()],
    visits: [buildVisit({ cycleId: 'missing' })],
  });
  await expect(repository.commit(changes)).rejects.toThrow(SaveError);
  expect(await repository.cycles.count()).toBe(0);
});

test('aggregate sums each group within an inclusive range', async () => {
  const expenses = [
    buildExpense({ id: 'first', date: '2027-01-01', amount: 100 }),
    buildExpense({ id: 'last', date: '2027-01-31', amount: 20 }),
    buildExpense({ id: 'outside', date: '2027-02-01', amount: 3 }),
  ];
  const { repository } = await createTestApp({ records: { expenses } });
  const groups = await repository.expenses.aggregate({
    where: { date: { from: '2027-01-01', to: '2027-01-31' } },
    groupColumns: ['subsidyEligible'],
    sumColumn: 'amount',
  });
  expect(groups).toEqual([{ subsidyEligible: false, total: 120, rowCount: 2 }]);
});
