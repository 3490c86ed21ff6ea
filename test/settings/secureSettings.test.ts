import { describe, expect, test } from '@jest/globals';
import { DEFAULT_SECURE_SETTINGS } from '../../src/domain/records/settings';
import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { savePreferences } from '../../src/features/settings/preferences';
import { readSettings } from '../../src/features/settings/readSettings';
import { saveSecureSettings } from '../../src/features/settings/secureSettings';
import { createCompleteApp, SECURE_SETTINGS } from '../support/completeLog';
import { launchApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

const rejectAccess = () => Promise.reject(new Error('Keychain is unavailable'));

const launchWithoutKeychain = device =>
  launchApp(device, {
    secureStore: {
      read: rejectAccess,
      write: rejectAccess,
      remove: rejectAccess,
    },
  });

const readAppSettings = ({ repository, services }) =>
  readSettings(repository, services.secureStore);

const createReinstalledDevice = async () =>
  Object.assign(await createTestDevice(), {
    secureValue: JSON.stringify(SECURE_SETTINGS),
  });

test('saving one value keeps the other two', async () => {
  const app = await createCompleteApp();
  await app.runAction(saveSecureSettings, { currency: '$' });
  expect(JSON.parse(app.device.secureValue)).toEqual({
    ...SECURE_SETTINGS,
    currency: '$',
  });
});

test('a reinstall removes the value left in the Keychain', async () => {
  const { device } = await launchApp(await createReinstalledDevice());
  expect(device.secureValue).toBeNull();
});

test('a malformed value reads as the defaults', async () => {
  const app = await createCompleteApp();
  app.device.secureValue = '{"currency":';
  expect(await readAppSettings(app)).toMatchObject({ currency: '¥' });
});

describe('while the Keychain is unavailable', () => {
  test('existing records open on Home', async () => {
    const { device } = await createCompleteApp();
    const settings = await readAppSettings(await launchWithoutKeychain(device));
    expect(settings.onboarded).toBe(true);
  });

  test('no protection turns off', async () => {
    const protections = { lockEnabled: true, hideMedicationNames: true };
    const { device, runAction } = await createCompleteApp();
    await runAction(savePreferences, protections);
    const settings = await readAppSettings(await launchWithoutKeychain(device));
    expect(settings).toMatchObject(protections);
  });

  test('Delete all still cancels the reminders', async () => {
    const { device } = await createCompleteApp();
    await (await launchWithoutKeychain(device)).runAction(deleteAllData);
    expect(device.notifications.listScheduled()).toEqual([]);
  });

  test('a value that Delete all could not remove is never read again', async () => {
    const app = await createCompleteApp();
    await (await launchWithoutKeychain(app.device)).runAction(deleteAllData);
    expect(await readAppSettings(app)).toMatchObject(DEFAULT_SECURE_SETTINGS);
  });

  test('a setting saved after a reinstall replaces the old value at the next launch', async () => {
    const device = await createReinstalledDevice();
    const app = await launchWithoutKeychain(device);
    await app.runAction(saveSecureSettings, { onboarded: true });
    await launchApp(device);
    expect(JSON.parse(device.secureValue)).toEqual({
      ...DEFAULT_SECURE_SETTINGS,
      onboarded: true,
    });
  });
});
