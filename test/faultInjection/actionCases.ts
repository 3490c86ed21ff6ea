import { backupSettingsSchema } from '../../src/domain/backup/backupContents';
import { DEFAULT_PREFERENCES } from '../../src/domain/records/settings';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import * as conditionActions from '../../src/features/condition/conditionActions';
import * as expenseActions from '../../src/features/costs/expenseActions';
import * as reimbursements from '../../src/features/costs/reimbursements';
import * as repayments from '../../src/features/costs/repayments';
import * as cycleActions from '../../src/features/cycles/cycleActions';
import * as doseActions from '../../src/features/doses/doseActions';
import * as medicationActions from '../../src/features/medications/medicationActions';
import { completeOnboarding } from '../../src/features/onboarding/completeOnboarding';
import * as taxActions from '../../src/features/paperwork/taxActions';
import { snoozeDose } from '../../src/features/reminders/snoozeDose';
import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { savePreferences } from '../../src/features/settings/preferences';
import { saveSecureSettings } from '../../src/features/settings/secureSettings';
import { removeCustomProcedure } from '../../src/features/visits/customProcedures';
import * as visitActions from '../../src/features/visits/visitActions';
import * as visitDrafts from '../../src/features/visits/visitDrafts';
import { buildRestoreRequest } from '../support/backup';
import { buildCompleteLog } from '../support/completeLog';
import {
  buildConditionLog,
  buildCycle,
  buildDoseLog,
  buildEmbryoEntry,
  buildExpense,
  buildMedication,
  buildPrescription,
  buildReimbursement,
  buildRepayment,
  buildVisit,
} from '../support/records';

export const ACTIONS = {
  ...conditionActions,
  ...cycleActions,
  ...doseActions,
  ...expenseActions,
  ...medicationActions,
  ...reimbursements,
  ...repayments,
  ...taxActions,
  ...visitActions,
  ...visitDrafts,
  completeOnboarding,
  deleteAllData,
  removeCustomProcedure,
  restoreBackup,
  savePreferences,
  saveSecureSettings,
  snoozeDose,
};

const TODAY = '2027-04-20';
const TAKEN_DOSE_ID = `medication/${TODAY}/slot-0`;
const PENDING_DOSE_ID = `medication/${TODAY}/slot-1`;
const UNRECORDED_DOSE_ID = 'medication/2027-04-19/slot-1';

const NEXT_CYCLE = {
  id: 'next',
  startDate: '2027-04-12',
  treatmentType: 'FET',
};

const SCHEDULE = {
  frequency: 'daily',
  intervalDays: 1,
  weekdays: [],
  startDate: '2027-04-12',
  startTime: null,
  endDate: null,
  slots: [{ id: null, time: '15:00' }],
};

const VISIT_INPUT = {
  ...buildVisit({ id: 'new-visit', date: '2027-04-03', procedures: ['Yoga'] }),
  cycleFix: 'extend',
  eggs: { eggsRetrieved: 5, eggsMature: 4, eggsFertilised: 3 },
  embryos: [buildEmbryoEntry({ id: 'new-embryo' })],
  isEmbryoReport: false,
  prescriptions: [
    {
      ...buildPrescription({ id: 'new-prescription', name: 'Lutinus' }),
      schedule: SCHEDULE,
    },
  ],
  costLines: [
    buildExpense({ id: 'bill' }),
    buildExpense({ id: 'fare', category: 'transport' }),
  ],
  appointment: {
    date: '2027-04-25',
    time: '10:00',
    visitType: 'monitoring',
    cycleFix: null,
  },
};

const BACKUP = {
  createdAt: '2027-04-15T00:00:00.000Z',
  settings: backupSettingsSchema.parse({
    ...DEFAULT_PREFERENCES,
    partnerName: 'Ren',
    currency: '$',
  }),
  records: {
    cycles: [buildCycle()],
    visits: [buildVisit()],
    embryoEntries: [buildEmbryoEntry()],
    medications: [buildMedication({ name: 'Lutinus', times: ['15:00'] })],
    prescriptions: [buildPrescription()],
    doseLogs: [buildDoseLog()],
    expenses: [buildExpense()],
    repayments: [buildRepayment()],
    reimbursements: [buildReimbursement()],
    conditionLogs: [buildConditionLog({ mood: 5 })],
  },
};

/** For each action, an input that changes the log of buildCompleteLog. */
export const ACTION_INPUTS = {
  completeOnboarding: NEXT_CYCLE,
  saveCycle: {
    cycle: buildCycle({
      id: 'earliest',
      startDate: '2027-02-01',
      endDate: '2027-02-25',
      outcome: 'negative',
    }),
    stoppedMedicationIds: ['medication'],
  },
  startNextCycle: {
    previous: buildCompleteLog().cycles.at(-1),
    previousOutcome: 'cancelled',
    next: NEXT_CYCLE,
    stoppedMedicationIds: ['medication'],
  },
  deleteCycle: { cycleId: 'cycle', stoppedMedicationIds: ['medication'] },

  saveVisit: VISIT_INPUT,
  deleteVisit: { visitId: 'visit', shouldDeleteCosts: true },
  saveVisitDraft: { changedValues: { date: TODAY, note: 'Edited' } },
  deleteVisitDraft: undefined,
  removeCustomProcedure: '鍼灸',

  saveMedication: {
    id: 'medication',
    name: 'Renamed',
    dose: 225,
    unit: 'IU',
    route: 'injection',
    active: true,
    schedule: SCHEDULE,
  },
  saveDoseChange: { medicationId: 'medication', dose: 225, fromDate: TODAY },
  stopMedications: ['medication', 'one-off'],
  resumeMedications: ['stopped'],
  stopAllMedications: undefined,
  deleteMedication: 'medication',
  logDose: { doseId: PENDING_DOSE_ID, status: 'taken' },
  undoDose: TAKEN_DOSE_ID,
  correctDose: { doseId: UNRECORDED_DOSE_ID, status: 'skipped' },
  snoozeDose: UNRECORDED_DOSE_ID,

  saveExpense: buildExpense({ id: 'new-expense' }),
  deleteExpense: 'expense',
  saveRepayment: buildRepayment({ amount: 700 }),
  deleteRepayment: 'repayment',
  saveReimbursement: buildReimbursement({ amount: 700 }),
  deleteReimbursement: 'reimbursement',
  setTaxIncluded: { id: 'expense', taxIncluded: true },
  saveTaxNames: [
    { kind: 'person', person: 'me', text: '山田愛子' },
    {
      kind: 'longPayee',
      text: 'Aoba',
      expenseIds: ['expense', 'lone-expense'],
    },
  ],

  saveMood: { date: TODAY, mood: 4 },
  toggleLoggedSymptom: { date: TODAY, symptom: '肩こり' },
  saveConditionLog: buildConditionLog({ date: TODAY, symptoms: ['Hiccups'] }),
  deleteConditionLog: '2027-04-12',
  removeCustomSymptom: '肩こり',

  savePreferences: { hideMedicationNames: true, soundEnabled: false },
  saveSecureSettings: { partnerName: 'Ren' },
  restoreBackup: buildRestoreRequest(BACKUP),
  deleteAllData: undefined,
};
