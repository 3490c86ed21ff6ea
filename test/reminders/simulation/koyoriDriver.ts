import { getCurrentRegimen } from '../../../src/domain/medications/regimens';
import { logDose, undoDose } from '../../../src/features/doses/doseActions';
import {
  deleteMedication,
  resumeMedications,
  saveDoseChange,
  saveMedication,
  stopMedications,
} from '../../../src/features/medications/medicationActions';
import { bringToForeground, startProcess } from '../support';
import { formatDate } from './courseModel';

/** Operates the real actions, planner, adapter and notification handler on `device`. */
export const createKoyoriDriver = device => {
  let app = startProcess(device);
  /** A refused action would leave the model and the app out of step. */
  const runAccepted = async (action, input, expectedResult) => {
    const result = await app.runAction(action, input);
    if (result !== expectedResult)
      throw new Error(`${action.name} returned ${result}`);
  };
  return {
    ringKinds: ['due', 'advance', 'followUp'],
    canSnooze: true,
    restartProcess: () => {
      app = startProcess(device);
    },
    openApp: () => bringToForeground(app),
    saveCourse: async ({
      id,
      name,
      amount,
      isActive,
      frequency,
      intervalDays,
      weekdays,
      startDate,
      startTime,
      endDate,
      slots,
    }) => {
      // The form opens with the amount that is in effect.
      const stored = await app.repository.medications.get(id);
      await runAccepted(
        saveMedication,
        {
          id,
          name,
          dose: stored
            ? getCurrentRegimen(stored, formatDate(device.now.getTime())).dose
            : amount,
          unit: 'IU',
          route: 'injection',
          active: isActive,
          schedule: {
            frequency,
            intervalDays,
            weekdays,
            startDate,
            startTime,
            endDate,
            slots,
          },
        },
        null,
      );
    },
    changeAmount: ({ id, amount }, fromDate) =>
      runAccepted(
        saveDoseChange,
        {
          medicationId: id,
          dose: amount,
          fromDate,
        },
        null,
      ),
    saveActive: ({ id, isActive }) =>
      app.runAction(isActive ? resumeMedications : stopMedications, [id]),
    deleteCourse: ({ id }) => app.runAction(deleteMedication, id),
    logDose: ({ id }, status) =>
      runAccepted(
        logDose,
        { doseId: id, status, isEarlyConfirmed: true },
        'logged',
      ),
    undoDose: ({ id }) => app.runAction(undoDose, id),
  };
};
