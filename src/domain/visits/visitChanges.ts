import { toLocalDate } from '../../shared/dates/localDate';
import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../records/changes';
import type { Expense } from '../records/money';
import { visitSchema, type Visit } from '../records/visit';
import { syncExpenseWithVisit } from './expenseChanges';
import type { VisitInput, VisitRecords } from './visitInput';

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

type Booking = Pick<Visit, 'date' | 'time' | 'visitType' | 'cycleId'>;

const createAppointment = (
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

type AppointmentChangeContext = {
  /** The booking visit, as it is being saved. */
  visit: Visit;
  stored: VisitRecords | null;
  /** The expenses of the stored appointment. */
  appointmentExpenses: readonly Expense[];
  createId: () => string;
};

/** Creates, moves or deletes the planned visit that `visit` books. */
export const createAppointmentChanges = (
  booking: Booking | null,
  { visit, stored, appointmentExpenses, createId }: AppointmentChangeContext,
): Change[] => {
  const storedAppointment = stored?.appointment;
  if (!storedAppointment)
    return booking
      ? [
          createSaveChange(
            'visits',
            createAppointment(createId(), booking, visit),
          ),
        ]
      : [];
  if (booking === null)
    return [createDeleteChange('visits', storedAppointment.id)];

  const appointment = visitSchema.parse({
    ...storedAppointment,
    ...booking,
    ...(storedAppointment.clinic === stored.visit.clinic && {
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
