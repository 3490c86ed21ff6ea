import { expect, test } from '@jest/globals';
import { readCycleList } from '../../src/features/cycles/cycleList';
import {
  formatCycleDates,
  formatTreatmentOrdinal,
} from '../../src/features/cycles/cycleWording';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { buildCycle, buildExpense, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';
import { CYCLES, MARCH_CYCLE, OPEN_CYCLE } from './fixtures';

const readItems = async records => {
  const { repository } = await createTestApp({
    records: { cycles: CYCLES, ...records },
  });
  return readCycleList(repository, '2027-04-20');
};

test('the visit count excludes planned visits', async () => {
  const visits = [
    buildVisit({ id: 'past' }),
    buildVisit({ id: 'today', date: '2027-04-20' }),
    buildVisit({ id: 'appointment', date: '2027-04-20', isAppointment: true }),
    buildVisit({ id: 'future', date: '2027-04-23' }),
  ];
  expect(await readItems({ visits })).toMatchObject([
    { visitCount: 2 },
    { visitCount: 0 },
  ]);
});

test('the total goes by cycleId, not by date', async () => {
  const expenses = [
    buildExpense({ id: 'paidLate', cycleId: MARCH_CYCLE.id, amount: 3000 }),
    buildExpense({ id: 'unlinked' }),
  ];
  expect(await readItems({ expenses })).toMatchObject([
    { totalCost: 0 },
    { totalCost: 3000 },
  ]);
});

test('cycles are ranked within their treatment type', async () => {
  const cycles = ['IUI', 'timing', 'IUI'].map((treatmentType, index) => ({
    ...MARCH_CYCLE,
    id: `cycle-${index}`,
    number: index + 1,
    startDate: `2027-0${index + 1}-01`,
    endDate: `2027-0${index + 1}-28`,
    treatmentType,
  }));
  const items = await readItems({ cycles });
  expect(items.map(item => item.treatmentOrdinal)).toEqual([2, 1, 1]);
});

test.each([
  ['en', 1, '1st IUI'],
  ['en', 3, '3rd IUI'],
  ['en', 12, '12th IUI'],
  ['en', 22, '22nd IUI'],
  ['ja', 3, '人工授精 3回目'],
])('in %s, rank %i reads "%s"', (language, treatmentOrdinal, expected) => {
  const cycle = buildCycle({ treatmentType: 'IUI' });
  expect(
    formatTreatmentOrdinal(createLanguageFormatter(language), {
      cycle,
      treatmentOrdinal,
    }),
  ).toBe(expected);
});

test('a cycle that has not started says when it starts', () => {
  expect(
    formatCycleDates(createLanguageFormatter('en'), OPEN_CYCLE, '2027-04-07'),
  ).toBe('Starts 10 Apr 2027');
});
