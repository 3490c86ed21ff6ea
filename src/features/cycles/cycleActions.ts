import {
  createCycleSaveChanges,
  type CycleDraft,
} from '../../domain/cycles/cycleChanges';
import { createCycleDeletionChanges } from '../../domain/cycles/cycleDeletion';
import {
  findCycleError,
  type CycleError,
} from '../../domain/cycles/cycleValidation';
import {
  createOpenCycle,
  createTransitionChanges,
  findTransitionError,
  type CycleTransition,
} from '../../domain/cycles/nextCycle';
import { stopMedication } from '../../domain/medications/course';
import { createSaveChange, type Change } from '../../domain/records/changes';
import type { Action, ActionContext } from '../data/action';
import { createDraftDeleteChange } from '../visits/visitDrafts';

/** A change to a cycle stops only the medications that the user chose. */
type MedicationChoice = { stoppedMedicationIds?: readonly string[] };

const prepareStopChanges = async (
  { repository, now }: ActionContext,
  medicationIds: readonly string[] = [],
): Promise<Change[]> => {
  const medications = await repository.medications.list({
    where: { id: medicationIds },
  });
  return medications.map(medication =>
    createSaveChange('medications', stopMedication(medication, now)),
  );
};

/** Creates, edits or ends a cycle. Resolves to null once saved. */
export const saveCycle: Action<
  { cycle: CycleDraft } & MedicationChoice,
  CycleError | null
> = async (context, { cycle, stoppedMedicationIds }) => {
  const { repository } = context;
  const [cycles, visits, stopChanges] = await Promise.all([
    repository.cycles.list(),
    repository.visits.list({ where: { cycleId: cycle.id } }),
    prepareStopChanges(context, stoppedMedicationIds),
  ]);
  const error = findCycleError(cycle, cycles, visits);
  if (error) return error;
  await repository.commit([
    ...createCycleSaveChanges([cycle], cycles),
    ...stopChanges,
  ]);
  return null;
};

/** Resolves to null once saved. */
export const startNextCycle: Action<
  CycleTransition & MedicationChoice,
  CycleError | null
> = async (context, { stoppedMedicationIds, ...transition }) => {
  const { repository, now } = context;
  const where = { cycleId: transition.previous.id };
  const [cycles, visits, expenses, storedMedications, stopChanges] =
    await Promise.all([
      repository.cycles.list(),
      repository.visits.list({ where }),
      repository.expenses.list({ where }),
      repository.medications.list({ where }),
      prepareStopChanges(context, stoppedMedicationIds),
    ]);
  const otherCycles = cycles.filter(({ id }) => id !== transition.previous.id);
  const error =
    findTransitionError(transition) ??
    findCycleError(createOpenCycle(transition.next), otherCycles, []);
  if (error) return error;

  // A medication that moves to the next cycle is saved again, so that copy must carry the stop too.
  const medications = storedMedications.map(medication =>
    stoppedMedicationIds?.includes(medication.id)
      ? stopMedication(medication, now)
      : medication,
  );
  await repository.commit([
    ...stopChanges,
    ...createTransitionChanges(transition, {
      cycles,
      visits,
      expenses,
      medications,
    }),
  ]);
  return null;
};

export const deleteCycle: Action<
  { cycleId: string } & MedicationChoice
> = async (context, { cycleId, stoppedMedicationIds }) => {
  const { repository, today } = context;
  const [cycles, visits, reimbursements, stopChanges] = await Promise.all([
    repository.cycles.list(),
    repository.visits.list({ where: { cycleId } }),
    repository.reimbursements.list({ where: { cycleId } }),
    prepareStopChanges(context, stoppedMedicationIds),
  ]);
  const cycle = cycles.find(({ id }) => id === cycleId);
  if (!cycle) return;
  // Saving a medication after the delete would restore the cycleId that the foreign key cleared.
  await repository.commit([
    ...stopChanges,
    ...createCycleDeletionChanges(cycle, { cycles, reimbursements }, today),
    ...visits.map(({ id }) => createDraftDeleteChange(id)),
  ]);
};
