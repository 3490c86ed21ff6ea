import { expect, test } from '@jest/globals';
import { listMedicationEvents } from '../../src/domain/medications/medicationEvents';
import { changeDose } from '../../src/domain/medications/regimens';
import { sumTakenDoses } from '../../src/domain/medications/takenTotals';
import {
  deleteMedication,
  stopAllMedications,
} from '../../src/features/medications/medicationActions';
import {
  readMedicationsInRange,
  readPastMedications,
  readRunningMedications,
} from '../../src/features/medications/readMedications';
import { buildDoseLog, buildMedication } from '../support/records';
import { createTestApp } from '../support/testApp';
import {
  createMedicationApp,
  createSlots,
  MEDICATION_ID,
} from './medicationApp';

const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const TODAY = '2027-04-20';

const createAppWithCourses = () =>
  createTestApp({
    records: {
      medications: [
        buildMedication({
          id: 'ended',
          startDate: '2027-04-01',
          endDate: '2027-04-19',
        }),
        buildMedication({
          id: 'stopped',
          active: false,
          stoppedAt: '2027-04-15T10:00',
        }),
        buildMedication({ id: 'endsToday', endDate: TODAY }),
        buildMedication({ id: 'planned', startDate: '2027-04-25' }),
      ],
    },
  });

const listIds = medications => medications.map(({ id }) => id);

const listEventLabels = medication =>
  listMedicationEvents(medication, APRIL).map(
    ({ date, type }) => `${date.slice(8)} ${type}`,
  );

test('running medications include one that ends today and one yet to start', async () => {
  const { repository } = await createAppWithCourses();
  expect(listIds(await readRunningMedications(repository, TODAY))).toEqual([
    'endsToday',
    'planned',
  ]);
});

test('past medications are ordered by their last day', async () => {
  const { repository } = await createAppWithCourses();
  expect(listIds(await readPastMedications(repository, TODAY, 5))).toEqual([
    'ended',
    'stopped',
  ]);
});

test('a range excludes courses stopped before it or starting after it', async () => {
  const { repository } = await createAppWithCourses();
  const range = { from: '2027-04-16', to: '2027-04-24' };
  expect(listIds(await readMedicationsInRange(repository, range))).toEqual([
    'ended',
    'endsToday',
  ]);
});

test('Stop all stops only the running medications', async () => {
  const app = await createAppWithCourses();
  expect(await app.runAction(stopAllMedications)).toEqual([
    'endsToday',
    'planned',
  ]);
  expect(await readRunningMedications(app.repository, TODAY)).toEqual([]);
});

const createResumedApp = async () => {
  const app = await createMedicationApp('2027-04-12T10:00', {
    startDate: '2027-04-11',
    endDate: '2027-04-17',
  });
  await app.editMedication({ active: false });
  app.setNow('2027-04-15T10:00');
  await app.editMedication({ active: true });
  return app;
};

test('resuming does not schedule the doses of the pause', async () => {
  const app = await createResumedApp();
  expect(await app.listDoseDays(APRIL.from, APRIL.to)).toEqual([
    11, 12, 16, 17,
  ]);
});

test('a pause gives a stop event and a resume event', async () => {
  const app = await createResumedApp();
  expect(listEventLabels(await app.readMedication())).toEqual([
    '11 started',
    '12 stopped',
    '15 resumed',
    '17 ended',
  ]);
});

test('editing a stopped medication keeps its stop time', async () => {
  const app = await createMedicationApp('2027-04-12T10:00');
  await app.editMedication({ active: false });
  app.setNow('2027-04-20T10:00');
  await app.editMedication({ name: 'Rekovelle' });
  expect((await app.readMedication()).stoppedAt).toBe('2027-04-12T10:00');
});

test('a dose change event has its date and the new amount', () => {
  const medication = changeDose(buildMedication(), {
    dose: 225,
    fromDate: TODAY,
  });
  expect(
    listMedicationEvents(medication, { from: TODAY, to: TODAY }),
  ).toMatchObject([{ type: 'doseChanged', date: TODAY, dose: 225 }]);
});

test('a stop cancels the events planned after it', () => {
  const medication = changeDose(buildMedication({ endDate: '2027-04-25' }), {
    dose: 225,
    fromDate: TODAY,
  });
  expect(
    listEventLabels({
      ...medication,
      active: false,
      stoppedAt: '2027-04-15T10:00',
    }),
  ).toEqual(['12 started', '15 stopped']);
});

test('a course stopped before its start has no events', () => {
  expect(
    listEventLabels(
      buildMedication({ active: false, stoppedAt: '2027-04-10T10:00' }),
    ),
  ).toEqual([]);
});

test('a one-off is a single event with its time', async () => {
  const app = await createMedicationApp('2027-04-20T12:00', {
    frequency: 'once',
    slots: createSlots('21:30'),
  });
  expect(listMedicationEvents(await app.readMedication(), APRIL)).toMatchObject(
    [{ type: 'oneOff', date: TODAY, time: '21:30' }],
  );
});

test('totals merge spellings of a name and never mix units', () => {
  const medications = [
    { id: 'first', name: 'hMG' },
    { id: 'second', name: 'ＨＭＧ' },
  ];
  const logs = [
    buildDoseLog({ medicationId: 'first' }),
    buildDoseLog({ medicationId: 'second' }),
    buildDoseLog({ medicationId: 'second', dose: 1, unit: 'mL' }),
  ];
  expect(sumTakenDoses(medications, logs)).toEqual([
    { name: 'hMG', unit: 'IU', total: 300 },
    { name: 'ＨＭＧ', unit: 'mL', total: 1 },
  ]);
});

test('deleting a medication deletes its logs', async () => {
  const app = await createMedicationApp('2027-04-20T08:00');
  await app.recordDose();
  await app.runAction(deleteMedication, MEDICATION_ID);
  expect(await app.repository.doseLogs.count()).toBe(0);
});
