import { expect, jest, test } from '@jest/globals';
import { readPreferences } from '../../src/features/settings/preferences';
import { readSettings } from '../../src/features/settings/readSettings';
import { BackupError } from '../../src/services/backup/backupError';
import { openBackup, saveBackup } from '../support/backup';
import { createCompleteApp } from '../support/completeLog';
import { buildExpense } from '../support/records';
import { createTestApp, launchApp } from '../support/testApp';

const readLastBackupAt = async ({ repository }) =>
  (await readPreferences(repository)).lastBackupAt;

test('the backup has a value from every stored column', async () => {
  const app = await createCompleteApp();
  const storedColumns = app.device.database.selectValues(
    `SELECT tables.name || '.' || columns.name
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'
       AND tables.name NOT IN ('preferences', 'drafts', 'pendingOperations')`,
  );
  const { records } = await openBackup(await saveBackup(app));
  const backedUpColumns = Object.entries(records).flatMap(([table, rows]) =>
    rows
      .flatMap(Object.entries)
      .filter(([, value]) => value !== null)
      .map(([column]) => `${table}.${column}`),
  );
  expect(new Set(backedUpColumns)).toEqual(new Set(storedColumns));
});

test('the backup omits only the settings that describe the device', async () => {
  const app = await createCompleteApp();
  const settings = await readSettings(app.repository, app.services.secureStore);
  const backup = await openBackup(await saveBackup(app));
  expect(
    Object.keys(settings).filter(key => !(key in backup.settings)),
  ).toEqual([
    'notificationsEnabled',
    'lastBackupAt',
    'backupHintDismissedAt',
    'timeZone',
    'previousTimeZone',
    'onboarded',
  ]);
});

test('the file is named after the local date', async () => {
  const app = await createTestApp({ now: '2027-01-01T08:00' });
  await saveBackup(app);
  expect(app.device.savedFiles[0].fileName).toBe('koyori-2027-01-01.koyori');
});

test('a saved backup sets the last backup date', async () => {
  const app = await createTestApp();
  await saveBackup(app);
  expect(await readLastBackupAt(app)).toBe(app.device.now.toISOString());
});

test('a cancelled save dialog leaves the last backup date unset', async () => {
  const app = await createTestApp();
  await saveBackup(app, { files: { saveFile: async () => 'cancelled' } });
  expect(await readLastBackupAt(app)).toBeNull();
});

test('a backup succeeds while the database cannot be written', async () => {
  const app = await createCompleteApp();
  app.device.shouldFailWrite = () => true;
  await saveBackup(app);
  expect(app.device.savedFiles).toHaveLength(1);
});

test('a backup that could not be restored is not saved', async () => {
  const app = await createTestApp({
    records: { expenses: [buildExpense({ amount: -1 })] },
  });
  await expect(saveBackup(app)).rejects.toThrow(BackupError);
  expect(app.device.savedFiles).toEqual([]);
});

test('progress rises to 1 in small steps', async () => {
  const expenses = Array.from({ length: 2000 }, (_, index) =>
    buildExpense({ id: `expense-${index}` }),
  );
  const fractions = [0];
  await saveBackup(await createTestApp({ records: { expenses } }), {
    onProgress: fraction => void fractions.push(fraction),
  });
  const steps = fractions
    .slice(1)
    .map((next, index) => next - fractions[index]);
  expect(steps.filter(step => step < 0 || step > 0.25)).toEqual([]);
  expect(fractions.at(-1)).toBe(1);
});

test('launching does not load the cryptography module', async () => {
  const { device } = await createCompleteApp();
  const loadCryptography = jest.fn();
  await launchApp(device, { loadCryptography });
  expect(loadCryptography).not.toHaveBeenCalled();
});
