import { describe, expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TABLE_NAMES } from '../../src/domain/records/tables';
import { readSettings } from '../../src/features/settings/readSettings';
import { MIGRATIONS } from '../../src/services/storage/migrations';
import { loadWebCryptography } from '../standIns/cryptography';
import {
  applyBackup,
  ignoreNotificationIds,
  openBackup,
  PASSPHRASE,
  readRecords,
} from '../support/backup';
import { openDatabaseFile } from '../support/databaseFile';
import { createTestApp, launchApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

const CURRENT_VERSION = MIGRATIONS.length;

const getFixturePath = (version, fileName) =>
  path.join(__dirname, `../fixtures/version${version}`, fileName);

const readFixture = (version, fileName) =>
  new Uint8Array(readFileSync(getFixturePath(version, fileName)));

const readExpectedContents = version =>
  JSON.parse(readFileSync(getFixturePath(version, 'expected.json'), 'utf8'));

const launchOnFixture = async version => {
  const device = await createTestDevice();
  device.database = await openDatabaseFile(
    readFixture(version, 'database.sqlite'),
  );
  return launchApp(device);
};

const readSchema = ({ database }) =>
  database.selectValues('SELECT sql FROM sqlite_schema ORDER BY name');

/** A later version may add tables, columns and settings, but must keep every value of this one. */
const expectContentsOfVersion = async ({ repository, services }, version) => {
  const { records, settings } = readExpectedContents(version);
  expect(await readRecords(repository)).toMatchObject(
    ignoreNotificationIds(records),
  );
  expect(await readSettings(repository, services.secureStore)).toMatchObject(
    settings,
  );
};

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'version %d',
  version => {
    test('its database opens', async () => {
      await expectContentsOfVersion(await launchOnFixture(version), version);
    });

    test('its database migrates to the schema of a new install', async () => {
      const { device } = await launchOnFixture(version);
      const newInstall = await createTestApp();
      expect(readSchema(device)).toEqual(readSchema(newInstall.device));
    });

    test('its backup restores', async () => {
      const backup = await openBackup(readFixture(version, 'backup.koyori'), {
        cryptography: loadWebCryptography(),
      });
      const app = await createTestApp();
      await applyBackup(app, backup);
      await expectContentsOfVersion(app, version);
    });
  },
);

test('the current database fixture has a row in every table', async () => {
  const database = await openDatabaseFile(
    readFixture(CURRENT_VERSION, 'database.sqlite'),
  );
  const emptyTables = TABLE_NAMES.filter(
    table => database.selectValue(`SELECT COUNT(*) FROM ${table}`) === 0,
  );
  expect(emptyTables).toEqual([]);
});

test('the script in docs/backup-format.md opens a backup', () => {
  const page = readFileSync(
    path.join(__dirname, '../../docs/backup-format.md'),
    'utf8',
  );
  const [, script] = page.match(/```js\n(.*?)```/s);
  const output = execFileSync(
    process.execPath,
    [
      '--input-type=module',
      '-',
      getFixturePath(CURRENT_VERSION, 'backup.koyori'),
    ],
    { input: script, env: { PASSPHRASE }, encoding: 'utf8' },
  );
  expect(JSON.parse(output)).toEqual(readExpectedContents(CURRENT_VERSION));
});
