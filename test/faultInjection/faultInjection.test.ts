import { beforeAll, describe, expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TABLE_NAMES } from '../../src/domain/records/tables';
import { readSettings } from '../../src/features/settings/readSettings';
import { openBackup, readRecords, saveBackup } from '../support/backup';
import { createCompleteApp, SECURE_SETTINGS } from '../support/completeLog';
import { openDatabaseFile, readDatabaseBytes } from '../support/databaseFile';
import { launchApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';
import { ACTION_INPUTS, ACTIONS } from './actionCases';
import { createFaultInjector, FAULT_MODES } from './faultInjector';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const ACTION_NAMES = Object.keys(ACTION_INPUTS);

/** These run inside or after the other actions, and their writes are failed there. */
const NESTED_ACTION_NAMES = ['finishPendingOperations', 'replanReminders'];

const ignoreError = () => undefined;

/** Restarts the app without faults, checks the database, and reads every store. */
const readStateAfterRestart = async device => {
  const { repository, services } = await launchApp(device);
  expect(device.database.selectValues('PRAGMA integrity_check')).toEqual([
    'ok',
  ]);
  expect(device.database.selectValues('PRAGMA foreign_key_check')).toEqual([]);
  const state = {
    rows: await readRecords(repository, TABLE_NAMES),
    settings: await readSettings(repository, services.secureStore),
    reminders: new Set(device.notifications.listScheduled()),
  };
  device.database.close();
  return state;
};

let completeDatabaseBytes;

beforeAll(async () => {
  const { device } = await createCompleteApp();
  completeDatabaseBytes = await readDatabaseBytes(device.database);
});

const createInitialDevice = async actionName => {
  const device = await createTestDevice();
  if (actionName === 'completeOnboarding') return device;
  device.database.close();
  device.database = await openDatabaseFile(completeDatabaseBytes);
  device.secureValue = JSON.stringify(SECURE_SETTINGS);
  return device;
};

/** Runs the action and its re-plan, failing each write whose index satisfies `shouldFail`. */
const runWithFault = async (actionName, shouldFail) => {
  const device = await createInitialDevice(actionName);
  const injector = createFaultInjector(device);
  const app = await launchApp(device, injector.services);
  injector.setFault(shouldFail);
  const [{ status }] = await Promise.allSettled([
    app.runAction(ACTIONS[actionName], ACTION_INPUTS[actionName]),
  ]);
  return {
    status,
    writeCount: injector.getWriteCount(),
    state: await readStateAfterRestart(device),
  };
};

const launchReinstallWithFault = async shouldFail => {
  const device = await createTestDevice();
  device.secureValue = JSON.stringify(SECURE_SETTINGS);
  const injector = createFaultInjector(device);
  injector.setFault(shouldFail);
  await launchApp(device, injector.services).catch(ignoreError);
  return {
    writeCount: injector.getWriteCount(),
    schema: device.database.selectValues('SELECT name FROM sqlite_schema'),
    state: await readStateAfterRestart(device),
  };
};

describe.each(Object.entries(FAULT_MODES))('when %s', (_, shouldFail) => {
  test.each(ACTION_NAMES)(
    '%s is wholly applied or wholly absent',
    async actionName => {
      const device = await createInitialDevice(actionName);
      const oldState = await readStateAfterRestart(device);
      const { state: newState, writeCount } = await runWithFault(
        actionName,
        () => false,
      );
      expect(newState).not.toEqual(oldState);

      for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
        const { status, state } = await runWithFault(actionName, index =>
          shouldFail(index, faultIndex),
        );
        const expectedStates =
          status === 'fulfilled' ? [newState] : [oldState, newState];
        expect(expectedStates).toContainEqual(state);
      }
    },
  );

  test('a migration is wholly applied or wholly absent, and the next launch completes it', async () => {
    const expected = await launchReinstallWithFault(() => false);
    for (let faultIndex = 0; faultIndex < expected.writeCount; faultIndex++) {
      const { schema, state } = await launchReinstallWithFault(index =>
        shouldFail(index, faultIndex),
      );
      expect([[], expected.schema]).toContainEqual(schema);
      expect(state).toEqual(expected.state);
    }
  });
});

test.each(ACTION_NAMES)(
  'the log can be backed up after %s',
  async actionName => {
    const app = await launchApp(await createInitialDevice(actionName));
    await app.runAction(ACTIONS[actionName], ACTION_INPUTS[actionName]);
    const backup = await openBackup(await saveBackup(app));
    expect(backup.records).toEqual(await readRecords(app.repository));
  },
);

test('ACTION_INPUTS has an entry for every action in the source', () => {
  const declaredNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(
      source => source.match(/(?<=export const )\w+(?=: Action\b)/g) ?? [],
    );
  expect([...ACTION_NAMES, ...NESTED_ACTION_NAMES]).toEqual(
    expect.arrayContaining(declaredNames),
  );
});
