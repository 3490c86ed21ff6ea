import type { Event } from '@notifee/react-native';
import type { NotifeePlatform } from './notifeeAdapter';
import { parseNotifeeEvent, parseNotification } from './notifeeMapping';
import type { ReminderEvent } from './reminderService';

export type ReminderEventHandler = (event: ReminderEvent) => Promise<void>;

/** Call this from the entry point: notifee drops foreground events that have no listener. */
export const registerNotifeeHandlers = (
  { notifee, os }: NotifeePlatform,
  handleReminderEvent: ReminderEventHandler,
): void => {
  const handleEvent = async (event: Event): Promise<void> => {
    const reminderEvent = parseNotifeeEvent(event, os);
    if (reminderEvent) await handleReminderEvent(reminderEvent);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS reports the launching notification as an event.
  if (os === 'ios') return;
  notifee.getInitialNotification().then(initial => {
    const reminder = parseNotification(initial?.notification);
    // Android can repeat an old launch here, so it only navigates and never logs a dose.
    if (reminder) handleReminderEvent({ type: 'launch', reminder });
  });
};
