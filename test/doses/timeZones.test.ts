import { expect, test } from '@jest/globals';
import { createMedicationApp, createSlots } from '../medications/medicationApp';
import { setTimeZone } from '../support/timeZone';

const createTokyoApp = (frequency, time) => {
  setTimeZone('Asia/Tokyo');
  return createMedicationApp('2027-04-20T08:00', {
    frequency,
    slots: createSlots(time),
  });
};

test.each([
  ['skipped', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['repeated', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('a %s hour gives one dose', async (_, date, time, scheduledAt) => {
  setTimeZone('America/New_York');
  const app = await createMedicationApp('2027-03-01T12:00', {
    slots: createSlots(time),
  });
  expect(await app.listDoses(date)).toMatchObject([{ scheduledAt }]);
});

test.each([
  ['daily', '21:30'],
  ['once', '02:30'],
])(
  'a %s dose at 21:30 in Tokyo is at %s in Honolulu',
  async (frequency, time) => {
    const app = await createTokyoApp(frequency, '21:30');
    setTimeZone('Pacific/Honolulu');
    expect(await app.listDoses('2027-04-20')).toMatchObject([{ time }]);
  },
);

test('a one-off that a zone change moved to another date can be logged', async () => {
  const app = await createTokyoApp('once', '08:00');
  setTimeZone('Pacific/Honolulu');
  await app.recordDose({ date: '2027-04-19' });
  expect(await app.listStatuses('2027-04-19')).toEqual(['13:00 taken']);
});

test('a taken one-off is not pending on its date in the new zone', async () => {
  const app = await createTokyoApp('once', '08:00');
  await app.recordDose();
  setTimeZone('Pacific/Honolulu');
  expect(await app.listStatuses('2027-04-19')).toEqual([]);
});

test('renaming a one-off in another zone keeps its instant and id', async () => {
  const app = await createTokyoApp('once', '09:00');
  const [{ id, scheduledAt }] = await app.listDoses();
  setTimeZone('Pacific/Honolulu');
  await app.editMedication({ name: 'Ovidrel' });
  expect(await app.listDoses()).toMatchObject([{ id, scheduledAt }]);
});

test('a one-off that was stopped and resumed is still due after a flight west', async () => {
  const app = await createMedicationApp('2027-04-19T12:00', {
    frequency: 'once',
    startDate: '2027-04-20',
    slots: createSlots('21:30'),
  });
  await app.editMedication({ active: false });
  app.setNow('2027-04-20T09:00');
  await app.editMedication({ active: true });
  setTimeZone('Pacific/Honolulu');
  expect(await app.listStatuses('2027-04-20')).toEqual(['02:30 pending']);
});
