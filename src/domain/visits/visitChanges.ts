import { toLocalDate } from '../../shared/dates/localDate';
import { createSaveChange, type Change } from '../records/changes';
import type { Expense } from '../records/money';
import { visitSchema, type Visit } from '../records/visit';
import { syncExpenseWithVisit } from './expenseChanges';
import type { VisitInput } from './visitInput';

export const createVisitRecord = (
  input: VisitInput,
  cycleId: string,
  storedVisit: Visit | undefined,
  now: Date,
): Visit =>
  // Parsing strips the input's fields that belong to other tables.
  visitSchema.parse({
    ...input,
    ...input.eggs,
    cycleId,
    isAppointment: input.date > toLocalDate(now),
    bookedAtVisitId: storedVisit?.bookedAtVisitId ?? null,
    createdAt: storedVisit?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  } satisfies Visit);

export type Booking = Pick<Visit, 'date' | 'time' | 'visitType' | 'cycleId'>;

export const createAppointment = (
  id: string,
  booking: Booking,
  bookingVisit: Visit,
): Visit =>
  visitSchema.parse({
    ...booking,
    id,
    clinic: bookingVisit.clinic,
    procedures: [],
    results: '',
    follicleResults: '',
    eggsRetrieved: null,
    eggsMature: null,
    eggsFertilised: null,
    note: '',
    isAppointment: true,
    bookedAtVisitId: bookingVisit.id,
    createdAt: bookingVisit.updatedAt,
    updatedAt: bookingVisit.updatedAt,
  } satisfies Visit);

type RebookingContext = {
  /** The booking visit, as it is being saved. */
  visit: Visit;
  storedVisit: Visit;
  storedAppointment: Visit;
  appointmentExpenses: readonly Expense[];
};

/** Applies `booking` to the stored appointment and to its expenses. */
export const createRebookingChanges = (
  booking: Booking,
  {
    visit,
    storedVisit,
    storedAppointment,
    appointmentExpenses,
  }: RebookingContext,
): Change[] => {
  const appointment = visitSchema.parse({
    ...storedAppointment,
    ...booking,
    ...(storedAppointment.clinic === storedVisit.clinic && {
      clinic: visit.clinic,
    }),
    updatedAt: visit.updatedAt,
  } satisfies Visit);
  return [
    createSaveChange('visits', appointment),
    ...appointmentExpenses.map(expense =>
      createSaveChange(
        'expenses',
        syncExpenseWithVisit(expense, storedAppointment, appointment),
      ),
    ),
  ];
};
