import type {
  Cycle,
  CycleOutcome,
  TreatmentType,
} from '../../src/domain/records/cycle';
import {
  shiftDate,
  toLocalDate,
  type LocalDate,
} from '../../src/shared/dates/localDate';
import type { Language } from '../../src/shared/language';
import type { SeedRecords } from '../../test/support/records';
import { addConditionLogs } from './conditionLogs';
import { getNextId, type CycleContext, type LogContext } from './context';
import {
  addInseminationRecords,
  addTimingRecords,
  addWorkupRecords,
} from './ovulationCycles';
import { createRandom } from './random';
import { addRetrievalRecords, addStimulationRecords } from './retrievalCycles';
import { SAMPLE_TEXT } from './sampleText';
import { addTransferRecords } from './transferCycles';
import { addAppointment } from './visits';

const DAYS_PER_MONTH = 30.5;
const CURRENT_CYCLE_DAY = 9;

type CyclePlan = {
  treatmentType: TreatmentType;
  outcome: CycleOutcome;
  dayCount: number;
  /** Days in no cycle that follow this one. */
  restDayCount: number;
  addRecords: (context: CycleContext) => void;
};

const TIMING: CyclePlan = {
  treatmentType: 'timing',
  outcome: 'negative',
  dayCount: 29,
  restDayCount: 0,
  addRecords: addTimingRecords,
};
const IUI: CyclePlan = {
  ...TIMING,
  treatmentType: 'IUI',
  addRecords: addInseminationRecords,
};
const IVF: CyclePlan = {
  treatmentType: 'IVF',
  outcome: 'embryosFrozen',
  dayCount: 27,
  restDayCount: 0,
  addRecords: addRetrievalRecords,
};
const FET: CyclePlan = {
  treatmentType: 'FET',
  outcome: 'negative',
  dayCount: 34,
  restDayCount: 0,
  addRecords: addTransferRecords,
};

/** Eighteen months, oldest first. A longer log repeats the sequence. */
const CYCLE_SEQUENCE: CyclePlan[] = [
  { ...TIMING, addRecords: addWorkupRecords },
  { ...TIMING, dayCount: 31 },
  { ...TIMING, dayCount: 28 },
  IUI,
  { ...IUI, dayCount: 28 },
  { ...IUI, restDayCount: 30 },
  IVF,
  FET,
  { ...FET, outcome: 'pregnancyLoss', dayCount: 58, restDayCount: 61 },
  { ...IVF, treatmentType: 'ICSI', restDayCount: 28 },
  FET,
  { ...FET, restDayCount: 29 },
];

/** The most recent plans that fit from `firstDate` to the day before `nextStartDate`, oldest first. */
const schedulePastCycles = (
  firstDate: LocalDate,
  nextStartDate: LocalDate,
): (CyclePlan & { startDate: LocalDate })[] => {
  const plans = [];
  let startDate = nextStartDate;
  while (startDate >= firstDate) {
    const plan: CyclePlan = CYCLE_SEQUENCE.at(
      -1 - (plans.length % CYCLE_SEQUENCE.length),
    )!;
    startDate = shiftDate(startDate, -plan.dayCount - plan.restDayCount);
    if (startDate >= firstDate) plans.unshift({ ...plan, startDate });
  }
  // A transfer needs embryos from an earlier retrieval.
  while (plans[0]?.treatmentType === 'FET') plans.shift();
  return plans;
};

const addCycle = (
  context: LogContext,
  fields: Omit<Cycle, 'id' | 'number' | 'note'>,
): CycleContext => {
  const { records, text } = context;
  const notes: Partial<Record<TreatmentType, string>> = {
    IVF: text.retrievalCycleNote,
    ICSI: text.retrievalCycleNote,
    FET: text.transferCycleNote,
  };
  const cycle = {
    id: getNextId(context, 'cycles'),
    number: records.cycles.length + 1,
    note: notes[fields.treatmentType] ?? '',
    ...fields,
  };
  records.cycles.push(cycle);
  const cycleContext = { ...context, cycle };
  addConditionLogs(cycleContext);
  return cycleContext;
};

type SampleLogOptions = {
  now: Date;
  seed: number;
  monthCount: number;
  language: Language;
};

/** A fictional treatment history that ends at `now`, on DAY 9 of a stimulation. */
export const generateSampleLog = ({
  now,
  seed,
  monthCount,
  language,
}: SampleLogOptions): Required<SeedRecords> => {
  const context: LogContext = {
    now,
    random: createRandom(seed),
    text: SAMPLE_TEXT[language],
    records: {
      cycles: [],
      visits: [],
      embryoEntries: [],
      medications: [],
      prescriptions: [],
      doseLogs: [],
      expenses: [],
      repayments: [],
      reimbursements: [],
      conditionLogs: [],
      preferences: [{ id: 'notificationsEnabled', value: true }],
      drafts: [],
      pendingOperations: [],
    },
  };
  const today = toLocalDate(now);
  const firstDate = shiftDate(today, -Math.round(monthCount * DAYS_PER_MONTH));
  const currentStartDate = shiftDate(today, 1 - CURRENT_CYCLE_DAY);

  for (const plan of schedulePastCycles(firstDate, currentStartDate)) {
    const { startDate, dayCount, treatmentType, outcome, addRecords } = plan;
    const endDate = shiftDate(startDate, dayCount - 1);
    addRecords(
      addCycle(context, { startDate, endDate, treatmentType, outcome }),
    );
  }

  const current = addCycle(context, {
    startDate: currentStartDate,
    endDate: null,
    treatmentType: 'ICSI',
    outcome: 'ongoing',
  });
  const latestVisit = addStimulationRecords(current);
  addAppointment(current, latestVisit, CURRENT_CYCLE_DAY + 1);
  return context.records;
};
