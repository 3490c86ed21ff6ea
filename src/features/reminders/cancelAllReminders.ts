import type { Action } from '../data/action';

/** Cancels every scheduled and displayed notification. Rejects if the system refuses. */
export const cancelAllReminders: Action = ({ services }) =>
  services.reminders.cancelAll();
