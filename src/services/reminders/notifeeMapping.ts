import type {
  Event,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { EventType } from '@notifee/react-native/dist/types/Notification';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
} from '@notifee/react-native/dist/types/NotificationAndroid';
import {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native/dist/types/Trigger';
import {
  reminderContentSchema,
  type ReminderContent,
} from '../../domain/reminders/reminderContent';
import {
  DOSE_ACTIONS,
  type ReminderEvent,
  type ReminderLabels,
  type ReminderRequest,
} from './reminderService';

export type PhoneOs = 'ios' | 'android';

export const ANDROID_SMALL_ICON = 'ic_notification';
export const IOS_DOSE_CATEGORY_ID = 'dose';

/** A channel's sound cannot change after creation, so the sound switch selects between two channels. */
export const getChannelId = (hasSound: boolean): string =>
  hasSound ? 'reminders' : 'reminders-silent';

const escapeHtml = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

export const buildNotification = (
  request: ReminderRequest,
  labels: ReminderLabels,
  os: PhoneOs,
): Notification => {
  const { id, title, body, hasSound, payload } = request;
  // Parsing strips unknown keys, so a hidden medication name is not stored either.
  const data = {
    content: JSON.stringify(reminderContentSchema.parse(request)),
  };
  const isDose = 'dose' in payload;
  const hasActions = isDose && payload.kind !== 'advance';
  // notifee's validators reject several keys when they are present but undefined.
  const sound = hasSound && { sound: 'default' };

  if (os === 'ios') {
    return {
      id,
      title,
      body,
      data,
      ios: {
        ...sound,
        ...(hasActions && { categoryId: IOS_DOSE_CATEGORY_ID }),
        interruptionLevel:
          payload.kind === 'appointment' ? 'active' : 'timeSensitive',
      },
    };
  }

  return {
    id,
    // Android parses both as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: getChannelId(hasSound),
      smallIcon: ANDROID_SMALL_ICON,
      category: AndroidCategory.REMINDER,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      pressAction: { id: 'default' },
      actions: hasActions
        ? DOSE_ACTIONS.map(action => ({
            title: labels.actions[action],
            pressAction: { id: action },
          }))
        : [],
      // The notification stays on display until its button's write has been committed.
      autoCancel: !hasActions,
      // Android 7 has no channels and reads these three instead.
      ...sound,
      importance: AndroidImportance.HIGH,
      defaults: [AndroidDefaults.VIBRATE],
    },
  };
};

export const buildTrigger = (
  { fireAt, payload }: ReminderRequest,
  hasExactAlarms: boolean,
): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: fireAt,
  repeatFrequency:
    payload.kind === 'daily' ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
  alarmManager: {
    // Without the permission, an exact alarm is accepted and listed but never rings.
    type: hasExactAlarms
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
});

/** Returns null when `notification` holds no content that this version can read. */
export const parseNotification = (
  notification: Notification | undefined,
): ReminderContent | null => {
  const json = notification?.data?.content;
  if (typeof json !== 'string') return null;
  return reminderContentSchema.safeParse(JSON.parse(json)).data ?? null;
};

/** Returns null for an event that must be ignored. */
export const parseNotifeeEvent = (
  { type, detail }: Event,
  os: PhoneOs,
): ReminderEvent | null => {
  // A re-plan emits this event, so handling it would loop.
  if (type === EventType.TRIGGER_NOTIFICATION_CREATED) return null;
  const reminder = parseNotification(detail.notification);
  const action = DOSE_ACTIONS.find(id => id === detail.pressAction?.id);
  if (reminder && type === EventType.PRESS) return { type: 'press', reminder };
  if (reminder && action && type === EventType.ACTION_PRESS)
    return { type: action, reminder, opensApp: os === 'ios' };
  return { type: 'change' };
};
