import type {
  DisplayedReminder,
  ReminderContent,
} from '../../domain/reminders/reminderContent';

export const DOSE_ACTIONS = ['taken', 'snooze'] as const;
export type DoseAction = (typeof DOSE_ACTIONS)[number];

/** `fireAt` is in epoch milliseconds. */
export type ReminderRequest = ReminderContent & { fireAt: number };

export type ReminderLabels = {
  actions: Record<DoseAction, string>;
  soundChannel: string;
  silentChannel: string;
};

export type ReminderAccess = {
  /** `notGranted` does not say whether the user has been asked. Android reports no more than that. */
  permission: 'granted' | 'denied' | 'notRequested' | 'notGranted';
  isChannelBlocked: boolean;
  hasExactAlarms: boolean;
};

export type SystemSettingsPage = 'notifications' | 'channel' | 'alarms';

export type ReminderEvent =
  /** A delivery, a dismissal or a change in the system's settings. */
  | { type: 'change' }
  /** `launch` names the notification that started the app, and can be stale. */
  | { type: 'press' | 'launch'; reminder: ReminderContent }
  | { type: DoseAction; reminder: ReminderContent; opensApp: boolean };

export type ReminderService = {
  /** Whether a trigger can still ring after its time has passed. */
  canDeliverLate: boolean;
  /** `hasSound` selects the channel to check. */
  getAccess: (hasSound: boolean) => Promise<ReminderAccess>;
  requestPermission: () => Promise<void>;
  openSettings: (page: SystemSettingsPage, hasSound: boolean) => Promise<void>;
  listScheduled: () => Promise<ReminderContent[]>;
  listDisplayed: () => Promise<DisplayedReminder[]>;
  /** Overwrites the triggers in `requests`, leaves `retainedIds` untouched and cancels every other trigger. */
  replaceScheduled: (schedule: {
    requests: readonly ReminderRequest[];
    retainedIds: readonly string[];
    labels: ReminderLabels;
  }) => Promise<void>;
  cancelDisplayed: (ids: string[]) => Promise<void>;
  /** Cancels every scheduled and displayed notification. */
  cancelAll: () => Promise<void>;
};
