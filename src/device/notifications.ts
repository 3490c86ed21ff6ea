import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotifeePlatform } from '../services/reminders/notifeeAdapter';

export const notifeePlatform: NotifeePlatform = {
  notifee,
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  linking: Linking,
};
