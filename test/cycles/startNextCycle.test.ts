import { expect, test } from '@jest/globals';
import { startNextCycle } from '../../src/features/cycles/cycleActions';
import { SaveError } from '../../src/services/storage/repository';
import { buildExpense, buildMedication, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';
import { CYCLES, OPEN_CYCLE } from './fixtures';

const cycleId = OPEN_CYCLE.id;

const TRANSITION = {
  previous: OPEN_CYCLE,
  previousOutcome: 'embryosFrozen',
  next: { id: 'next', startDate: '2027-05-08', treatmentType: 'FET' },
};

const APP_OPTIONS = {
  now: '2027-05-10T12:00',
  records: {
    cycles: CYCLES,
    visits: [
      buildVisit({ id: 'earlier', date: '2027-05-07' }),
      buildVisit({ id: 'later', date: '2027-05-08' }),
    ],
    expenses: [
      buildExpense({
        id: 'earlierBillPaidLate',
        cycleId,
        visitId: 'earlier',
        date: '2027-05-09',
      }),
      buildExpense({
        id: 'laterBill',
        cycleId,
        visitId: 'later',
        date: '2027-05-08',
      }),
      buildExpense({ id: 'earlierPurchase', cycleId, date: '2027-05-07' }),
      buildExpense({ id: 'laterPurchase', cycleId, date: '2027-05-09' }),
    ],
    medications: [
      buildMedication({ id: 'earlier', cycleId }),
      buildMedication({ id: 'later', cycleId, startDate: '2027-05-09' }),
    ],
  },
};

const runTransition = async (overrides = {}) => {
  const app = await createTestApp(APP_OPTIONS);
  const error = await app.runAction(startNextCycle, {
    ...TRANSITION,
    ...overrides,
  });
  return { ...app, error };
};

const listMovedIds = async table =>
  (await table.list({ where: { cycleId: 'next' }, orderBy: ['id'] })).map(
    ({ id }) => id,
  );

test('the open cycle ends the day before the next starts', async () => {
  const { repository } = await runTransition();
  expect(await repository.cycles.list({ orderBy: ['number'] })).toMatchObject([
    { number: 1 },
    { number: 2, endDate: '2027-05-07', outcome: 'embryosFrozen' },
    { ...TRANSITION.next, number: 3, endDate: null, outcome: 'ongoing' },
  ]);
});

test('visits from the start date on move to the next cycle', async () => {
  const { repository } = await runTransition();
  expect(await listMovedIds(repository.visits)).toEqual(['later']);
});

test('an expense follows its visit, or its own date when it has none', async () => {
  const { repository } = await runTransition();
  expect(await listMovedIds(repository.expenses)).toEqual([
    'laterBill',
    'laterPurchase',
  ]);
});

test('a medication can be both stopped and moved', async () => {
  const { repository } = await runTransition({
    stoppedMedicationIds: ['later'],
  });
  expect(await repository.medications.list({ orderBy: ['id'] })).toMatchObject([
    { id: 'earlier', cycleId, active: true },
    { id: 'later', cycleId: 'next', active: false },
  ]);
});

test.each([
  [
    'startTooEarly',
    { next: { ...TRANSITION.next, startDate: OPEN_CYCLE.startDate } },
  ],
  ['outcomeRequired', { previousOutcome: 'ongoing' }],
])('%s is refused and changes nothing', async (code, overrides) => {
  const { repository, error } = await runTransition(overrides);
  expect(error).toMatchObject({ code });
  expect(await repository.cycles.list({ orderBy: ['number'] })).toEqual(CYCLES);
});

test('a repeated submission starts one cycle', async () => {
  const { repository, runAction } = await runTransition();
  expect(await runAction(startNextCycle, TRANSITION)).toBeNull();
  expect(await repository.cycles.count()).toBe(3);
});

test('a failure after the cycles are written rolls them back', async () => {
  const { device, repository, runAction } = await createTestApp(APP_OPTIONS);
  let writeCount = 0;
  device.shouldFailWrite = () => ++writeCount === 4;
  await expect(runAction(startNextCycle, TRANSITION)).rejects.toThrow(
    SaveError,
  );
  expect(await repository.cycles.list({ orderBy: ['number'] })).toEqual(CYCLES);
});
