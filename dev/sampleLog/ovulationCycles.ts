import type { Visit } from '../../src/domain/records/visit';
import { getDateOfDay, type CycleContext } from './context';
import { addCourse, addTriggerShot } from './courses';
import { formatHormones, formatScan } from './results';
import { addExpense, addVisit } from './visits';

/** Returns the last scan before ovulation. */
const addOvulationInduction = (
  context: CycleContext,
  medicationName: string,
): Visit => {
  const baselineVisit = addVisit(context, {
    day: 3,
    billAmount: 2800,
    results: formatHormones(context, { E2: 38, LH: 4.5, FSH: 7.2 }),
  });
  addCourse(context, baselineVisit, {
    name: medicationName,
    dose: 1,
    unit: 'tablet',
    route: 'oral',
    times: ['08:00'],
    firstDay: 5,
    lastDay: 9,
    price: 760,
  });
  return addVisit(context, {
    day: 12,
    billAmount: 2400,
    results: formatHormones(context, { E2: 260, LH: 9.4 }),
    follicleResults: formatScan(context, {
      countPerOvary: 1,
      largestMm: 18,
      liningMm: 8.6,
    }),
  });
};

export const addTimingRecords = (context: CycleContext): void => {
  addOvulationInduction(context, context.text.clomid);
};

/** A timed-intercourse cycle that also holds the couple's initial tests. */
export const addWorkupRecords = (context: CycleContext): void => {
  addTimingRecords(context);
  addExpense(context, {
    date: getDateOfDay(context, 8),
    amount: 5500,
    category: 'test',
    payer: 'partner',
    patient: 'partner',
    payee: context.text.clinic,
    coverage: 'selfPaid',
    subsidyEligible: true,
  });
  addVisit(context, {
    day: 9,
    billAmount: 9600,
    visitType: 'consult',
    procedures: ['amh', 'hsg', 'semenAnalysis'],
    results: formatHormones(context, { AMH: 2.4 }),
    note: context.text.consultNote,
  });
};

export const addInseminationRecords = (context: CycleContext): void => {
  const { text } = context;
  addTriggerShot(context, addOvulationInduction(context, text.letrozole), 12);
  const inseminationVisit = addVisit(context, {
    day: 14,
    billAmount: 5460,
    visitType: 'insemination',
    procedures: ['ultrasound', 'spermCollection', 'insemination'],
    note: text.inseminationNote,
  });
  addCourse(context, inseminationVisit, {
    name: text.duphaston,
    dose: 1,
    unit: 'tablet',
    route: 'oral',
    times: ['08:00', '20:00'],
    firstDay: 16,
    lastDay: 25,
    price: 820,
  });
};
