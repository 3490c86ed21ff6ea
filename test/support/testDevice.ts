import { createNotifeeAdapter } from '../../src/services/reminders/notifeeAdapter';
import { createShareService } from '../../src/services/sharing/shareService';
import { loadWebCryptography } from '../standIns/cryptography';
import { createLifecycleStandIn } from '../standIns/lifecycle';
import { createNotifeeStandIn } from '../standIns/notifee';
import { createSharePlatformStandIn } from '../standIns/sharePlatform';
import { createWasmDriver } from '../standIns/sqliteDriver';
import { openMemoryDatabase } from './sqlite';
import { getTimeZone } from './timeZone';

/** The mutable state of a phone, which outlives an app process. `now` is a local date-time. */
export const createTestDevice = async ({
  now = '2027-04-20T12:00',
  os = 'ios',
} = {}) => {
  const device = {
    now: new Date(now),
    database: await openMemoryDatabase(),
    /** Called before each SQL write statement. */
    shouldFailWrite: () => false,
    secureValue: null,
    isMessengerInstalled: true,
    sharedMessages: [],
    savedFiles: [],
    idCount: 0,
    notifications: createNotifeeStandIn({
      os,
      getNow: () => new Date(device.now),
    }),
  };
  return device;
};

/** The services of one app process on `device`. */
export const createTestServices = device => ({
  database: createWasmDriver(device.database, () => device.shouldFailWrite()),
  secureStore: {
    read: async () => device.secureValue,
    write: async value => {
      device.secureValue = value;
    },
    remove: async () => {
      device.secureValue = null;
    },
  },
  reminders: createNotifeeAdapter(device.notifications.platform),
  sharing: createShareService(
    createSharePlatformStandIn({
      isMessengerInstalled: () => device.isMessengerInstalled,
      onShare: message => device.sharedMessages.push(message),
    }),
  ),
  files: {
    saveFile: async file => {
      device.savedFiles.push(file);
      return 'saved';
    },
    pickFile: async () => ({ status: 'cancelled' }),
    removeTemporaryFiles: async () => undefined,
  },
  authenticator: { authenticate: async () => 'authenticated' },
  loadCryptography: loadWebCryptography,
  clock: { getNow: () => new Date(device.now), getTimeZone },
  lifecycle: createLifecycleStandIn(),
  createId: () => `id-${++device.idCount}`,
  getLanguageTags: () => ['en-GB'],
});
