import { expect, test } from '@jest/globals';
import {
  correctDose,
  logDose,
  undoDose,
} from '../../src/features/doses/doseActions';
import { stopMedications } from '../../src/features/medications/medicationActions';
import {
  createMedicationApp,
  createSlots,
  MEDICATION_ID,
} from '../medications/medicationApp';

const DOSE_ID = `${MEDICATION_ID}/2027-04-20/slot-0`;
const ONE_OFF = { frequency: 'once', slots: createSlots('21:30') };

const toIsoString = dateTime => new Date(dateTime).toISOString();

test('no log is stored before the first action on a dose', async () => {
  const app = await createMedicationApp('2027-04-20T15:00');
  expect(await app.listStatuses()).toEqual(['08:00 pending']);
  expect(await app.repository.doseLogs.count()).toBe(0);
});

test('a second Taken keeps the time of the first', async () => {
  const app = await createMedicationApp('2027-04-20T08:04');
  await app.recordDose();
  app.setNow('2027-04-20T08:05');
  await app.recordDose();
  expect(await app.listDoses()).toMatchObject([
    { status: 'taken', takenAt: toIsoString('2027-04-20T08:04') },
  ]);
});

test('Skip does not overwrite a taken dose', async () => {
  const app = await createMedicationApp('2027-04-20T08:04');
  await app.recordDose();
  await app.recordDose({ status: 'skipped' });
  expect(await app.listStatuses()).toEqual(['08:00 taken']);
});

test('logging the 23:00 dose at 00:10 leaves the new day pending', async () => {
  const app = await createMedicationApp('2027-04-20T12:00', {
    slots: createSlots('23:00'),
  });
  app.setNow('2027-04-21T00:10');
  await app.recordDose({ date: '2027-04-20' });
  expect(await app.listStatuses('2027-04-20')).toEqual(['23:00 taken']);
  expect(await app.listStatuses()).toEqual(['23:00 pending']);
});

test.each([
  ['a day before the start', `${MEDICATION_ID}/2027-04-19/slot-0`],
  ['an unknown slot', `${MEDICATION_ID}/2027-04-20/slot-9`],
  ['a deleted medication', 'deleted/2027-04-20/slot-0'],
  ['a malformed id', 'malformed'],
])('logging %s writes nothing', async (_, doseId) => {
  const app = await createMedicationApp('2027-04-20T08:00');
  expect(await app.runAction(logDose, { doseId, status: 'taken' })).toBe(
    'notScheduled',
  );
  expect(await app.repository.doseLogs.count()).toBe(0);
});

test('a dose that a stop has unscheduled cannot be logged', async () => {
  const app = await createMedicationApp('2027-04-20T07:00');
  await app.runAction(stopMedications, [MEDICATION_ID]);
  expect(
    await app.runAction(logDose, { doseId: DOSE_ID, status: 'taken' }),
  ).toBe('notScheduled');
});

test('a dose that is skipped, undone and taken has the time it was taken', async () => {
  const app = await createMedicationApp('2027-04-20T08:05');
  await app.recordDose({ status: 'skipped' });
  await app.runAction(undoDose, DOSE_ID);
  app.setNow('2027-04-20T09:30');
  await app.recordDose();
  expect(await app.listDoses()).toMatchObject([
    { takenAt: toIsoString('2027-04-20T09:30') },
  ]);
});

test.each([
  ['2027-04-20T08:00', '2027-04-20T23:59', 'pending'],
  ['2027-04-21T07:00', '2027-04-21T23:59', 'pending'],
  ['2027-04-20T08:00', '2027-04-21T00:01', 'taken'],
])(
  'a dose logged at %s and undone at %s is %s',
  async (loggedAt, undoneAt, status) => {
    const app = await createMedicationApp(loggedAt, {
      startDate: '2027-04-20',
    });
    await app.recordDose({ date: '2027-04-20' });
    app.setNow(undoneAt);
    await app.runAction(undoDose, DOSE_ID);
    expect(await app.listDoses('2027-04-20')).toMatchObject([{ status }]);
  },
);

test.each([
  ['21:14', 'tooEarly'],
  ['21:15', 'logged'],
])('logging a 21:30 one-off at %s returns %s', async (time, expected) => {
  const app = await createMedicationApp(`2027-04-20T${time}`, ONE_OFF);
  expect(await app.recordDose()).toBe(expected);
});

test('an early one-off is logged once confirmed', async () => {
  const app = await createMedicationApp('2027-04-20T19:00', ONE_OFF);
  await app.recordDose({ isEarlyConfirmed: true });
  expect(await app.listStatuses()).toEqual(['21:30 taken']);
});

const createTakenCorrection = takenAt => ({
  doseId: DOSE_ID,
  status: 'taken',
  takenAt: new Date(takenAt),
  amount: 175,
});

test('a correction fills in an earlier dose with its time and amount', async () => {
  const app = await createMedicationApp('2027-04-25T12:00', {
    startDate: '2027-04-20',
  });
  await app.runAction(correctDose, createTakenCorrection('2027-04-20T08:20'));
  expect(await app.listDoses('2027-04-20')).toMatchObject([
    { status: 'taken', dose: 175, takenAt: toIsoString('2027-04-20T08:20') },
  ]);
});

test('a correction with a future time is refused', async () => {
  const app = await createMedicationApp('2027-04-20T09:00');
  expect(
    await app.runAction(correctDose, createTakenCorrection('2027-04-20T09:01')),
  ).toBe('takenInFuture');
  expect(await app.listStatuses()).toEqual(['08:00 pending']);
});

test('a correction clears a record after Undo has expired', async () => {
  const app = await createMedicationApp('2027-04-20T08:00');
  await app.recordDose();
  app.setNow('2027-04-25T12:00');
  await app.runAction(correctDose, { doseId: DOSE_ID, status: 'pending' });
  expect(await app.listStatuses('2027-04-20')).toEqual(['08:00 pending']);
});
