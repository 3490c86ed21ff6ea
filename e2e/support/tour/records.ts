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
} from '../../../test/support/records';

export const MAX_AMOUNT = 9_999_999;

/** 40 characters each. */
export const LONG_NAMES = {
  en: 'Minato Mirai Harbour View Ladies Clinics',
  ja: '医療法人社団みなとみらい海岸通りレディースクリニック附属高度生殖医療研究センター',
};

const buildVisits = name => [
  buildVisit({
    id: 'first-scan',
    date: '2027-04-11',
    clinic: name,
    results: 'E2 38 LH 4.1',
    follicleResults: 'R 8 L 7 EM 4.5',
  }),
  buildVisit({
    clinic: name,
    visitType: 'retrieval',
    procedures: ['eggRetrieval', name],
    results: 'E2 12,480 LH 2.1 P4 <0.1',
    follicleResults: 'R 18, 16 L 17 EM 9.5',
    eggsRetrieved: 11,
    eggsMature: 9,
    eggsFertilised: 6,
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

const buildMedications = name => [
  buildMedication({ name, times: ['08:00', '21:00'], endDate: '2027-04-30' }),
  buildMedication({
    id: 'one-off',
    name: 'Ovidrel',
    frequency: 'once',
    times: ['20:30'],
    startDate: '2027-04-20',
    endDate: '2027-04-20',
    onceAt: '2027-04-20T11:30:00.000Z',
  }),
  buildMedication({
    id: 'stopped',
    active: false,
    stoppedAt: '2027-04-13T10:00',
  }),
];

/** A log as of 20 April 2027 that has `name` wherever a name is typed, and MAX_AMOUNT in each kind of payment. */
export const buildTourRecords = name => ({
  cycles: [
    buildCycle({
      id: 'past-cycle',
      startDate: '2027-03-01',
      endDate: '2027-03-28',
      treatmentType: 'timing',
      outcome: 'negative',
    }),
    buildCycle({ number: 2 }),
  ],
  visits: buildVisits(name),
  embryoEntries: [buildEmbryoEntry({ count: 3 })],
  medications: buildMedications(name),
  prescriptions: [buildPrescription({ name, medicationId: 'medication' })],
  doseLogs: [buildDoseLog({ date: '2027-04-20' })],
  expenses: [
    buildExpense({
      amount: MAX_AMOUNT,
      cycleId: 'cycle',
      visitId: 'visit',
      subsidyEligible: true,
      payee: name,
      coverage: 'insured',
    }),
    buildExpense({ id: 'no-payee', amount: MAX_AMOUNT, payer: 'partner' }),
  ],
  repayments: [buildRepayment({ amount: MAX_AMOUNT, payer: 'me' })],
  reimbursements: [buildReimbursement({ amount: MAX_AMOUNT })],
  conditionLogs: [
    buildConditionLog({ mood: 2, temperature: 36.4 }),
    buildConditionLog({ date: '2027-04-20', mood: 4, symptoms: [name] }),
  ],
  preferences: Object.entries({
    partnerPayerName: name,
    customProcedures: [name],
    customSymptoms: [name],
    timeZone: 'Europe/London',
  }).map(([id, value]) => ({ id, value })),
  drafts: [
    { id: 'visit/new', value: { changedValues: { date: '2027-04-19' } } },
  ],
});
