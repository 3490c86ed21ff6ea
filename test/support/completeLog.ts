import { saveSecureSettings } from '../../src/features/settings/secureSettings';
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
} from './records';
import { createTestApp } from './testApp';

export const SECURE_SETTINGS = {
  partnerName: 'ひろし',
  currency: '€',
  onboarded: true,
};

const buildVisits = () => [
  buildVisit({
    id: 'retrieval',
    cycleId: 'past-cycle',
    date: '2027-03-13',
    visitType: 'retrieval',
    procedures: ['eggRetrieval', '鍼灸'],
    eggsRetrieved: 11,
    eggsMature: 9,
    eggsFertilised: 6,
  }),
  buildVisit({
    results: 'E2 1,480 P4 <0.1',
    follicleResults: '右18mm×2 内膜9.5',
    note: 'First line\n"Second" line 😊',
  }),
  buildVisit({
    id: 'appointment',
    date: '2027-04-23',
    time: '09:15',
    visitType: 'transfer',
    isAppointment: true,
    bookedAtVisitId: 'visit',
  }),
];

const buildMedications = () => [
  buildMedication({
    dose: 187.5,
    times: ['08:00', '21:00'],
    cycleId: 'cycle',
    pastRegimens: [
      {
        dose: 150,
        unit: 'IU',
        frequency: 'daily',
        intervalDays: 1,
        weekdays: [],
        times: ['08:00'],
        slotIds: ['slot-0'],
        untilDate: '2027-04-15',
      },
    ],
    pauses: [{ stoppedAt: '2027-04-13T09:00', resumedAt: '2027-04-14T09:00' }],
  }),
  buildMedication({
    id: 'one-off',
    name: 'Ovidrel',
    frequency: 'once',
    times: ['21:30'],
    startDate: '2027-04-21',
    endDate: '2027-04-21',
    onceAt: '2027-04-21T12:30:00.000Z',
  }),
  buildMedication({
    id: 'stopped',
    name: 'エストラーナテープ',
    route: 'patch',
    frequency: 'weekdays',
    weekdays: [1, 4],
    startTime: '08:00',
    active: false,
    stoppedAt: '2027-04-16T10:00',
  }),
];

/** A small log, as of 20 April 2027, with a value in every column of every record table. */
export const buildCompleteLog = () => ({
  cycles: [
    buildCycle({
      id: 'past-cycle',
      startDate: '2027-03-01',
      endDate: '2027-03-28',
      outcome: 'embryosFrozen',
      note: 'Antagonist protocol',
    }),
    buildCycle({ number: 2, treatmentType: 'FET' }),
  ],
  visits: buildVisits(),
  embryoEntries: [
    buildEmbryoEntry({ visitId: 'retrieval', count: 3 }),
    buildEmbryoEntry({
      id: 'thawed-embryo',
      visitId: 'appointment',
      status: 'transferred',
      fromStorage: true,
      sourceEntryId: 'embryo',
    }),
  ],
  medications: buildMedications(),
  prescriptions: [buildPrescription({ medicationId: 'medication' })],
  doseLogs: [
    buildDoseLog({ date: '2027-04-20', dose: 187.5 }),
    buildDoseLog({
      status: 'pending',
      takenAt: null,
      loggedAt: null,
      snoozedUntil: '2027-04-11T23:10:00.000Z',
    }),
  ],
  expenses: [
    buildExpense({
      cycleId: 'cycle',
      visitId: 'visit',
      subsidyEligible: true,
      payee: 'Aoba Clinic',
      coverage: 'insured',
      taxIncluded: false,
    }),
    buildExpense({ id: 'lone-expense', amount: 9_999_999, payer: 'partner' }),
  ],
  repayments: [buildRepayment({ note: 'Bank transfer' })],
  reimbursements: [
    buildReimbursement(),
    buildReimbursement({
      id: 'insurance',
      kind: 'insurance',
      cycleId: 'cycle',
      coversFrom: null,
      coversTo: null,
    }),
  ],
  conditionLogs: [
    buildConditionLog({ mood: 3, symptoms: ['肩こり'], temperature: 36.55 }),
  ],
  preferences: Object.entries({
    theme: 'dark',
    messenger: 'whatsapp',
    notificationsEnabled: true,
    myPayerName: 'Aiko',
    customProcedures: ['鍼灸'],
    customSymptoms: ['肩こり'],
  }).map(([id, value]) => ({ id, value })),
  drafts: [
    {
      id: 'visit/new',
      value: { changedValues: { date: '2027-04-19', note: 'Unfinished note' } },
    },
  ],
});

export const createCompleteApp = async (deviceOptions = {}) => {
  const app = await createTestApp({
    records: buildCompleteLog(),
    ...deviceOptions,
  });
  await app.runAction(saveSecureSettings, SECURE_SETTINGS);
  return app;
};
