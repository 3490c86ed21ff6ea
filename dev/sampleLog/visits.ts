import type { Expense } from '../../src/domain/records/money';
import type { EmbryoEntry, Visit } from '../../src/domain/records/visit';
import { toInstant } from '../../src/shared/dates/localDate';
import {
  buildEmbryoEntry,
  buildExpense,
  buildVisit,
} from '../../test/support/records';
import { getDateOfDay, getNextId, type CycleContext } from './context';

const RETURN_FARE = 640;

export const addExpense = (
  context: CycleContext,
  fields: Partial<Expense> & Pick<Expense, 'date' | 'amount'>,
): void => {
  context.records.expenses.push(
    buildExpense({
      id: getNextId(context, 'expenses'),
      cycleId: context.cycle.id,
      createdAt: toInstant(fields.date, '12:30').toISOString(),
      ...fields,
    }),
  );
};

type VisitOptions = Partial<Visit> & { day: number; billAmount: number };

/** Adds a monitoring visit unless `fields` say otherwise, with its bill and its fare. */
export const addVisit = (
  context: CycleContext,
  { day, billAmount, ...fields }: VisitOptions,
): Visit => {
  const { records, random, text, cycle } = context;
  const date = getDateOfDay(context, day);
  const createdAt = toInstant(date, '12:00').toISOString();
  const visit = buildVisit({
    id: getNextId(context, 'visits'),
    cycleId: cycle.id,
    date,
    clinic: text.clinic,
    procedures: ['ultrasound', 'hormoneTest'],
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
  records.visits.push(visit);
  addExpense(context, {
    date,
    createdAt,
    visitId: visit.id,
    amount: billAmount + random.getInteger(0, 60) * 10,
    category: visit.visitType === 'bloodTest' ? 'test' : 'treatment',
    payer: records.visits.length % 2 === 0 ? 'partner' : 'me',
    payee: text.clinic,
    coverage: 'insured',
  });
  addExpense(context, {
    date,
    visitId: visit.id,
    amount: RETURN_FARE,
    category: 'transport',
    payee: text.railway,
  });
  return visit;
};

export const addAppointment = (
  context: CycleContext,
  bookingVisit: Visit,
  day: number,
): void => {
  context.records.visits.push(
    buildVisit({
      id: getNextId(context, 'visits'),
      cycleId: bookingVisit.cycleId,
      date: getDateOfDay(context, day),
      time: '09:15',
      clinic: bookingVisit.clinic,
      isAppointment: true,
      bookedAtVisitId: bookingVisit.id,
      createdAt: bookingVisit.createdAt,
      updatedAt: bookingVisit.createdAt,
    }),
  );
};

export const addEmbryoEntries = (
  context: CycleContext,
  visit: Visit,
  entries: Partial<EmbryoEntry>[],
): void =>
  entries.forEach((fields, sortIndex) =>
    context.records.embryoEntries.push(
      buildEmbryoEntry({
        id: getNextId(context, 'embryoEntries'),
        visitId: visit.id,
        sortIndex,
        ...fields,
      }),
    ),
  );
