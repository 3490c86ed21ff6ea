import type { ReminderAccess } from '../../services/reminders/reminderService';

/** A reason that reminders may not ring on time. */
export type ReminderProblem =
  | 'permissionNotRequested'
  | 'permissionDenied'
  | 'channelBlocked'
  | 'inexactAlarms'
  | 'schedulingFailed';

/** The most serious problem with the system's settings, or null. */
export const findAccessProblem = (
  { permission, isChannelBlocked, hasExactAlarms }: ReminderAccess,
  wasPermissionRequested: boolean,
): ReminderProblem | null => {
  if (
    permission === 'notRequested' ||
    (permission === 'notGranted' && !wasPermissionRequested)
  )
    return 'permissionNotRequested';
  if (permission !== 'granted') return 'permissionDenied';
  if (isChannelBlocked) return 'channelBlocked';
  return hasExactAlarms ? null : 'inexactAlarms';
};
