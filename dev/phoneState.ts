import { useSyncExternalStore } from 'react';
import type { SharedMessage } from '../test/standIns/sharePlatform';

type PhoneState = {
  allowNotifications: boolean;
  messengerInstalled: boolean;
  failWrites: boolean;
  cancelSaveDialog: boolean;
  largeText: boolean;
  sharedMessages: SharedMessage[];
};

export type PhoneSwitchName = {
  [Name in keyof PhoneState]: PhoneState[Name] extends boolean ? Name : never;
}[keyof PhoneState];

let phoneState: PhoneState = {
  allowNotifications: true,
  messengerInstalled: true,
  failWrites: false,
  cancelSaveDialog: false,
  largeText: false,
  sharedMessages: [],
};

const listeners = new Set<() => void>();

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const getPhoneState = (): PhoneState => phoneState;

export const updatePhoneState = (values: Partial<PhoneState>): void => {
  phoneState = { ...phoneState, ...values };
  listeners.forEach(listener => listener());
};

export const usePhoneState = <Value>(
  select: (state: PhoneState) => Value,
): Value => useSyncExternalStore(subscribe, () => select(phoneState));
