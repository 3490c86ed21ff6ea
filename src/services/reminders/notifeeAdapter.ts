import type { Module } from '@notifee/react-native/dist/types/Module';
import { AuthorizationStatus } from '@notifee/react-native/dist/types/Notification';
import {
  AndroidImportance,
  AndroidNotificationSetting,
} from '@notifee/react-native/dist/types/NotificationAndroid';
import {
  buildNotification,
  buildTrigger,
  getChannelId,
  IOS_DOSE_CATEGORY_ID,
  parseNotification,
  type PhoneOs,
} from './notifeeMapping';
import {
  DOSE_ACTIONS,
  type ReminderAccess,
  type ReminderLabels,
  type ReminderRequest,
  type ReminderService,
} from './reminderService';

export type NotifeeApi = Pick<
  Module,
  | 'cancelAllNotifications'
  | 'cancelDisplayedNotifications'
  | 'cancelTriggerNotifications'
  | 'createChannels'
  | 'createTriggerNotification'
  | 'getDisplayedNotifications'
  | 'getInitialNotification'
  | 'getNotificationSettings'
  | 'getTriggerNotificationIds'
  | 'getTriggerNotifications'
  | 'isChannelBlocked'
  | 'onBackgroundEvent'
  | 'onForegroundEvent'
  | 'openAlarmPermissionSettings'
  | 'openNotificationSettings'
  | 'requestPermission'
  | 'setNotificationCategories'
>;

export type NotifeePlatform = {
  notifee: NotifeeApi;
  os: PhoneOs;
  linking: { openSettings: () => Promise<void> };
};

const getPermission = (
  status: AuthorizationStatus,
  os: PhoneOs,
): ReminderAccess['permission'] => {
  if (status >= AuthorizationStatus.AUTHORIZED) return 'granted';
  if (os === 'android') return 'notGranted';
  return status === AuthorizationStatus.DENIED ? 'denied' : 'notRequested';
};

export const createNotifeeAdapter = ({
  notifee,
  os,
  linking,
}: NotifeePlatform): ReminderService => {
  const readSystemSettings = async (): Promise<
    Omit<ReminderAccess, 'isChannelBlocked'>
  > => {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    return {
      permission: getPermission(authorizationStatus, os),
      hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  };

  const registerLabels = (labels: ReminderLabels): Promise<void> =>
    os === 'ios'
      ? notifee.setNotificationCategories([
          {
            id: IOS_DOSE_CATEGORY_ID,
            actions: DOSE_ACTIONS.map(id => ({
              id,
              title: labels.actions[id],
              // Background events are unreliable once the app has been quit.
              foreground: true,
            })),
          },
        ])
      : notifee.createChannels([
          {
            id: getChannelId(true),
            name: labels.soundChannel,
            importance: AndroidImportance.HIGH,
            sound: 'default',
          },
          {
            id: getChannelId(false),
            name: labels.silentChannel,
            importance: AndroidImportance.HIGH,
          },
        ]);

  const createTriggers = async (
    requests: readonly ReminderRequest[],
    labels: ReminderLabels,
  ): Promise<void> => {
    await registerLabels(labels);
    const { hasExactAlarms } = await readSystemSettings();
    // One failure must not prevent the other triggers. `async` turns notifee's synchronous throw into a rejection.
    const results = await Promise.allSettled(
      requests.map(async request =>
        notifee.createTriggerNotification(
          buildNotification(request, labels, os),
          buildTrigger(request, hasExactAlarms),
        ),
      ),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) throw failure.reason;
  };

  return {
    canDeliverLate: os === 'android',
    getAccess: async hasSound => ({
      ...(await readSystemSettings()),
      isChannelBlocked: await notifee.isChannelBlocked(getChannelId(hasSound)),
    }),
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    openSettings: (page, hasSound) => {
      // notifee's own methods do nothing on iOS.
      if (os === 'ios') return linking.openSettings();
      if (page === 'alarms') return notifee.openAlarmPermissionSettings();
      return notifee.openNotificationSettings(
        page === 'channel' ? getChannelId(hasSound) : undefined,
      );
    },
    listScheduled: async () =>
      (await notifee.getTriggerNotifications()).flatMap(
        ({ notification }) => parseNotification(notification) ?? [],
      ),
    listDisplayed: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(
        ({ notification, date }) => {
          const content = parseNotification(notification);
          return content ? { ...content, displayedAt: Number(date) } : [];
        },
      ),
    replaceScheduled: async ({ requests, retainedIds, labels }) => {
      // On Android, cancelling an id and creating it again can lose it, whereas creating alone replaces it.
      const plannedIds = new Set([
        ...retainedIds,
        ...requests.map(({ id }) => id),
      ]);
      const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
        id => !plannedIds.has(id),
      );
      if (obsoleteIds.length > 0)
        await notifee.cancelTriggerNotifications(obsoleteIds);
      if (requests.length > 0) await createTriggers(requests, labels);
    },
    cancelDisplayed: ids => notifee.cancelDisplayedNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
};
