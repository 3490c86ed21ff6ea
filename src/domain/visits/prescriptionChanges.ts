import { findCycleIdByDate } from '../cycles/cycleDay';
import { createMedication } from '../medications/createMedication';
import { createSaveChange, type Change } from '../records/changes';
import type { Cycle } from '../records/cycle';
import { medicationSchema } from '../records/medication';
import type { Prescription } from '../records/visit';
import { createChildChanges } from './childChanges';
import type { PrescriptionInput } from './visitInput';

type PrescriptionChangeContext = {
  visitId: string;
  storedPrescriptions: readonly Prescription[];
  cycles: readonly Cycle[];
  now: Date;
  createId: () => string;
};

/** Saves the prescriptions, and a medication for each scheduled one that does not have one yet. */
export const createPrescriptionChanges = (
  inputs: readonly PrescriptionInput[],
  {
    visitId,
    storedPrescriptions,
    cycles,
    now,
    createId,
  }: PrescriptionChangeContext,
): Change[] => {
  const prescriptions: Prescription[] = [];
  const medicationChanges: Change[] = [];

  for (const [sortIndex, { schedule, ...fields }] of inputs.entries()) {
    let medicationId =
      storedPrescriptions.find(({ id }) => id === fields.id)?.medicationId ??
      null;
    if (medicationId === null && schedule !== null && fields.dose !== null) {
      medicationId = createId();
      const cycleId = findCycleIdByDate(cycles, schedule.startDate);
      const medication = createMedication(
        { ...fields, id: medicationId, dose: fields.dose, schedule, cycleId },
        now,
      );
      medicationChanges.push(
        createSaveChange('medications', medicationSchema.parse(medication)),
      );
    }
    prescriptions.push({ ...fields, visitId, sortIndex, medicationId });
  }
  return [
    ...medicationChanges,
    ...createChildChanges('prescriptions', prescriptions, storedPrescriptions),
  ];
};
