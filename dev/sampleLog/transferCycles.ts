import type { EmbryoEntry } from '../../src/domain/records/visit';
import { getDateOfDay, type CycleContext } from './context';
import { addCourse } from './courses';
import { formatHormones, formatLining } from './results';
import { addEmbryoEntries, addExpense, addVisit } from './visits';

const PREGNANCY_TEST_DAY = 30;
const LAST_SCAN_DAY = 51;

const getOldestStoredEntry = (entries: EmbryoEntry[]): EmbryoEntry => {
  const entry = entries.find(
    ({ id, status, count }) =>
      status === 'frozen' &&
      entries.filter(({ sourceEntryId }) => sourceEntryId === id).length <
        count,
  );
  if (!entry) throw new Error('A transfer cycle requires a stored embryo');
  return entry;
};

const addHormoneReplacement = (
  context: CycleContext,
  lastDay: number,
): void => {
  const baselineVisit = addVisit(context, {
    day: 2,
    billAmount: 3100,
    results: formatHormones(context, { E2: 32, LH: 4.4, P4: 0.3 }),
  });
  addCourse(context, baselineVisit, {
    name: context.text.estradiolPatch,
    dose: 2,
    doseChange: { day: 9, dose: 3 },
    unit: 'patch',
    route: 'patch',
    frequency: 'interval',
    intervalDays: 2,
    times: ['22:00'],
    firstDay: 3,
    lastDay,
    price: 1740,
  });
  const scanVisit = addVisit(context, {
    day: 13,
    billAmount: 3100,
    results: formatHormones(context, { E2: 240, P4: '<0.1' }),
    follicleResults: formatLining(context, 9.6),
  });
  addCourse(context, scanVisit, {
    name: context.text.lutinus,
    dose: 1,
    unit: 'tablet',
    route: 'vaginal',
    times: ['07:00', '15:00', '23:00'],
    startTime: '15:00',
    firstDay: 15,
    lastDay,
    price: 5620,
  });
};

export const addTransferRecords = (context: CycleContext): void => {
  const { records, text, cycle } = context;
  const isPregnancyLoss = cycle.outcome === 'pregnancyLoss';
  addHormoneReplacement(
    context,
    isPregnancyLoss ? LAST_SCAN_DAY : PREGNANCY_TEST_DAY,
  );
  addExpense(context, {
    date: getDateOfDay(context, 17),
    amount: 6600,
    category: 'other',
    payee: text.acupuncturist,
    coverage: 'selfPaid',
    note: text.acupunctureNote,
  });

  const transferVisit = addVisit(context, {
    day: 20,
    billAmount: 39_000,
    visitType: 'transfer',
    procedures: ['frozenTransfer', 'assistedHatching'],
    results: formatHormones(context, { E2: 210, P4: 13.5 }),
    note: text.transferNote,
  });
  const { id, dayStage, grade } = getOldestStoredEntry(records.embryoEntries);
  addEmbryoEntries(context, transferVisit, [
    {
      status: 'transferred',
      dayStage,
      grade,
      fromStorage: true,
      sourceEntryId: id,
    },
  ]);

  addVisit(context, {
    day: PREGNANCY_TEST_DAY,
    billAmount: 1400,
    visitType: 'bloodTest',
    procedures: ['pregnancyTest'],
    results: formatHormones(context, { hCG: isPregnancyLoss ? 86 : '<0.5' }),
  });
  if (isPregnancyLoss) {
    addVisit(context, {
      day: LAST_SCAN_DAY,
      billAmount: 2200,
      procedures: ['ultrasound'],
      note: text.lossNote,
    });
  }
};
