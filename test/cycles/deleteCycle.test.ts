import { expect, test } from '@jest/globals';
import { deleteCycle } from '../../src/features/cycles/cycleActions';
import {
  buildEmbryoEntry,
  buildExpense,
  buildMedication,
  buildReimbursement,
  buildVisit,
} from '../support/records';
import { createTestApp } from '../support/testApp';
import { CYCLES, MARCH_CYCLE, OPEN_CYCLE } from './fixtures';

const runDeletion = async (
  { id: cycleId, startDate: date },
  stoppedMedicationIds,
) => {
  const { repository, runAction } = await createTestApp({
    records: {
      cycles: CYCLES,
      visits: [buildVisit({ cycleId, date })],
      embryoEntries: [buildEmbryoEntry()],
      expenses: [
        buildExpense({ cycleId, date, visitId: 'visit', amount: 30_000 }),
      ],
      reimbursements: [
        buildReimbursement({ cycleId, coversFrom: null, coversTo: null }),
      ],
      medications: [buildMedication({ cycleId })],
    },
  });
  await runAction(deleteCycle, { cycleId, stoppedMedicationIds });
  return repository;
};

test('the visits and their embryo entries are deleted', async () => {
  const { visits, embryoEntries } = await runDeletion(MARCH_CYCLE);
  expect([await visits.count(), await embryoEntries.count()]).toEqual([0, 0]);
});

test('the expenses are kept and unlinked', async () => {
  const { expenses } = await runDeletion(MARCH_CYCLE);
  expect(await expenses.list()).toMatchObject([
    { amount: 30_000, cycleId: null, visitId: null },
  ]);
});

test('the remaining cycles are renumbered', async () => {
  const { cycles } = await runDeletion(MARCH_CYCLE);
  expect(await cycles.list()).toEqual([{ ...OPEN_CYCLE, number: 1 }]);
});

test.each([
  ['2027-03-01', '2027-03-28', MARCH_CYCLE],
  ['2027-04-10', '2027-04-20', OPEN_CYCLE],
])(
  'a reimbursement covers %s to %s instead of the cycle',
  async (coversFrom, coversTo, cycle) => {
    const { reimbursements } = await runDeletion(cycle);
    expect(await reimbursements.list()).toMatchObject([
      { cycleId: null, coversFrom, coversTo },
    ]);
  },
);

test('medications keep running by default', async () => {
  const { medications } = await runDeletion(OPEN_CYCLE);
  expect(await medications.list()).toMatchObject([
    { active: true, cycleId: null },
  ]);
});

test('a chosen medication of the deleted cycle is stopped', async () => {
  const { medications } = await runDeletion(OPEN_CYCLE, ['medication']);
  expect(await medications.list()).toMatchObject([
    { active: false, cycleId: null },
  ]);
});
