import fc from 'fast-check';
import { FREQUENCIES } from '../../src/domain/records/medication';
import { EMBRYO_STATUSES } from '../../src/domain/records/visit';
import { CYCLE_FIX_TYPES } from '../../src/domain/visits/placement';
import { readDoses } from '../../src/features/doses/readDoses';
import {
  createBlankFormValues,
  medicationFormSchema,
  toFormValues,
} from '../../src/features/medications/medicationForm';
import { createScheduleDraft } from '../../src/features/medications/scheduleDraft';
import { createVisitDraft } from '../../src/features/visits/visitDrafts';
import {
  HOUR_MS,
  shiftDate,
  toLocalDate,
} from '../../src/shared/dates/localDate';
import { ACTIONS } from '../faultInjection/actionCases';
import { createSlots } from '../medications/medicationApp';
import {
  buildCycle,
  buildExpense,
  buildReimbursement,
} from '../support/records';
import { setTimeZone } from '../support/timeZone';
import {
  buildAppointment,
  buildCostLine,
  buildEmbryoRow,
  buildPrescriptionRow,
  openForm,
  submitForm,
} from '../visits/visitFormDriver';

const buildSchedule = ({ date, laterDate, frequency, times, isOpenEnded }) => ({
  ...createScheduleDraft(date),
  frequency,
  weekdays: [0, 1, 2, 3, 4, 5],
  slots: createSlots(...times),
  endDate: isOpenEnded ? null : laterDate,
});

const buildVisitEdits = async (step, values) => {
  const { id, date, laterDate, cycleFix, visitType, isOpenEnded } = step;
  const source = await step.pickRow('embryoEntries', { status: 'frozen' });
  return {
    date,
    cycleFix,
    visitType,
    isEmbryoReport: visitType === 'consult',
    embryos: [
      ...values.embryos.slice(-1),
      buildEmbryoRow({
        id,
        status: step.embryoStatus,
        fromStorage: true,
        sourceEntryId: source?.id ?? null,
      }),
    ],
    prescriptions: [
      buildPrescriptionRow({
        id,
        name: 'Lutinus',
        dose: '1',
        schedule: buildSchedule(step),
      }),
    ],
    costLines: [...values.costLines, buildCostLine({ id, amount: '640' })],
    appointment: buildAppointment({
      date: isOpenEnded ? null : laterDate,
      cycleFix: step.appointmentFix,
    }),
  };
};

/** Each submits what its screen would, and does nothing when the screen would not offer it. */
const STEP_RUNNERS = {
  advanceClock: async ({ device }, { dayCount }) => {
    device.now = new Date(device.now.getTime() + dayCount * 7 * HOUR_MS);
  },
  changeTimeZone: async (_, { timeZone }) => setTimeZone(timeZone),

  saveCycle: async (
    app,
    { id, date, laterDate, isOpenEnded, pickEditedRow },
  ) => {
    const cycle = buildCycle({
      id: (await pickEditedRow('cycles'))?.id ?? id,
      startDate: date,
      endDate: isOpenEnded ? null : laterDate,
      outcome: 'negative',
    });
    await app.runAction(ACTIONS.saveCycle, { cycle });
  },
  startNextCycle: async (app, { id, date, pickRow, medicationIds }) => {
    const previous = await pickRow('cycles', { endDate: null });
    if (!previous) return;
    await app.runAction(ACTIONS.startNextCycle, {
      previous,
      previousOutcome: 'negative',
      next: { id, startDate: date, treatmentType: 'FET' },
      stoppedMedicationIds: medicationIds,
    });
  },
  deleteCycle: async (app, { pickEditedRow, medicationIds }) => {
    const cycle = await pickEditedRow('cycles');
    if (!cycle) return;
    await app.runAction(ACTIONS.deleteCycle, {
      cycleId: cycle.id,
      stoppedMedicationIds: medicationIds,
    });
  },

  saveVisit: async (app, step) => {
    const visitId = (await step.pickEditedRow('visits'))?.id;
    const { initialValues } = await openForm(app, { visitId });
    await submitForm(app, await buildVisitEdits(step, initialValues), {
      visitId,
    });
  },
  saveDraft: async (app, step) => {
    const visitId = (await step.pickRow('visits'))?.id;
    const { initialValues } = await openForm(app, { visitId });
    const values = {
      ...initialValues,
      ...(await buildVisitEdits(step, initialValues)),
    };
    await app.runAction(
      ACTIONS.saveVisitDraft,
      createVisitDraft(visitId, values, initialValues),
    );
  },
  submitDraft: async (app, { pickRow }) => {
    const visitId = (await pickRow('drafts'))?.value.visitId;
    const { draft } = await openForm(app, { visitId });
    await submitForm(app, draft?.changedValues, { visitId });
  },
  deleteVisit: async (app, { pickEditedRow, shouldDeleteCosts }) => {
    const visit = await pickEditedRow('visits');
    if (!visit) return;
    await app.runAction(ACTIONS.deleteVisit, {
      visitId: visit.id,
      shouldDeleteCosts,
    });
  },

  saveExpense: async (app, { id, date, pickRow, pickEditedRow }) => {
    const { visitId, ...fields } =
      (await pickEditedRow('expenses')) ?? buildExpense({ id });
    const cycleId = (await pickRow('cycles'))?.id ?? null;
    await app.runAction(ACTIONS.saveExpense, { ...fields, date, cycleId });
  },
  saveReimbursement: async (app, { id, pickRow }) => {
    const cycleId = (await pickRow('cycles'))?.id ?? null;
    await app.runAction(
      ACTIONS.saveReimbursement,
      buildReimbursement({ id, cycleId }),
    );
  },

  saveMedication: async (app, step) => {
    const stored = await step.pickEditedRow('medications');
    const values = medicationFormSchema.parse({
      ...(stored
        ? toFormValues(stored, step.today)
        : createBlankFormValues(step.today)),
      name: 'Gonal-f',
      dose: '150',
      schedule: buildSchedule(step),
    });
    await app.runAction(ACTIONS.saveMedication, {
      ...values,
      id: stored?.id ?? step.id,
    });
  },
  changeDose: async (app, { date, medicationIds: [medicationId] }) => {
    if (!medicationId) return;
    await app.runAction(ACTIONS.saveDoseChange, {
      medicationId,
      dose: 225,
      fromDate: date,
    });
  },
  stopMedication: (app, { medicationIds }) =>
    app.runAction(ACTIONS.stopMedications, medicationIds),
  resumeMedication: (app, { medicationIds }) =>
    app.runAction(ACTIONS.resumeMedications, medicationIds),
  deleteMedication: async (app, { pickEditedRow }) => {
    const medication = await pickEditedRow('medications');
    if (medication)
      await app.runAction(ACTIONS.deleteMedication, medication.id);
  },
  recordDose: async (app, { today, rowIndex, doseAction, doseStatus }) => {
    const doses = await readDoses(app.repository, {
      from: shiftDate(today, -1),
      to: today,
    });
    const doseId = doses[rowIndex % doses.length]?.id;
    if (!doseId) return;
    await app.runAction(
      ACTIONS[doseAction],
      doseAction === 'logDose'
        ? { doseId, status: doseStatus, isEarlyConfirmed: true }
        : doseId,
    );
  },
};

/** A step's name and every parameter that any runner reads. */
export const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEP_RUNNERS)),
  rowIndex: fc.nat(10),
  isEdit: fc.boolean(),
  dayOffset: fc.integer({ min: -25, max: 15 }),
  dayCount: fc.integer({ min: 1, max: 30 }),
  isOpenEnded: fc.boolean(),
  shouldDeleteCosts: fc.boolean(),
  cycleFix: fc.constantFrom(...CYCLE_FIX_TYPES),
  appointmentFix: fc.constantFrom(...CYCLE_FIX_TYPES),
  visitType: fc.constantFrom('consult', 'retrieval', 'transfer'),
  embryoStatus: fc.constantFrom(...EMBRYO_STATUSES),
  frequency: fc.constantFrom(...FREQUENCIES),
  times: fc.subarray(['00:00', '08:00', '23:59'], { minLength: 1 }),
  doseAction: fc.constantFrom('logDose', 'undoDose', 'snoozeDose'),
  doseStatus: fc.constantFrom('taken', 'skipped'),
  timeZone: fc.constantFrom('Asia/Tokyo', 'Pacific/Honolulu', 'Europe/London'),
});

export const runStep = async (app, step) => {
  const pickRow = async (table, where = {}) => {
    const rows = await app.repository[table].list({ where });
    return rows[step.rowIndex % rows.length];
  };
  const today = toLocalDate(app.device.now);
  const date = shiftDate(today, step.dayOffset);
  const medication = await pickRow('medications');
  await STEP_RUNNERS[step.name](app, {
    ...step,
    id: app.services.createId(),
    today,
    date,
    laterDate: shiftDate(date, step.dayCount),
    medicationIds: medication ? [medication.id] : [],
    pickRow,
    pickEditedRow: table => (step.isEdit ? pickRow(table) : undefined),
  });
};
