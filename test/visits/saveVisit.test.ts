import { describe, expect, test } from '@jest/globals';
import { createScheduleDraft } from '../../src/features/medications/scheduleDraft';
import { readPreferences } from '../../src/features/settings/preferences';
import { SaveError } from '../../src/services/storage/repository';
import { buildVisit } from '../support/records';
import {
  buildAppointment,
  buildCostLine,
  buildEmbryoRow,
  buildPrescriptionRow,
  createVisitTestApp,
  submitForm,
} from './visitFormDriver';

const EDIT_PARAMS = { visitId: 'visit' };
const FULL_VISIT = {
  id: 'visit',
  embryos: [buildEmbryoRow()],
  prescriptions: [
    buildPrescriptionRow({
      name: 'Gonal-f',
      dose: '225',
      unit: 'IU',
      schedule: createScheduleDraft('2027-04-20'),
    }),
  ],
  costLines: [buildCostLine({ amount: '5000' })],
  appointment: buildAppointment({ date: '2027-04-23', time: '09:15' }),
};

const countRows = async ({ repository }) => ({
  visits: await repository.visits.count(),
  embryoEntries: await repository.embryoEntries.count(),
  medications: await repository.medications.count(),
  expenses: await repository.expenses.count(),
});

test('saving the same form twice stores each row once', async () => {
  const app = await createVisitTestApp();
  await Promise.all([submitForm(app, FULL_VISIT), submitForm(app, FULL_VISIT)]);
  expect(await countRows(app)).toEqual({
    visits: 2,
    embryoEntries: 1,
    medications: 1,
    expenses: 1,
  });
});

test.each([1, 2, 3, 4, 5, 6])(
  'a failure at write %i stores nothing',
  async failingWriteNumber => {
    const app = await createVisitTestApp();
    let writeCount = 0;
    app.device.shouldFailWrite = () => ++writeCount === failingWriteNumber;
    await expect(submitForm(app, FULL_VISIT)).rejects.toThrow(SaveError);
    expect(await countRows(app)).toEqual({
      visits: 0,
      embryoEntries: 0,
      medications: 0,
      expenses: 0,
    });
  },
);

test('a typed procedure is offered on later visits', async () => {
  const app = await createVisitTestApp();
  await submitForm(app, { procedures: ['amh'], typedProcedure: ' PRP ' });
  expect((await readPreferences(app.repository)).customProcedures).toEqual([
    'PRP',
  ]);
});

describe('prescriptions', () => {
  test('an unscheduled prescription is stored without a medication', async () => {
    const app = await createVisitTestApp();
    await submitForm(app, {
      prescriptions: [buildPrescriptionRow({ name: 'Clomid' })],
    });
    expect(await app.repository.prescriptions.list()).toMatchObject([
      { name: 'Clomid', dose: null, medicationId: null },
    ]);
  });

  test('a scheduled prescription becomes a medication in the cycle', async () => {
    const app = await createVisitTestApp();
    await submitForm(app, FULL_VISIT);
    expect(await app.repository.medications.list()).toMatchObject([
      {
        name: 'Gonal-f',
        dose: 225,
        unit: 'IU',
        times: ['08:00'],
        cycleId: 'cycle',
        active: true,
      },
    ]);
  });

  test('editing the visit keeps the link to the medication', async () => {
    const app = await createVisitTestApp();
    await submitForm(app, FULL_VISIT);
    const expected = await app.repository.prescriptions.list();
    await submitForm(app, { note: 'Edited' }, EDIT_PARAMS);
    expect(await app.repository.prescriptions.list()).toEqual(expected);
  });
});

describe('the next appointment', () => {
  const createAppWithAppointment = (fields = {}) =>
    createVisitTestApp({
      visits: [
        buildVisit(),
        buildVisit({
          id: 'next',
          date: '2027-04-23',
          isAppointment: true,
          bookedAtVisitId: 'visit',
          note: 'Ask about PGT',
          ...fields,
        }),
      ],
    });

  test('is stored as a planned visit at the same clinic', async () => {
    const app = await createVisitTestApp();
    await submitForm(app, { ...FULL_VISIT, clinic: 'Aoba Clinic' });
    expect(
      await app.repository.visits.list({ where: { isAppointment: true } }),
    ).toMatchObject([
      {
        date: '2027-04-23',
        time: '09:15',
        clinic: 'Aoba Clinic',
        bookedAtVisitId: 'visit',
      },
    ]);
  });

  test('keeps its note when it is moved', async () => {
    const app = await createAppWithAppointment();
    await submitForm(
      app,
      { appointment: buildAppointment({ date: '2027-04-25' }) },
      EDIT_PARAMS,
    );
    expect(await app.repository.visits.get('next')).toMatchObject({
      date: '2027-04-25',
      note: 'Ask about PGT',
    });
  });

  test('is not duplicated when a later visit names it again', async () => {
    const app = await createAppWithAppointment();
    await submitForm(app, {
      appointment: buildAppointment({ date: '2027-04-23', time: '10:30' }),
    });
    expect(
      await app.repository.visits.list({ where: { date: '2027-04-23' } }),
    ).toMatchObject([{ time: '10:30', note: 'Ask about PGT' }]);
  });

  test.each([{ visitType: 'transfer' }, { clinic: 'Midori Clinic' }])(
    'is separate from one on the same day with %j',
    async fields => {
      const app = await createAppWithAppointment(fields);
      await submitForm(app, {
        appointment: buildAppointment({ date: '2027-04-23' }),
      });
      expect(await app.repository.visits.count({ date: '2027-04-23' })).toBe(2);
    },
  );

  test('is deleted when its date is cleared', async () => {
    const app = await createAppWithAppointment();
    await submitForm(
      app,
      { appointment: buildAppointment({ date: null }) },
      EDIT_PARAMS,
    );
    expect(await app.repository.visits.get('next')).toBeNull();
  });

  test('stops being planned when it is saved on its day', async () => {
    const app = await createAppWithAppointment({ date: '2027-04-20' });
    await submitForm(app, {}, { visitId: 'next' });
    expect(await app.repository.visits.get('next')).toMatchObject({
      isAppointment: false,
    });
  });

  test('is unaffected by its booking visit once it has been attended', async () => {
    const app = await createAppWithAppointment({
      date: '2027-04-20',
      isAppointment: false,
    });
    const expected = await app.repository.visits.get('next');
    await submitForm(app, { note: 'Edited' }, EDIT_PARAMS);
    expect(await app.repository.visits.get('next')).toEqual(expected);
  });

  test.each([
    ['2027-04-12', 'notAfterVisit'],
    ['2027-04-19', 'inPast'],
  ])('on %s is refused as %s', async (date, code) => {
    const app = await createVisitTestApp();
    const { error } = await submitForm(app, {
      date: '2027-04-12',
      appointment: buildAppointment({ date }),
    });
    expect(error.code).toBe(code);
  });
});
