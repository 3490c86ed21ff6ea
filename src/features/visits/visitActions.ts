import { createEmbryoChanges } from '../../domain/embryos/embryoChanges';
import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../../domain/records/changes';
import type { Cycle } from '../../domain/records/cycle';
import type { Visit } from '../../domain/records/visit';
import { createExpenseChanges } from '../../domain/visits/expenseChanges';
import {
  createCycleFixChanges,
  resolveVisitPlacements,
  type PlacementError,
} from '../../domain/visits/placement';
import { createPrescriptionChanges } from '../../domain/visits/prescriptionChanges';
import {
  createAppointment,
  createRebookingChanges,
  createVisitRecord,
  type Booking,
} from '../../domain/visits/visitChanges';
import type {
  CostLine,
  VisitInput,
  VisitRecords,
} from '../../domain/visits/visitInput';
import type { Repository } from '../../services/storage/repository';
import { readDefaultPayee } from '../costs/readDefaultPayee';
import type { Action, ActionContext } from '../data/action';
import { prepareCustomProcedureChanges } from './customProcedures';
import { readPrecedingRetrieval, readVisitRecords } from './readVisits';
import { createDraftDeleteChange } from './visitDrafts';

/** Foreign keys delete the visit's embryos and prescriptions, and unlink its expenses. */
const createVisitDeleteChanges = (visitId: string): Change[] => [
  createDeleteChange('visits', visitId),
  createDraftDeleteChange(visitId),
];

const fillDefaultPayees = (
  repository: Repository,
  { costLines, clinic }: VisitInput,
): Promise<CostLine[]> =>
  Promise.all(
    costLines.map(async line => ({
      ...line,
      payee:
        line.payee ||
        (await readDefaultPayee(repository, line.category, clinic)),
    })),
  );

const prepareEmbryoChanges = async (
  repository: Repository,
  input: VisitInput,
  stored: VisitRecords | null,
): Promise<Change[]> => {
  const { embryoEntries } = repository;
  const retrieval = input.isEmbryoReport
    ? await readPrecedingRetrieval(repository, input)
    : null;
  return createEmbryoChanges(input.embryos, {
    visitId: input.id,
    storedEntries: stored?.embryoEntries ?? [],
    sourceEntries: await embryoEntries.list({
      where: {
        id: input.embryos.flatMap(({ sourceEntryId }) => sourceEntryId ?? []),
      },
    }),
    reportTarget: retrieval && {
      visitId: retrieval.visit.id,
      entries: await embryoEntries.list({
        where: { visitId: retrieval.visit.id },
      }),
    },
  });
};

const prepareAppointmentChanges = async (
  { repository: { visits, expenses }, services: { createId } }: ActionContext,
  booking: Booking | null,
  visit: Visit,
  stored: VisitRecords | null,
): Promise<Change[]> => {
  if (stored?.appointment) {
    const { id } = stored.appointment;
    return booking === null
      ? createVisitDeleteChanges(id)
      : createRebookingChanges(booking, {
          visit,
          storedVisit: stored.visit,
          storedAppointment: stored.appointment,
          appointmentExpenses: await expenses.list({ where: { visitId: id } }),
        });
  }
  if (booking === null) return [];

  // A clinic repeats a date at each visit before it, and a second row would count as a second retrieval or transfer.
  const { date, visitType } = booking;
  const [duplicate] = await visits.list({
    where: { date, visitType, clinic: visit.clinic, isAppointment: true },
  });
  const appointment =
    duplicate && duplicate.id !== visit.id
      ? {
          ...duplicate,
          time: booking.time ?? duplicate.time,
          bookedAtVisitId: visit.id,
          updatedAt: visit.updatedAt,
        }
      : createAppointment(createId(), booking, visit);
  return [createSaveChange('visits', appointment)];
};

type SaveVisitResult =
  | { error: PlacementError }
  | { error: null; cycle: Cycle; hasNewMedication: boolean };

/** Commits the visit with its embryos, prescriptions, costs, next appointment and cycle fixes. */
export const saveVisit: Action<
  VisitInput & { originCycleId?: string },
  SaveVisitResult
> = async (context, { originCycleId, ...input }) => {
  const { repository, now, today } = context;
  const { createId } = context.services;
  const cycles = await repository.cycles.list({ orderBy: ['startDate'] });
  const { visit: placement, appointment: appointmentPlacement } =
    resolveVisitPlacements(input, { cycles, originCycleId, today, createId });
  if (placement.error) return placement;
  if (appointmentPlacement?.error) return appointmentPlacement;

  const stored = await readVisitRecords(repository, input.id, today);
  const visit = createVisitRecord(
    input,
    placement.cycle.id,
    stored?.visit,
    now,
  );
  const booking = input.appointment &&
    appointmentPlacement && {
      ...input.appointment,
      cycleId: appointmentPlacement.cycle.id,
    };
  const costLines = await fillDefaultPayees(repository, input);

  const changes = [
    ...createCycleFixChanges([placement, appointmentPlacement], cycles),
    createSaveChange('visits', visit),
    ...(await prepareAppointmentChanges(context, booking, visit, stored)),
    ...(await prepareEmbryoChanges(repository, input, stored)),
    ...createPrescriptionChanges(input.prescriptions, {
      visitId: visit.id,
      storedPrescriptions: stored?.prescriptions ?? [],
      cycles: [
        appointmentPlacement?.cycle ?? [],
        placement.cycle,
        cycles,
      ].flat(),
      now,
      createId,
    }),
    ...createExpenseChanges(costLines, visit, stored, now),
    ...(await prepareCustomProcedureChanges(repository, visit, stored?.visit)),
    createDraftDeleteChange(stored?.visit.id),
  ];
  await repository.commit(changes);
  return {
    error: null,
    cycle: placement.cycle,
    hasNewMedication: changes.some(({ table }) => table === 'medications'),
  };
};

export const deleteVisit: Action<{
  visitId: string;
  shouldDeleteCosts: boolean;
}> = async ({ repository }, { visitId, shouldDeleteCosts }) => {
  const expenses = shouldDeleteCosts
    ? await repository.expenses.list({ where: { visitId } })
    : [];
  await repository.commit([
    ...expenses.map(({ id }) => createDeleteChange('expenses', id)),
    ...createVisitDeleteChanges(visitId),
  ]);
};
