import { expect, test } from '@jest/globals';
import { saveCycle } from '../../src/features/cycles/cycleActions';
import { formatCycleError } from '../../src/features/cycles/cycleWording';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { buildCycle, buildMedication, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';
import { CYCLES, MARCH_CYCLE, OPEN_CYCLE } from './fixtures';

const records = {
  cycles: CYCLES,
  visits: [buildVisit({ cycleId: MARCH_CYCLE.id, date: '2027-03-05' })],
  medications: [buildMedication()],
};

const buildEndedCycle = (startDate, endDate) =>
  buildCycle({ id: 'new', startDate, endDate, outcome: 'negative' });

const ENDED_AS_POSITIVE = {
  ...OPEN_CYCLE,
  endDate: '2027-04-20',
  outcome: 'positive',
};

test.each([
  [
    'a start inside another cycle',
    buildEndedCycle('2027-03-20', '2027-04-05'),
    'overlap Cycle 1 (1 – 28 Mar 2027)',
  ],
  [
    'a start on the last day of another cycle',
    buildEndedCycle('2027-03-28', '2027-04-05'),
    'overlap Cycle 1',
  ],
  [
    'a range that encloses another cycle',
    buildEndedCycle('2027-02-20', '2027-04-05'),
    'overlap Cycle 1',
  ],
  [
    'a range after the start of the open cycle',
    buildEndedCycle('2027-06-01', '2027-06-28'),
    'overlap Cycle 2, which is open',
  ],
  [
    'a second open cycle',
    buildCycle({ id: 'new', startDate: '2027-05-08' }),
    'Cycle 2 is still open',
  ],
  [
    'an end before the start',
    buildEndedCycle('2027-02-10', '2027-02-09'),
    'before the start date',
  ],
  [
    'an ended cycle without an outcome',
    { ...OPEN_CYCLE, endDate: '2027-04-20' },
    'Choose an outcome',
  ],
  [
    'a start after a visit',
    { ...MARCH_CYCLE, startDate: '2027-03-06' },
    'visit on 5 Mar 2027 (Monitoring)',
  ],
  [
    'an end before a visit',
    { ...MARCH_CYCLE, endDate: '2027-03-04' },
    'visit on 5 Mar 2027 (Monitoring)',
  ],
])('%s is refused', async (_, cycle, expectedMessage) => {
  const { runAction, repository } = await createTestApp({ records });
  const error = await runAction(saveCycle, { cycle });
  expect(formatCycleError(createLanguageFormatter('en'), error)).toContain(
    expectedMessage,
  );
  expect(await repository.cycles.list({ orderBy: ['number'] })).toEqual(CYCLES);
});

test.each([
  [
    'a later start that keeps every visit',
    { ...MARCH_CYCLE, startDate: '2027-03-02' },
  ],
  ['an open cycle with an outcome', { ...OPEN_CYCLE, outcome: 'positive' }],
  [
    'an end on the day before the next cycle',
    { ...MARCH_CYCLE, endDate: '2027-04-09' },
  ],
])('%s is saved', async (_, cycle) => {
  const { runAction, repository } = await createTestApp({ records });
  await runAction(saveCycle, { cycle });
  expect(await repository.cycles.get(cycle.id)).toEqual(cycle);
});

test('back-filling February renumbers the later cycles', async () => {
  const { runAction, repository } = await createTestApp({ records });
  await runAction(saveCycle, {
    cycle: buildEndedCycle('2027-02-01', '2027-02-26'),
  });
  expect(
    await repository.cycles.list({ orderBy: ['startDate'] }),
  ).toMatchObject([
    { id: 'new', number: 1 },
    { id: MARCH_CYCLE.id, number: 2 },
    { id: OPEN_CYCLE.id, number: 3 },
  ]);
});

test('ending a cycle leaves medications running by default', async () => {
  const { runAction, repository } = await createTestApp({ records });
  await runAction(saveCycle, { cycle: ENDED_AS_POSITIVE });
  expect(await repository.medications.list()).toMatchObject([{ active: true }]);
});

test('ending a cycle stops the chosen medications', async () => {
  const { runAction, repository } = await createTestApp({ records });
  await runAction(saveCycle, {
    cycle: ENDED_AS_POSITIVE,
    stoppedMedicationIds: ['medication'],
  });
  expect(await repository.medications.list()).toMatchObject([
    { active: false, stoppedAt: '2027-04-20T12:00' },
  ]);
});
