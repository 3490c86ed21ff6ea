import { logDose } from '../../src/features/doses/doseActions';
import { readDoses } from '../../src/features/doses/readDoses';
import { saveMedication } from '../../src/features/medications/medicationActions';
import {
  createBlankFormValues,
  medicationFormSchema,
  toFormValues,
} from '../../src/features/medications/medicationForm';
import { toLocalDate } from '../../src/shared/dates/localDate';
import { createTestApp } from '../support/testApp';

export const MEDICATION_ID = 'medication';

export const createSlots = (...times) =>
  times.map(time => ({ id: null, time }));

/** An app with one medication, Gonal-f 150 IU, saved at `now` through the form's schema. */
export const createMedicationApp = async (now, schedule = {}) => {
  const app = await createTestApp({ now });
  const getToday = () => toLocalDate(app.device.now);
  const readMedication = () => app.repository.medications.get(MEDICATION_ID);
  const listDoses = (from = getToday(), to = from) =>
    readDoses(app.repository, { from, to });

  const submitForm = (values, changes) =>
    app.runAction(saveMedication, {
      id: MEDICATION_ID,
      ...medicationFormSchema.parse({
        ...values,
        ...changes,
        schedule: { ...values.schedule, ...changes.schedule },
      }),
    });

  await submitForm(createBlankFormValues(getToday()), {
    name: 'Gonal-f',
    dose: '150',
    unit: 'IU',
    schedule,
  });

  return {
    ...app,
    readMedication,
    listDoses,
    setNow: dateTime => {
      app.device.now = new Date(dateTime);
    },
    /** For example `['08:00 taken']`. */
    listStatuses: async date =>
      (await listDoses(date)).map(({ time, status }) => `${time} ${status}`),
    /** The day of the month of each dose. */
    listDoseDays: async (from, to) =>
      (await listDoses(from, to)).map(({ date }) => Number(date.slice(8))),
    editMedication: async changes =>
      submitForm(toFormValues(await readMedication(), getToday()), changes),
    /** Logs the dose at `index` on `date`; by default, takes today's first. */
    recordDose: async ({ date = getToday(), index = 0, ...input } = {}) =>
      app.runAction(logDose, {
        doseId: (await listDoses(date))[index].id,
        status: 'taken',
        ...input,
      }),
  };
};
