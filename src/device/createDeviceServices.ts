import { Linking, Share } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Services } from '../services/services';
import { createShareService } from '../services/sharing/shareService';
import { authenticator } from './authenticator';
import { createId } from './createId';
import { loadCryptography } from './cryptography';
import { createDatabaseDriver } from './database';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { secureStore } from './secureStore';

/** index.js adds `reminders`, together with the notification handlers. */
export const createDeviceServices = (): Omit<Services, 'reminders'> => ({
  database: createDatabaseDriver(),
  secureStore,
  sharing: createShareService({ linking: Linking, share: Share }),
  files,
  authenticator,
  loadCryptography,
  clock: { getNow: () => new Date(), getTimeZone },
  lifecycle,
  createId,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
});
