import type { Visit } from '../../src/domain/records/visit';
import { buildReimbursement, buildRepayment } from '../../test/support/records';
import { getDateOfDay, getNextId, type CycleContext } from './context';
import { addCourse, addTriggerShot } from './courses';
import { formatHormones, formatScan } from './results';
import { addEmbryoEntries, addExpense, addVisit } from './visits';

/** Adds the visits of DAY 3 and DAY 7 with their injections, and returns the latter. */
export const addStimulationRecords = (context: CycleContext): Visit => {
  const { text } = context;
  const baselineVisit = addVisit(context, {
    day: 3,
    billAmount: 4200,
    results: formatHormones(context, { E2: 38, LH: 4.1, FSH: 7.2 }),
    follicleResults: formatScan(context, {
      countPerOvary: 2,
      largestMm: 7,
      liningMm: 4.2,
    }),
    note: text.injectionNote,
  });
  addCourse(context, baselineVisit, {
    name: text.gonalF,
    dose: 150,
    doseChange: { day: 7, dose: 225 },
    unit: 'IU',
    route: 'injection',
    times: ['21:00'],
    firstDay: 3,
    lastDay: 10,
    price: 18_930,
  });
  const scanVisit = addVisit(context, {
    day: 7,
    billAmount: 3900,
    results: formatHormones(context, { E2: 610, LH: 3.2, P4: '<0.1' }),
    follicleResults: formatScan(context, {
      countPerOvary: 3,
      largestMm: 13,
      liningMm: 7.4,
    }),
    note: text.doseChangeNote,
  });
  addCourse(context, scanVisit, {
    name: text.ganirelix,
    dose: 0.25,
    unit: 'mg',
    route: 'injection',
    times: ['08:00'],
    firstDay: 8,
    lastDay: 11,
    price: 10_870,
  });
  return scanVisit;
};

const addRetrievalVisit = (context: CycleContext): Visit => {
  const { random, text, cycle } = context;
  const isIcsi = cycle.treatmentType === 'ICSI';
  const frozenEntries = isIcsi
    ? [
        { grade: '4AA', count: 1 },
        { grade: '4AB', count: 1 },
        { grade: '4BC', count: 2, dayStage: 6 },
      ]
    : [
        { grade: '4BB', count: 1 },
        { grade: '3BB', count: 1 },
      ];
  const frozenCount = frozenEntries.reduce((sum, { count }) => sum + count, 0);
  const discardedCount = random.getInteger(2, 3);
  const eggsFertilised = frozenCount + discardedCount;
  const eggsMature = eggsFertilised + random.getInteger(1, 2);
  const visit = addVisit(context, {
    day: 13,
    billAmount: isIcsi ? 118_000 : 86_000,
    visitType: 'retrieval',
    procedures: [
      'eggRetrieval',
      isIcsi ? 'icsi' : 'conventionalIvf',
      'freezing',
      'timeLapse',
    ],
    eggsRetrieved: eggsMature + random.getInteger(1, 2),
    eggsMature,
    eggsFertilised,
    note: text.retrievalNote,
  });
  addEmbryoEntries(context, visit, [
    ...frozenEntries,
    { status: 'discarded', grade: '', count: discardedCount, dayStage: 3 },
  ]);
  return visit;
};

export const addRetrievalRecords = (context: CycleContext): void => {
  const { records, text, cycle } = context;
  addStimulationRecords(context);
  const scanVisit = addVisit(context, {
    day: 10,
    billAmount: 3900,
    results: formatHormones(context, { E2: 1680, LH: 2.1, P4: 0.6 }),
    follicleResults: formatScan(context, {
      countPerOvary: 5,
      largestMm: 19,
      liningMm: 9.8,
    }),
    note: text.triggerNote,
  });
  addTriggerShot(context, scanVisit, 11);

  const retrievalVisit = addRetrievalVisit(context);
  addCourse(context, retrievalVisit, {
    name: text.cabergoline,
    dose: 1,
    unit: 'tablet',
    route: 'oral',
    times: ['22:00'],
    firstDay: 13,
    lastDay: 19,
    price: 690,
  });
  addExpense(context, {
    date: retrievalVisit.date,
    visitId: retrievalVisit.id,
    amount: 35_000,
    payee: text.clinic,
    coverage: 'advanced',
    subsidyEligible: true,
    note: text.timeLapseNote,
  });
  records.repayments.push(
    buildRepayment({
      id: getNextId(context, 'repayments'),
      date: getDateOfDay(context, 25),
      amount: 30_000,
      note: text.repaymentNote,
    }),
  );
  records.reimbursements.push(
    buildReimbursement({
      id: getNextId(context, 'reimbursements'),
      date: getDateOfDay(context, 90),
      amount: 24_500,
      cycleId: cycle.id,
      coversFrom: null,
      coversTo: null,
      note: text.subsidyNote,
    }),
  );
};
