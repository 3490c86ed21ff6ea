import { expect, test } from '@jest/globals';
import { logDose } from '../../src/features/doses/doseActions';
import { MINUTE_MS } from '../../src/shared/dates/localDate';
import {
  advanceTo,
  bringToForeground,
  buildOneOff,
  createReminderApp,
  listBodies,
  listRingTimes,
  saveRecords,
  MEDICATION_X,
  MEDICATION_Y,
} from './support';

const MIDNIGHT = '2027-04-21T00:00';

/** The first alarms created are late by `delayMinutes`, in order. Later ones are on time. */
const createLateApp = (medications, delayMinutes) =>
  createReminderApp({
    os: 'android',
    medications,
    settings: {
      hasExactAlarms: false,
      getInexactDelayMs: () => (delayMinutes.shift() ?? 0) * MINUTE_MS,
    },
  });

test.each([
  ['repeat', null],
  ['one-shot', '2027-04-20'],
])(
  'the re-plan after one late %s does not lose another',
  async (_, endDate) => {
    const app = await createLateApp(
      [
        { ...MEDICATION_X, endDate },
        { ...MEDICATION_Y, endDate },
      ],
      [20, 35],
    );
    expect(await listRingTimes(app, MIDNIGHT)).toEqual([
      '2027-04-20T21:20',
      '2027-04-20T21:35',
    ]);
  },
);

test('a dose logged while its alarm is late does not ring', async () => {
  const app = await createLateApp([MEDICATION_X], [20]);
  await advanceTo(app, '2027-04-20T21:05');
  await app.runAction(logDose, {
    doseId: 'x/2027-04-20/slot-0',
    status: 'taken',
  });
  expect(await listRingTimes(app, MIDNIGHT)).toEqual([]);
});

test('a medication renamed while its alarm is late rings once, with the new name', async () => {
  const app = await createLateApp([MEDICATION_X], [20]);
  await advanceTo(app, '2027-04-20T21:05');
  await saveRecords(app, { medications: [{ ...MEDICATION_X, name: 'Z' }] });
  expect(listBodies(await advanceTo(app, MIDNIGHT))).toEqual([
    'Z · 150 IU · 21:00 · Tue, 20 Apr',
  ]);
});

test('a late "not yet" does not ring after the dose itself', async () => {
  const app = await createLateApp([buildOneOff('2027-04-20T21:30')], [35]);
  expect(await listRingTimes(app, MIDNIGHT)).toEqual([
    '2027-04-20T21:30',
    '2027-04-20T21:40',
  ]);
});

test('an overdue repeat whose alarm was lost rings again the next day', async () => {
  const app = await createLateApp([MEDICATION_X], [Infinity]);
  await advanceTo(app, '2027-04-20T21:30');
  await bringToForeground(app);
  expect(await listRingTimes(app, '2027-04-22T00:00')).toContain(
    '2027-04-21T21:00',
  );
});
