import { createDoseId } from '../../src/domain/doses/schedule';
import {
  createSaveChange,
  type Change,
} from '../../src/domain/records/changes';
import type { ConditionLog } from '../../src/domain/records/conditionLog';
import type { Cycle } from '../../src/domain/records/cycle';
import type { DoseLog, Medication } from '../../src/domain/records/medication';
import type {
  Expense,
  Reimbursement,
  Repayment,
} from '../../src/domain/records/money';
import {
  TABLE_NAMES,
  type TableName,
  type TableRecords,
} from '../../src/domain/records/tables';
import type {
  EmbryoEntry,
  Prescription,
  Visit,
} from '../../src/domain/records/visit';
import { toInstant } from '../../src/shared/dates/localDate';

export type SeedRecords = { [Table in TableName]?: TableRecords[Table][] };

export const createSeedChanges = (records: SeedRecords): Change[] =>
  TABLE_NAMES.flatMap(table =>
    (records[table] ?? []).map(record => createSaveChange(table, record)),
  );

const CREATED_AT = '2027-03-01T00:00:00.000Z';

export const buildCycle = (fields: Partial<Cycle> = {}): Cycle => ({
  id: 'cycle',
  number: 1,
  startDate: '2027-04-10',
  endDate: null,
  treatmentType: 'IVF',
  outcome: 'ongoing',
  note: '',
  ...fields,
});

export const buildVisit = (fields: Partial<Visit> = {}): Visit => ({
  id: 'visit',
  cycleId: 'cycle',
  date: '2027-04-12',
  time: null,
  clinic: 'Aoba Clinic',
  visitType: 'monitoring',
  procedures: [],
  results: '',
  follicleResults: '',
  eggsRetrieved: null,
  eggsMature: null,
  eggsFertilised: null,
  note: '',
  isAppointment: false,
  bookedAtVisitId: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

export const buildEmbryoEntry = (
  fields: Partial<EmbryoEntry> = {},
): EmbryoEntry => ({
  id: 'embryo',
  visitId: 'visit',
  sortIndex: 0,
  dayStage: 5,
  grade: '4AA',
  count: 1,
  status: 'frozen',
  fromStorage: false,
  sourceEntryId: null,
  ...fields,
});

export const buildPrescription = (
  fields: Partial<Prescription> = {},
): Prescription => ({
  id: 'prescription',
  visitId: 'visit',
  sortIndex: 0,
  name: 'Gonal-f',
  dose: 150,
  unit: 'IU',
  route: 'injection',
  medicationId: null,
  ...fields,
});

/** slotIds default to `slot-0`, `slot-1` and so on, one for each time. */
export const buildMedication = ({
  times = ['08:00'],
  ...fields
}: Partial<Medication> = {}): Medication => ({
  id: 'medication',
  name: 'Gonal-f',
  dose: 150,
  unit: 'IU',
  route: 'injection',
  frequency: 'daily',
  intervalDays: 1,
  weekdays: [],
  times,
  slotIds: times.map((_, index) => `slot-${index}`),
  startDate: '2027-04-12',
  startTime: null,
  endDate: null,
  onceAt: null,
  pastRegimens: [],
  active: true,
  stoppedAt: null,
  pauses: [],
  cycleId: null,
  notificationIds: [],
  createdAt: CREATED_AT,
  ...fields,
});

export const buildDoseLog = ({
  medicationId = 'medication',
  date = '2027-04-12',
  slotId = 'slot-0',
  time = '08:00',
  ...fields
}: Partial<DoseLog> = {}): DoseLog => {
  const scheduledAt = toInstant(date, time).toISOString();
  return {
    id: createDoseId({ medicationId, date, slotId }),
    medicationId,
    date,
    slotId,
    time,
    scheduledAt,
    dose: 150,
    unit: 'IU',
    status: 'taken',
    takenAt: scheduledAt,
    loggedAt: scheduledAt,
    snoozedUntil: null,
    ...fields,
  };
};

export const buildExpense = (fields: Partial<Expense> = {}): Expense => ({
  id: 'expense',
  date: '2027-04-12',
  amount: 5000,
  category: 'treatment',
  cycleId: null,
  visitId: null,
  payer: 'me',
  subsidyEligible: false,
  payee: '',
  patient: 'me',
  coverage: null,
  taxIncluded: null,
  note: '',
  createdAt: CREATED_AT,
  ...fields,
});

export const buildRepayment = (fields: Partial<Repayment> = {}): Repayment => ({
  id: 'repayment',
  date: '2027-04-12',
  amount: 5000,
  payer: 'partner',
  note: '',
  ...fields,
});

export const buildReimbursement = (
  fields: Partial<Reimbursement> = {},
): Reimbursement => ({
  id: 'reimbursement',
  date: '2027-04-12',
  amount: 5000,
  kind: 'subsidy',
  recipient: 'me',
  cycleId: null,
  coversFrom: '2027-04-01',
  coversTo: '2027-04-30',
  note: '',
  ...fields,
});

export const buildConditionLog = (
  fields: Partial<ConditionLog> = {},
): ConditionLog => ({
  date: '2027-04-12',
  mood: null,
  symptoms: [],
  temperature: null,
  note: '',
  ...fields,
});
