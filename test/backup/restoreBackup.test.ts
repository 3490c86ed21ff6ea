import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { generateSampleLog } from '../../dev/sampleLog/generateSampleLog';
import { listRunningMedications } from '../../src/domain/backup/restoreRules';
import { savePreferences } from '../../src/features/settings/preferences';
import { readSettings } from '../../src/features/settings/readSettings';
import {
  applyBackup,
  ignoreNotificationIds,
  openBackup,
  readRecords,
  saveBackup,
} from '../support/backup';
import { createCompleteApp, SECURE_SETTINGS } from '../support/completeLog';
import { buildMedication } from '../support/records';
import { createTestApp } from '../support/testApp';
import { setTimeZone } from '../support/timeZone';

const createBackup = async (preferences = {}) => {
  const app = await createCompleteApp();
  await app.runAction(savePreferences, preferences);
  return openBackup(await saveBackup(app));
};

/** Backs up `source` and restores the file on a new phone. */
const moveToNewPhone = async source => {
  const target = await createTestApp();
  await applyBackup(target, await openBackup(await saveBackup(source)));
  return target;
};

const restoreSettings = async ({ inBackup, onDevice = {}, ...request }) => {
  const app = await createTestApp();
  await app.runAction(savePreferences, onDevice);
  await applyBackup(app, await createBackup(inBackup), request);
  return readSettings(app.repository, app.services.secureStore);
};

describe('records', () => {
  test('a generated log round-trips with every field equal', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          seed: fc.nat(),
          monthCount: fc.integer({ min: 1, max: 18 }),
          language: fc.constantFrom('en', 'ja'),
        }),
        fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
        async (options, note) => {
          const log = generateSampleLog({
            ...options,
            now: new Date('2027-04-20T12:00'),
          });
          const visits = log.visits.map(visit => ({ ...visit, note }));
          const source = await createTestApp({ records: { ...log, visits } });
          const target = await moveToNewPhone(source);
          expect(await readRecords(target.repository)).toEqual(
            await readRecords(source.repository),
          );
        },
      ),
      { numRuns: 8 },
    ));

  test.each([
    ['40 decomposed kana', 'か\u3099'.repeat(40)],
    ['40 joined emoji', '👩‍👩‍👧'.repeat(40)],
    ['half an emoji', `${'a'.repeat(39)}\ud83d`],
    ['a NUL', `${'a'.repeat(20)}\0${'b'.repeat(19)}`],
  ])('a name with %s round-trips as stored', async (_, name) => {
    const source = await createTestApp({
      records: { medications: [buildMedication({ name })] },
    });
    const target = await moveToNewPhone(source);
    expect(await target.repository.medications.list()).toEqual(
      await source.repository.medications.list(),
    );
  });

  test('records that are not in the backup are removed', async () => {
    const backup = await openBackup(await saveBackup(await createTestApp()));
    const app = await createCompleteApp();
    await applyBackup(app, backup);
    expect(await readRecords(app.repository)).toEqual(backup.records);
  });

  test('restoring over the same log changes no record', async () => {
    const app = await createCompleteApp();
    const backup = await createBackup();
    await applyBackup(app, backup);
    expect(await readRecords(app.repository)).toEqual(
      ignoreNotificationIds(backup.records),
    );
  });

  test('drafts of the replaced records are removed', async () => {
    const app = await createCompleteApp();
    await applyBackup(app, await createBackup());
    expect(await app.repository.drafts.count()).toBe(0);
  });
});

describe('medications', () => {
  test('a new phone gets the same reminders', async () => {
    const source = await createCompleteApp();
    const target = await moveToNewPhone(source);
    const expected = source.device.notifications.listScheduled();
    expect(expected).not.toEqual([]);
    expect(target.device.notifications.listScheduled()).toEqual(expected);
  });

  test('the notifications of a replaced medication are removed', async () => {
    const app = await createTestApp({
      records: {
        medications: [
          buildMedication({ id: 'old', name: 'Lutinus', times: ['13:00'] }),
        ],
      },
    });
    const { notifications } = app.device;
    app.device.now = new Date('2027-04-20T13:00');
    expect(await notifications.deliverDue()).toHaveLength(1);

    await applyBackup(app, await createBackup());
    expect(
      JSON.stringify([
        notifications.listScheduled(),
        notifications.listDelivered(),
      ]),
    ).not.toContain('Lutinus');
  });

  test('only those still running on the day of the restore are asked about', async () => {
    const medications = listRunningMedications(
      await createBackup(),
      new Date('2027-05-01T12:00'),
    );
    expect(medications.map(({ name }) => name)).toEqual(['Gonal-f']);
  });

  test('one that no longer applies stops at the time of the backup', async () => {
    const app = await createTestApp({ now: '2027-05-01T12:00' });
    await applyBackup(app, await createBackup(), {
      stoppedMedicationIds: ['medication'],
    });
    expect(await app.repository.medications.get('medication')).toMatchObject({
      active: false,
      stoppedAt: '2027-04-20T12:00',
      notificationIds: [],
    });
  });
});

describe('settings', () => {
  test('names, currency and preferences come from the backup', async () => {
    expect(
      await restoreSettings({ onDevice: { theme: 'light' } }),
    ).toMatchObject({
      ...SECURE_SETTINGS,
      theme: 'dark',
      myPayerName: 'Aiko',
      lastBackupAt: '2027-04-20T03:00:00.000Z',
    });
  });

  test('the notification opt-in stays with the device', async () => {
    const settings = await restoreSettings({
      inBackup: { notificationsEnabled: true },
    });
    expect(settings.notificationsEnabled).toBe(false);
  });

  test('the time zone stays with the device', async () => {
    const backup = await createBackup();
    setTimeZone('Europe/London');
    const app = await createTestApp();
    await applyBackup(app, backup);
    expect(
      await readSettings(app.repository, app.services.secureStore),
    ).toMatchObject({ timeZone: 'Europe/London', previousTimeZone: null });
  });

  test.each(['lockEnabled', 'hideMedicationNames'])(
    '%s stays on when the backup has it off',
    async key => {
      const settings = await restoreSettings({
        inBackup: { [key]: false },
        onDevice: { [key]: true },
      });
      expect(settings[key]).toBe(true);
    },
  );

  test('hidden medication names move to a new phone', async () => {
    const settings = await restoreSettings({
      inBackup: { hideMedicationNames: true },
    });
    expect(settings.hideMedicationNames).toBe(true);
  });

  test.each([true, false])(
    'the lock moves to a new phone only if unlocking works there: %s',
    async isUnlockVerified => {
      const settings = await restoreSettings({
        inBackup: { lockEnabled: true },
        isUnlockVerified,
      });
      expect(settings.lockEnabled).toBe(isUnlockVerified);
    },
  );
});
