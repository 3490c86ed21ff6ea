import { createEmbryoChanges } from '../../domain/embryos/embryoChanges';
import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../../domain/records/changes';
import type { Cycle } from '../../domain/records/cycle';
import { createExpenseChanges } from '../../domain/visits/expenseChanges';
import {
  createCycleFixChanges,
  resolveVisitPlacements,
  type PlacementError,
} from '../../domain/visits/placement';
import { createPrescriptionChanges } from '../../domain/visits/prescriptionChanges';
import {
  createAppointmentChanges,
  createVisitRecord,
} from '../../domain/visits/visitChanges';
import type {
  CostLine,
  VisitInput,
  VisitRecords,
} from '../../domain/visits/visitInput';
import type { Repository } from '../../services/storage/repository';
import { readDefaultPayee } from '../costs/readDefaultPayee';
import type { Action } from '../data/action';
import { prepareCustomProcedureChanges } from './customProcedures';
import { readPrecedingRetrieval, readVisitRecords } from './readVisits';
import { createDraftDeleteChange } from './visitDrafts';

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

type SaveVisitResult =
  | { error: PlacementError }
  | { error: null; cycle: Cycle; hasNewMedication: boolean };

/** Commits the visit with its embryos, prescriptions, costs, next appointment and cycle fixes. */
export const saveVisit: Action<
  VisitInput & { originCycleId?: string },
  SaveVisitResult
> = async (
  { repository, services: { createId }, now, today },
  { originCycleId, ...input },
) => {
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
  const appointmentExpenses = stored?.appointment
    ? await repository.expenses.list({
        where: { visitId: stored.appointment.id },
      })
    : [];
  const costLines = await fillDefaultPayees(repository, input);

  const changes = [
    ...createCycleFixChanges([placement, appointmentPlacement], cycles),
    createSaveChange('visits', visit),
    ...createAppointmentChanges(booking, {
      visit,
      stored,
      appointmentExpenses,
      createId,
    }),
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

/** Foreign keys delete the visit's embryos and prescriptions, and unlink the expenses that are kept. */
export const deleteVisit: Action<{
  visitId: string;
  shouldDeleteCosts: boolean;
}> = async ({ repository }, { visitId, shouldDeleteCosts }) => {
  const expenses = shouldDeleteCosts
    ? await repository.expenses.list({ where: { visitId } })
    : [];
  await repository.commit([
    ...expenses.map(({ id }) => createDeleteChange('expenses', id)),
    createDeleteChange('visits', visitId),
    createDraftDeleteChange(visitId),
  ]);
};
