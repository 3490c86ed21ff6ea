import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { saveVisit } from '../../src/features/visits/visitActions';
import { readVisitFormData } from '../../src/features/visits/visitFormData';
import { createVisitFormSchema } from '../../src/features/visits/visitFormSchema';
import {
  createBlankVisitValues,
  createCostLineValues,
  createPrescriptionValues,
  NO_APPOINTMENT,
} from '../../src/features/visits/visitFormValues';
import { buildCycle } from '../support/records';
import { createTestApp } from '../support/testApp';

export const visitFormSchema = createVisitFormSchema({
  ...createLanguageFormatter('en'),
  currency: '¥',
  customProcedures: [],
});

/** Cycle `march` runs 1–28 March and cycle `cycle` is open from 10 April. Today is 20 April. */
export const createVisitTestApp = (records = {}) =>
  createTestApp({
    records: {
      cycles: [
        buildCycle({
          id: 'march',
          startDate: '2027-03-01',
          endDate: '2027-03-28',
          outcome: 'negative',
        }),
        buildCycle({ number: 2 }),
      ],
      ...records,
    },
  });

export const openForm = (app, params = {}) =>
  readVisitFormData(app.repository, app.services, params);

/** Opens the form with route `params`, applies `edits` to its values, and saves. */
export const submitForm = async (app, edits, params = {}) => {
  const { initialValues, originCycleId } = await openForm(app, params);
  const input = visitFormSchema.parse({ ...initialValues, ...edits });
  return app.runAction(saveVisit, { ...input, originCycleId });
};

export const buildCostLine = fields =>
  createCostLineValues({ id: 'expense', payer: 'me', ...fields });

export const buildPrescriptionRow = (fields = {}) => ({
  ...createPrescriptionValues('prescription'),
  ...fields,
});

export const buildEmbryoRow = (fields = {}) => ({
  id: 'row',
  dayStage: '5',
  grade: '4AA',
  count: '1',
  status: 'frozen',
  fromStorage: false,
  sourceEntryId: null,
  ...fields,
});

export const buildAppointment = fields => ({ ...NO_APPOINTMENT, ...fields });

export const BLANK_VALUES = createBlankVisitValues(
  { date: '2027-04-20', clinic: '', payer: 'me' },
  () => 'id',
);
