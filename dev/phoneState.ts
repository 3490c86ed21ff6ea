import { useSyncExternalStore } from 'react';
import type { DeliveredEntry, ScheduledEntry } from '../test/standIns/notifee';
import type { SharedMessage } from '../test/standIns/sharePlatform';

type PhoneState = {
  allowNotifications: boolean;
  messengerInstalled: boolean;
  failWrites: boolean;
  failScheduling: boolean;
  cancelSaveDialog: boolean;
  largeText: boolean;
  screenReaderEnabled: boolean;
  spokenTexts: string[];
  sharedMessages: SharedMessage[];
  scheduledReminders: ScheduledEntry[];
  deliveredReminders: DeliveredEntry[];
  settingsOpenCount: number;
  /** How far Fire has moved the preview's clock ahead of the browser's. */
  clockOffsetMs: number;
};

export type PhoneSwitchName = {
  [Name in keyof PhoneState]: PhoneState[Name] extends boolean ? Name : never;
}[keyof PhoneState];

/** Each log has its own phone. */
const STORAGE_KEY = `koyori.phone${location.search}`;

let phoneState: PhoneState = {
  allowNotifications: true,
  messengerInstalled: true,
  failWrites: false,
  failScheduling: false,
  cancelSaveDialog: false,
  largeText: false,
  screenReaderEnabled: false,
  spokenTexts: [],
  sharedMessages: [],
  scheduledReminders: [],
  deliveredReminders: [],
  settingsOpenCount: 0,
  clockOffsetMs: 0,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
};

const listeners = new Set<() => void>();

export const subscribeToPhoneState = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const getPhoneState = (): PhoneState => phoneState;

export const updatePhoneState = (values: Partial<PhoneState>): void => {
  phoneState = { ...phoneState, ...values };
  // A reload is an app restart, which changes neither the permission nor the clock.
  sessionStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(phoneState, ['allowNotifications', 'clockOffsetMs']),
  );
  listeners.forEach(listener => listener());
};

export const usePhoneState = <Value>(
  select: (state: PhoneState) => Value,
): Value =>
  useSyncExternalStore(subscribeToPhoneState, () => select(phoneState));
