import {
  resumeMedication,
  stopMedication,
} from '../../domain/medications/course';
import {
  createMedication,
  type MedicationDetails,
} from '../../domain/medications/createMedication';
import {
  changeDose,
  findDoseChangeError,
  getCurrentRegimen,
  type DoseChange,
  type DoseChangeError,
} from '../../domain/medications/regimens';
import {
  findRevisionError,
  reviseMedication,
  type RevisionError,
} from '../../domain/medications/reviseMedication';
import { createSaveChange } from '../../domain/records/changes';
import {
  medicationSchema,
  type Medication,
} from '../../domain/records/medication';
import { readCycleByDate } from '../cycles/readCycles';
import type { Action, ActionContext } from '../data/action';
import {
  readMedicationWithLogs,
  readRunningMedications,
} from './readMedications';

const commitMedications = (
  { repository }: ActionContext,
  medications: readonly Medication[],
): Promise<void> =>
  repository.commit(
    medications.map(medication =>
      createSaveChange('medications', medicationSchema.parse(medication)),
    ),
  );

export type MedicationInput = MedicationDetails &
  Pick<Medication, 'id' | 'active'> & {
    /** Keeps the stored dose: a form left open past midnight may show one that a planned change has replaced. */
    isDoseUnchanged?: boolean;
  };

/** Creates the medication, or edits it from today on. Resolves to null once saved. */
export const saveMedication: Action<
  MedicationInput,
  RevisionError | null
> = async (context, { id, active, isDoseUnchanged, ...details }) => {
  const { repository, now, today } = context;
  const stored = await readMedicationWithLogs(repository, id);
  const error = stored && findRevisionError(stored, details.schedule, today);
  if (error) return error;

  const cycle = await readCycleByDate(repository, details.schedule.startDate);
  const cycleId = cycle?.id ?? null;
  const dose =
    stored && isDoseUnchanged
      ? getCurrentRegimen(stored.medication, today).dose
      : details.dose;
  const medication = stored
    ? { ...reviseMedication(stored, { ...details, dose }, today), cycleId }
    : createMedication({ ...details, id, cycleId }, now);
  await commitMedications(context, [
    active
      ? resumeMedication(medication, now)
      : stopMedication(medication, now),
  ]);
  return null;
};

/** Resolves to null once saved. */
export const saveDoseChange: Action<
  DoseChange & { medicationId: string },
  DoseChangeError | null
> = async (context, { medicationId, ...change }) => {
  const medication = await context.repository.medications.get(medicationId);
  if (medication === null)
    throw new Error(`No medication has the id ${medicationId}`);
  const error = findDoseChangeError(medication, change.fromDate, context.today);
  if (error) return error;
  await commitMedications(context, [changeDose(medication, change)]);
  return null;
};

const createBulkUpdateAction =
  (
    update: (medication: Medication, now: Date) => Medication,
  ): Action<readonly string[]> =>
  async (context, medicationIds) => {
    const medications = await context.repository.medications.list({
      where: { id: medicationIds },
    });
    await commitMedications(
      context,
      medications.map(medication => update(medication, context.now)),
    );
  };

export const stopMedications = createBulkUpdateAction(stopMedication);

export const resumeMedications = createBulkUpdateAction(resumeMedication);

/** Resolves to the ids of the medications that it stopped. */
export const stopAllMedications: Action<void, string[]> = async context => {
  const { repository, today } = context;
  const medications = await readRunningMedications(repository, today);
  const medicationIds = medications.map(({ id }) => id);
  await stopMedications(context, medicationIds);
  return medicationIds;
};

/** Also deletes the medication's dose logs. */
export const deleteMedication: Action<string> = (
  { repository },
  medicationId,
) => repository.medications.delete(medicationId);
