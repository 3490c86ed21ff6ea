import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  saveDoseChange,
  saveMedication,
} from '../../src/features/medications/medicationActions';
import {
  medicationFormSchema,
  toFormValues,
} from '../../src/features/medications/medicationForm';
import { readTakenTotals } from '../../src/features/medications/readMedications';
import {
  createMedicationApp,
  createSlots,
  MEDICATION_ID,
} from './medicationApp';

const MOVED_TO_NINE = {
  schedule: { slots: [{ id: 'slot-0', time: '09:00' }] },
};

const createAppWithTakenDose = async schedule => {
  const app = await createMedicationApp('2027-04-20T08:05', schedule);
  await app.recordDose();
  return app;
};

const changeDose = (app, dose, fromDate) =>
  app.runAction(saveDoseChange, {
    medicationId: MEDICATION_ID,
    dose,
    fromDate,
  });

const listAmounts = async (app, from, to) =>
  (await app.listDoses(from, to)).map(({ dose }) => dose);

const replaceTimes = (app, ...times) =>
  app.editMedication({ schedule: { slots: createSlots(...times) } });

test.each([
  ['its time is moved', MOVED_TO_NINE],
  ['its time is replaced', { schedule: { slots: createSlots('21:00') } }],
  ['it is renamed', { name: 'Rekovelle' }],
  ['its dose is edited', { dose: '225' }],
  ['it becomes a one-off', { schedule: { frequency: 'once' } }],
])('a taken dose is not pending again after %s', async (_, changes) => {
  const app = await createAppWithTakenDose();
  expect(await app.editMedication(changes)).toBeNull();
  expect(await app.listStatuses()).toEqual(['08:00 taken']);
});

test('a preset adds only the extra dose to today', async () => {
  const app = await createAppWithTakenDose({ slots: createSlots('07:30') });
  await replaceTimes(app, '08:00', '20:00');
  expect(await app.listStatuses()).toEqual(['07:30 taken', '20:00 pending']);
});

test('a taken time that is removed and later replaced is not pending again', async () => {
  const app = await createAppWithTakenDose({
    slots: createSlots('08:00', '20:00'),
  });
  await replaceTimes(app, '20:00');
  await replaceTimes(app, '09:00', '20:00');
  expect(await app.listStatuses()).toEqual(['08:00 taken', '20:00 pending']);
});

test('a new slot at the time of a taken dose inherits its record', async () => {
  const app = await createAppWithTakenDose();
  const slots = [{ id: 'slot-0', time: '20:00' }, ...createSlots('08:00')];
  await app.editMedication({ schedule: { slots } });
  expect(await app.listStatuses()).toEqual(['08:00 taken', '20:00 pending']);
});

test("replacing a fully taken day's times adds only the difference in count", async () => {
  const timesArbitrary = fc.uniqueArray(
    fc.integer({ min: 10, max: 23 }).map(hour => `${hour}:00`),
    { minLength: 1, maxLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(
      timesArbitrary,
      fc.array(timesArbitrary, { minLength: 1, maxLength: 3 }),
      async (takenTimes, edits) => {
        const app = await createMedicationApp('2027-04-20T09:00', {
          slots: createSlots(...takenTimes),
        });
        for (const index of takenTimes.keys()) await app.recordDose({ index });
        for (const times of edits) await replaceTimes(app, ...times);
        expect(await app.listDoses()).toHaveLength(
          Math.max(takenTimes.length, edits.at(-1).length),
        );
      },
    ),
    { numRuns: 30 },
  );
});

test('an edit leaves the time and dose of earlier days unchanged', async () => {
  const app = await createMedicationApp('2027-04-20T07:00', {
    startDate: '2027-04-19',
  });
  await app.editMedication({ ...MOVED_TO_NINE, dose: '225' });
  expect(await app.listDoses('2027-04-19', '2027-04-20')).toMatchObject([
    { time: '08:00', dose: 150 },
    { time: '09:00', dose: 225 },
  ]);
});

test('saving an unchanged form leaves the record unchanged', async () => {
  const app = await createMedicationApp('2027-04-20T07:00', {
    frequency: 'weekdays',
    weekdays: [5, 2],
    slots: createSlots('20:00', '08:00'),
    startDate: '2027-04-13',
    firstSlotIndex: 1,
    dayCountText: '30',
  });
  const expected = await app.readMedication();
  await app.editMedication({});
  expect(await app.readMedication()).toEqual(expected);
});

test('150 IU for four days and 225 IU for four total 1,500 IU, without the skipped ninth', async () => {
  const app = await createMedicationApp('2027-04-11T07:00');
  for (let day = 11; day <= 19; day += 1) {
    app.setNow(`2027-04-${day}T08:00`);
    if (day === 15) await changeDose(app, 225, '2027-04-15');
    await app.recordDose({ status: day === 19 ? 'skipped' : 'taken' });
  }
  expect(
    await readTakenTotals(app.repository, {
      from: '2027-04-01',
      to: '2027-04-30',
    }),
  ).toEqual([{ name: 'Gonal-f', unit: 'IU', total: 1500 }]);
});

test("a dose change keeps the amount of today's taken dose", async () => {
  const app = await createAppWithTakenDose();
  await changeDose(app, 225, '2027-04-20');
  expect(await listAmounts(app, '2027-04-20', '2027-04-21')).toEqual([
    150, 225,
  ]);
});

test('every second day still counts from the start after a dose change', async () => {
  const app = await createMedicationApp('2027-07-05T12:00', {
    frequency: 'interval',
    startDate: '2027-07-02',
  });
  await changeDose(app, 3, '2027-07-05');
  expect(await app.listDoseDays('2027-07-01', '2027-07-10')).toEqual([
    2, 4, 6, 8, 10,
  ]);
});

test('a moved time applies both before and after a planned dose change', async () => {
  const app = await createAppWithTakenDose();
  await changeDose(app, 225, '2027-04-22');
  await app.editMedication(MOVED_TO_NINE);
  expect(await app.listDoses('2027-04-20', '2027-04-22')).toMatchObject([
    { time: '08:00', dose: 150, status: 'taken' },
    { time: '09:00', dose: 150 },
    { time: '09:00', dose: 225 },
  ]);
});

test.each([
  ['2027-04-23', [150, 150, 225, 300]],
  ['2027-04-22', [150, 150, 300, 300]],
  ['2027-04-21', [150, 300, 300, 300]],
])(
  'with 225 planned from 22 April, 300 from %s gives %j',
  async (fromDate, expected) => {
    const app = await createMedicationApp('2027-04-20T07:00');
    await changeDose(app, 225, '2027-04-22');
    await changeDose(app, 300, fromDate);
    expect(await listAmounts(app, '2027-04-20', '2027-04-23')).toEqual(
      expected,
    );
  },
);

test('a form left open past midnight does not revert a planned dose change', async () => {
  const app = await createMedicationApp('2027-04-20T23:58');
  await changeDose(app, 225, '2027-04-21');
  const values = medicationFormSchema.parse(
    toFormValues(await app.readMedication(), '2027-04-20'),
  );
  app.setNow('2027-04-21T00:02');
  await app.runAction(saveMedication, {
    ...values,
    id: MEDICATION_ID,
    isDoseUnchanged: true,
  });
  expect(await listAmounts(app)).toEqual([225]);
});

test.each([
  ['2027-04-19', 'changeInPast'],
  ['2027-04-25', 'changeAfterEnd'],
])('a dose change from %s is refused with %s', async (fromDate, expected) => {
  const app = await createMedicationApp('2027-04-20T07:00', {
    endDate: '2027-04-24',
  });
  expect(await changeDose(app, 225, fromDate)).toBe(expected);
});

test('a taken dose stays listed after the end date moves before it', async () => {
  const app = await createAppWithTakenDose({ startDate: '2027-04-01' });
  await app.editMedication({ schedule: { endDate: '2027-04-10' } });
  expect(await app.listStatuses()).toEqual(['08:00 taken']);
});

test('extending a finished course does not schedule the days since it ended', async () => {
  const app = await createMedicationApp('2027-04-20T07:00', {
    startDate: '2027-04-10',
    dayCountText: '2',
  });
  await app.editMedication({ schedule: { endDate: '2027-04-21' } });
  expect(await app.listDoseDays('2027-04-01', '2027-04-30')).toEqual([
    10, 11, 20, 21,
  ]);
});

test.each([
  ['once', '2027-04-21', 'oneOffAlreadyTaken'],
  ['daily', '2027-04-21', 'startConflictsWithHistory'],
  ['interval', '2027-04-19', 'startConflictsWithHistory'],
  ['interval', '2027-04-18', null],
  ['daily', '2027-04-19', null],
])(
  'moving the start of a taken %s course to %s returns %s',
  async (frequency, startDate, expected) => {
    const app = await createAppWithTakenDose({ frequency });
    expect(await app.editMedication({ schedule: { startDate } })).toBe(
      expected,
    );
  },
);

test('a course with earlier days cannot become a one-off', async () => {
  const app = await createMedicationApp('2027-04-20T07:00', {
    startDate: '2027-04-10',
  });
  expect(await app.editMedication({ schedule: { frequency: 'once' } })).toBe(
    'frequencyLocked',
  );
});

test('editing the dose keeps a planned return to the previous amount', async () => {
  const app = await createMedicationApp('2027-04-20T07:00');
  await changeDose(app, 225, '2027-04-22');
  await changeDose(app, 150, '2027-04-23');
  await app.editMedication({ dose: '175' });
  expect(await listAmounts(app, '2027-04-20', '2027-04-23')).toEqual([
    175, 175, 225, 150,
  ]);
});

test.each([
  ['skipped', ['21:30 skipped', '23:00 pending']],
  ['taken', ['21:30 taken']],
])('moving a %s one-off to a later time gives %j', async (status, expected) => {
  const app = await createMedicationApp('2027-04-20T21:30', {
    frequency: 'once',
    slots: createSlots('21:30'),
  });
  await app.recordDose({ status });
  await app.editMedication({
    schedule: { slots: [{ id: 'slot-0', time: '23:00' }] },
  });
  await app.editMedication({ name: 'Ovidrel' });
  expect(await app.listStatuses()).toEqual(expected);
});
