import { expect, jest, test } from '@jest/globals';
import { createRuntime } from '../../src/app/createRuntime';
import { MIGRATIONS } from '../../src/services/storage/migrations';
import { DatabaseVersionError } from '../../src/services/storage/prepareDatabase';
import { createCompleteApp } from '../support/completeLog';
import { openDatabaseFile, readDatabaseBytes } from '../support/databaseFile';
import { launchApp } from '../support/testApp';
import { createTestDevice, createTestServices } from '../support/testDevice';

test('a newer database is refused and left unchanged', async () => {
  const { device } = await createCompleteApp();
  device.database.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = await readDatabaseBytes(device.database);

  await expect(launchApp(device)).rejects.toThrow(DatabaseVersionError);
  const bytes = await readDatabaseBytes(device.database);
  expect(bytes.equals(expectedBytes)).toBe(true);
});

test('a database that will not open causes no write to any store', async () => {
  const { device } = await createCompleteApp();
  const readOtherStores = () => [
    device.secureValue,
    device.notifications.listScheduled(),
  ];
  const expectedStores = readOtherStores();
  const bytes = await readDatabaseBytes(device.database);
  device.database = await openDatabaseFile(bytes.fill(0xff, 0, 100));
  device.shouldFailWrite = jest.fn();

  await expect(launchApp(device)).rejects.toThrow('SQLITE_NOTADB');
  expect(device.shouldFailWrite).not.toHaveBeenCalled();
  expect(readOtherStores()).toEqual(expectedStores);
});

test('a retry opens the database once the cause has gone', async () => {
  const device = await createTestDevice();
  const runtime = createRuntime(createTestServices(device));
  device.shouldFailWrite = () => true;
  await expect(runtime.initialize()).rejects.toThrow('SQLITE_FULL');

  device.shouldFailWrite = () => false;
  await runtime.initialize();
  expect(await runtime.repository.cycles.count()).toBe(0);
});
