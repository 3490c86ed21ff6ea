import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createClearChange } from '../../src/domain/records/changes';
import { DEFAULT_SECURE_SETTINGS } from '../../src/domain/records/settings';
import type { Services } from '../../src/services/services';
import { prepareDatabase } from '../../src/services/storage/prepareDatabase';
import type { SqlDriver } from '../../src/services/storage/sqlDriver';
import { createSqlRepository } from '../../src/services/storage/sqlRepository';
import { createWasmDriver } from '../../test/standIns/sqliteDriver';
import {
  createSeedChanges,
  type SeedRecords,
} from '../../test/support/records';
import { getPhoneState } from '../phoneState';

export type PreviewStorage = Pick<Services, 'database' | 'secureStore'>;

const SECURE_STORE_KEY = 'koyori.secureStore';

const shouldFailWrite = (): boolean => getPhoneState().failWrites;

/** Uses a message, because browsers delay nested timers and browser tests control the clock. */
const waitForNextTask = (): Promise<void> =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

/** nitro-sqlite answers in a later task, so the screen can draw between two statements. */
const deferStatements = (driver: SqlDriver): SqlDriver => ({
  execute: (query, params) =>
    waitForNextTask().then(() => driver.execute(query, params)),
  executeBatch: statements =>
    waitForNextTask().then(() => driver.executeBatch(statements)),
});

export const openPreviewStorage = async (
  location: 'localStorage' | 'memory',
): Promise<PreviewStorage> => {
  const { oo1 } = await initializeSqlite();
  const database =
    location === 'memory'
      ? new oo1.DB(':memory:')
      : new oo1.JsStorageDb('local');
  const secureValues: Record<string, string> =
    location === 'memory' ? {} : localStorage;
  return {
    database: deferStatements(createWasmDriver(database, shouldFailWrite)),
    secureStore: {
      read: async () => secureValues[SECURE_STORE_KEY] ?? null,
      write: async value => {
        if (shouldFailWrite())
          throw new Error('Injected secure store write failure');
        secureValues[SECURE_STORE_KEY] = value;
      },
      remove: async () => {
        delete secureValues[SECURE_STORE_KEY];
      },
    },
  };
};

/** Stores `records` as the log of a user who has finished onboarding. */
export const seedStorage = async (
  { database, secureStore }: PreviewStorage,
  records: SeedRecords,
): Promise<void> => {
  await prepareDatabase(database);
  await createSqlRepository(database).commit([
    createClearChange('pendingOperations'),
    ...createSeedChanges(records),
  ]);
  await secureStore.write(
    JSON.stringify({ ...DEFAULT_SECURE_SETTINGS, onboarded: true }),
  );
};
