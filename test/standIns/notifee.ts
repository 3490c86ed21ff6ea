import type {
  AndroidChannel,
  Event,
  InitialNotification,
  IOSNotificationCategory,
  Notification,
  NotificationSettings,
  TimestampTrigger,
} from '@notifee/react-native';
import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import { AndroidNotificationSetting } from '@notifee/react-native/dist/types/NotificationAndroid';
import type { NotifeeApi } from '../../src/services/reminders/notifeeAdapter';
import type { PhoneOs } from '../../src/services/reminders/notifeeMapping';
import {
  createAndroidTimer,
  createIosTimer,
  isRepeating,
  type TriggerTimer,
} from './notifeeTiming';
import {
  renderAndroidNotification,
  renderIosNotification,
  type RenderedNotification,
} from './notifeeRendering';

export type DeliveredEntry = RenderedNotification;
export type ScheduledEntry = RenderedNotification & {
  fireAt: number;
  repeats: boolean;
};

type StoredTrigger = {
  notification: Notification;
  trigger: TimestampTrigger;
  timer: TriggerTimer;
};
type EventObserver = (event: Event) => unknown;
type NotifeeStandInOptions = {
  os: PhoneOs;
  getNow: () => Date;
  onChange?: () => void;
};

const MAX_TRIGGER_COUNTS = { ios: 64, android: 50 };

/** Stands in for notifee and the system behind it. Nothing rings until `deliverDue` is called. */
export const createNotifeeStandIn = ({
  os,
  getNow,
  onChange,
}: NotifeeStandInOptions) => {
  /** The system's state, which tests change directly. */
  const settings = {
    permission: 'granted' as 'granted' | 'denied' | 'notRequested',
    answerPrompt: (): 'granted' | 'denied' => 'granted',
    hasExactAlarms: true,
    getInexactDelayMs: () => 0,
    blockedChannelIds: [] as string[],
    isAppInForeground: true,
    shouldFailScheduling: false,
    initialNotification: null as InitialNotification | null,
  };
  const openedSettingsPages: string[] = [];
  const triggers = new Map<string, StoredTrigger>();
  const displayed = new Map<string, StoredTrigger & { date: string }>();
  const channels = new Map<string, AndroidChannel>();
  /** Android deletes cancelled triggers asynchronously. Here the deletion completes at the next listing. */
  const cancellingIds = new Set<string>();
  const observers: { foreground?: EventObserver; background?: EventObserver } =
    {};
  let categories: IOSNotificationCategory[] = [];

  const emitEvent = async (type: EventType, detail: Event['detail']) => {
    await observers[settings.isAppInForeground ? 'foreground' : 'background']?.(
      { type, detail },
    );
  };

  const renderNotification = (notification: Notification) =>
    os === 'ios'
      ? renderIosNotification(notification, categories)
      : renderAndroidNotification(notification, channels);

  const canDisplay = ({ android }: Notification): boolean => {
    const channelId = android?.channelId ?? '';
    const isChannelOpen =
      channels.has(channelId) &&
      !settings.blockedChannelIds.includes(channelId);
    return settings.permission === 'granted' && (os === 'ios' || isChannelOpen);
  };

  const openSettingsPage = async (page: string) => {
    openedSettingsPages.push(page);
    onChange?.();
  };

  const notifee: NotifeeApi = {
    getNotificationSettings: async () =>
      ({
        authorizationStatus: {
          granted: AuthorizationStatus.AUTHORIZED,
          denied: AuthorizationStatus.DENIED,
          notRequested:
            os === 'ios'
              ? AuthorizationStatus.NOT_DETERMINED
              : AuthorizationStatus.DENIED,
        }[settings.permission],
        android: {
          alarm:
            os === 'ios' || settings.hasExactAlarms
              ? AndroidNotificationSetting.ENABLED
              : AndroidNotificationSetting.DISABLED,
        },
      }) as NotificationSettings,
    requestPermission: () => {
      if (settings.permission === 'notRequested')
        settings.permission = settings.answerPrompt();
      return notifee.getNotificationSettings();
    },
    openNotificationSettings: async channelId => {
      if (os === 'android')
        await openSettingsPage(channelId ?? 'notifications');
    },
    openAlarmPermissionSettings: async () => {
      if (os === 'android') await openSettingsPage('alarms');
    },
    isChannelBlocked: async id =>
      os === 'android' && settings.blockedChannelIds.includes(id),
    createChannels: async newChannels => {
      // A channel keeps the sound it was created with.
      for (const channel of newChannels)
        if (!channels.has(channel.id)) channels.set(channel.id, channel);
    },
    setNotificationCategories: async newCategories => {
      categories = newCategories;
    },
    // Not async: notifee validates its arguments synchronously.
    createTriggerNotification: (notification, anyTrigger) => {
      const trigger = anyTrigger as TimestampTrigger;
      const id = notification.id!;
      const now = getNow().getTime();
      if (trigger.timestamp <= now)
        throw new Error(`trigger.timestamp of ${id} is not in the future`);
      if (settings.shouldFailScheduling)
        return Promise.reject(new Error('Injected scheduling failure'));
      if (!triggers.has(id) && triggers.size >= MAX_TRIGGER_COUNTS[os])
        return Promise.reject(
          new Error(`Trigger ${id} exceeds the ${os} limit`),
        );
      const timer =
        os === 'ios'
          ? createIosTimer(trigger, now)
          : createAndroidTimer(trigger, settings);
      if (!cancellingIds.has(id))
        triggers.set(id, { notification, trigger, timer });
      onChange?.();
      emitEvent(EventType.TRIGGER_NOTIFICATION_CREATED, { notification });
      return Promise.resolve(id);
    },
    getTriggerNotifications: async () => {
      cancellingIds.clear();
      return [...triggers.values()];
    },
    getTriggerNotificationIds: async () =>
      (await notifee.getTriggerNotifications()).map(
        ({ notification }) => notification.id!,
      ),
    getDisplayedNotifications: async () => [...displayed.values()],
    getInitialNotification: async () => settings.initialNotification,
    cancelTriggerNotifications: async (ids = [...triggers.keys()]) => {
      for (const id of ids) {
        triggers.delete(id);
        if (os === 'android') cancellingIds.add(id);
      }
      onChange?.();
    },
    cancelDisplayedNotifications: async (ids = [...displayed.keys()]) => {
      for (const id of ids) displayed.delete(id);
      onChange?.();
    },
    cancelAllNotifications: async () => {
      await notifee.cancelTriggerNotifications();
      await notifee.cancelDisplayedNotifications();
    },
    onForegroundEvent: observer => {
      observers.foreground = observer;
      return () => delete observers.foreground;
    },
    onBackgroundEvent: observer => {
      observers.background = observer;
    },
  };

  const listTriggersByFireTime = () =>
    [...triggers.values()]
      .map(stored => ({ ...stored, fireAt: stored.timer.getFireTime() }))
      .sort((first, second) => first.fireAt - second.fireAt);

  return {
    /** The argument of createNotifeeAdapter and registerNotifeeHandlers. */
    platform: {
      notifee,
      os,
      linking: { openSettings: () => openSettingsPage('app') },
    },
    settings,
    openedSettingsPages,
    getNextFireTime: (): number =>
      Math.min(
        ...[...triggers.values()].map(({ timer }) => timer.getFireTime()),
      ),
    /** Soonest first. */
    listScheduled: (): ScheduledEntry[] =>
      listTriggersByFireTime().map(({ notification, trigger, fireAt }) => ({
        ...renderNotification(notification),
        fireAt,
        repeats: isRepeating(trigger),
      })),
    listDelivered: (): DeliveredEntry[] =>
      [...displayed.values()].map(({ notification }) =>
        renderNotification(notification),
      ),
    /** Rings each trigger whose time has come, waits for the app's handlers, and returns what rang. */
    deliverDue: async (): Promise<DeliveredEntry[]> => {
      const now = getNow().getTime();
      const notifications: Notification[] = [];
      for (const stored of listTriggersByFireTime()) {
        if (stored.fireAt > now) break;
        const { notification, trigger, timer } = stored;
        if (isRepeating(trigger)) timer.rearm(now);
        else triggers.delete(notification.id!);
        if (canDisplay(notification)) {
          displayed.delete(notification.id!);
          displayed.set(notification.id!, { ...stored, date: String(now) });
          notifications.push(notification);
        }
        onChange?.();
      }
      if (os === 'android' || settings.isAppInForeground)
        for (const notification of notifications)
          await emitEvent(EventType.DELIVERED, { notification });
      return notifications.map(renderNotification);
    },
    /** Presses a displayed notification, or its button `actionId`. */
    pressNotification: async (
      id: string,
      actionId = 'default',
    ): Promise<void> => {
      const notification = displayed.get(id)?.notification;
      if (!notification) throw new Error(`Notification ${id} is not displayed`);
      if (notification.android?.autoCancel !== false)
        await notifee.cancelDisplayedNotifications([id]);
      await emitEvent(
        actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS,
        {
          notification,
          pressAction: { id: actionId },
        },
      );
    },
    dismissNotification: async (id: string): Promise<void> => {
      const notification = displayed.get(id)?.notification;
      await notifee.cancelDisplayedNotifications([id]);
      if (os === 'android')
        await emitEvent(EventType.DISMISSED, { notification });
    },
  };
};
