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
      const error = await app.runAction(saveMedication, {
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
      });
      if (error) throw new Error(`saveMedication refused ${id}: ${error}`);
    },
    changeAmount: ({ id, amount }, fromDate) =>
      app.runAction(saveDoseChange, {
        medicationId: id,
        dose: amount,
        fromDate,
      }),
    saveActive: ({ id, isActive }) =>
      app.runAction(isActive ? resumeMedications : stopMedications, [id]),
    deleteCourse: ({ id }) => app.runAction(deleteMedication, id),
    logDose: ({ id }, status) =>
      app.runAction(logDose, { doseId: id, status, isEarlyConfirmed: true }),
    undoDose: ({ id }) => app.runAction(undoDose, id),
  };
};
