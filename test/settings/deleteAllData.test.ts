import { expect, jest, test } from '@jest/globals';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { TABLE_NAMES } from '../../src/domain/records/tables';
import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { readSettings } from '../../src/features/settings/readSettings';
import { readRecords } from '../support/backup';
import { createCompleteApp } from '../support/completeLog';
import { readDatabaseBytes } from '../support/databaseFile';
import { launchApp } from '../support/testApp';

const createErasedApp = async () => {
  const app = await createCompleteApp();
  await app.runAction(deleteAllData);
  return app;
};

test('no row remains in any table', async () => {
  const { repository } = await createErasedApp();
  const records = await readRecords(repository, TABLE_NAMES);
  expect(Object.values(records).flat()).toEqual([]);
});

test('encrypted storage is emptied', async () => {
  const { device } = await createErasedApp();
  expect(device.secureValue).toBeNull();
});

test('every setting returns to its default', async () => {
  const { repository, services } = await createErasedApp();
  expect(await readSettings(repository, services.secureStore)).toEqual(
    DEFAULT_SETTINGS,
  );
});

test.each(['ios', 'android'])('no notification remains on %s', async os => {
  const { device, runAction } = await createCompleteApp({ os });
  device.now = new Date('2027-04-20T21:00');
  expect(await device.notifications.deliverDue()).not.toEqual([]);

  await runAction(deleteAllData);
  expect(device.notifications.listScheduled()).toEqual([]);
  expect(device.notifications.listDelivered()).toEqual([]);
});

test('temporary files are removed', async () => {
  const { device } = await createCompleteApp();
  const removeTemporaryFiles = jest.fn(async () => undefined);
  const app = await launchApp(device, { files: { removeTemporaryFiles } });
  removeTemporaryFiles.mockClear();
  await app.runAction(deleteAllData);
  expect(removeTemporaryFiles).toHaveBeenCalled();
});

test("the database's bytes contain none of the deleted text", async () => {
  const texts = ['Aoba Clinic', 'Gonal-f', '肩こり', 'Aiko', 'Unfinished note'];
  const { device, runAction } = await createCompleteApp();
  const listStoredTexts = async () => {
    const bytes = await readDatabaseBytes(device.database);
    return texts.filter(text => bytes.includes(text));
  };
  expect(await listStoredTexts()).toEqual(texts);

  await runAction(deleteAllData);
  expect(await listStoredTexts()).toEqual([]);
});
