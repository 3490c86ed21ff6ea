import { createNotifeeAdapter } from '../../../src/services/reminders/notifeeAdapter';
import { isDoseScheduled } from './courseModel';

const LABELS = {
  actions: { taken: 'Taken', snooze: 'Snooze' },
  soundChannel: 'Reminders',
  silentChannel: 'Silent',
};

/**
 * The baseline: one daily repeat for each time of day, starting at its next dose and replaced on each edit.
 * Opening the app cancels the repeats that have no dose left.
 */
export const createPlainRepeatDriver = device => {
  const reminders = createNotifeeAdapter(device.notifications.platform);
  const courses = new Set();

  const listRequests = course =>
    course.slots.flatMap(slot => {
      const dose = course.doses.find(
        candidate =>
          candidate.slotId === slot.id &&
          candidate.dueAt > device.now &&
          isDoseScheduled(candidate),
      );
      if (!dose) return [];
      return {
        id: `${course.id}/${slot.id}`,
        title: 'Time for your dose',
        body: `${course.name} · ${dose.amount} IU · ${dose.time}`,
        subject: '',
        hasSound: true,
        fireAt: dose.dueAt,
        payload: {
          kind: 'daily',
          dueAt: dose.dueAt,
          dose: { ...dose, medicationId: course.id },
        },
      };
    });

  const updateTriggers = requests =>
    reminders.replaceScheduled({
      requests,
      retainedIds: [...courses].flatMap(listRequests).map(({ id }) => id),
      labels: LABELS,
    });

  const saveCourse = course => {
    courses.add(course);
    return updateTriggers(listRequests(course));
  };
  const doNothing = () => undefined;

  return {
    ringKinds: ['due'],
    canSnooze: false,
    restartProcess: doNothing,
    openApp: () => updateTriggers([]),
    saveCourse,
    changeAmount: saveCourse,
    saveActive: saveCourse,
    deleteCourse: saveCourse,
    logDose: doNothing,
    undoDose: doNothing,
  };
};
