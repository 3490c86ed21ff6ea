import { beforeAll, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { BACKUP_TABLES } from '../../src/domain/backup/backupContents';
import { FOREIGN_KEYS } from '../../src/domain/backup/integrityRules';
import { BackupError } from '../../src/services/backup/backupError';
import {
  applyBackup,
  encryptPlaintext,
  ignoreNotificationIds,
  openBackup,
  readRecords,
  saveBackup,
} from '../support/backup';
import { createCompleteApp } from '../support/completeLog';

let app;
let validContents;

beforeAll(async () => {
  app = await createCompleteApp();
  validContents = await openBackup(await saveBackup(app));
});

const listPaths = value =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        key,
        ...listPaths(child).map(path => `${key}.${path}`),
      ])
    : [];

/** Opens a well-formed file whose contents have `value` at the dot-separated `path`. */
const openModifiedBackup = async (path, value) => {
  const contents = JSON.parse(JSON.stringify(validContents));
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], contents)[lastKey] = value;
  return openBackup(await encryptPlaintext(JSON.stringify(contents)));
};

test.each([
  ['a missing table', 'records.expenses', undefined],
  ['an unknown table', 'records.photos', []],
  ['a missing column', 'records.visits.0.note', undefined],
  ['an impossible date', 'records.expenses.0.date', '2027-02-30'],
  ['a fractional amount', 'records.expenses.0.amount', 1.5],
  [
    'an integer that SQLite cannot hold',
    'records.prescriptions.0.sortIndex',
    1e300,
  ],
  ['a name over its limit', 'records.medications.0.name', 'a'.repeat(41)],
  ['an invalid setting', 'settings.language', 'fr'],
  ['a duplicate key', 'records.expenses.1.id', 'expense'],
  ['a dangling foreign key', 'records.doseLogs.0.medicationId', 'missing'],
  ['overlapping cycles', 'records.cycles.0.endDate', '2027-04-10'],
  ['two open cycles', 'records.cycles.0.endDate', null],
  [
    'a cycle that ends before it starts',
    'records.cycles.1.endDate',
    '2027-04-09',
  ],
  ['a gap in cycle numbers', 'records.cycles.1.number', 3],
  ['a visit before its cycle', 'records.visits.0.date', '2027-02-28'],
  ['a time without a slot', 'records.medications.0.slotIds', ['slot-0']],
  ['a duplicate slot', 'records.medications.0.slotIds.1', 'slot-0'],
  [
    'a past regimen with a spare slot',
    'records.medications.0.pastRegimens.0.slotIds.1',
    'slot-1',
  ],
  [
    'an inactive medication without a stop',
    'records.medications.0.active',
    false,
  ],
  ['a one-off without an instant', 'records.medications.1.onceAt', null],
])('%s is reported as damage', async (_, path, value) => {
  await expect(openModifiedBackup(path, value)).rejects.toMatchObject({
    code: 'damaged',
  });
});

test.each(['', '{"records":', 'null', '[]'])(
  'the plaintext %j is reported as damage',
  async plaintext => {
    await expect(
      openBackup(await encryptPlaintext(plaintext)),
    ).rejects.toMatchObject({ code: 'damaged' });
  },
);

test('modified contents are either rejected or restored whole', async () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, null, '', 'cycle', '23:59', 0, 1, 1e300, true),
    fc.constantFrom('1900-01-01', '2099-12-31', '0000-01-01T00:00:00.000Z'),
  );
  let restoredCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listPaths(validContents)),
      valueArbitrary,
      async (path, value) => {
        const result = await openModifiedBackup(path, value).catch(
          error => error,
        );
        if (result instanceof BackupError) return;

        await applyBackup(app, result);
        restoredCount += 1;
        expect(await readRecords(app.repository)).toEqual(
          ignoreNotificationIds(result.records),
        );
        expect(app.store.getState().reminder.problem).toBeNull();
      },
    ),
    { numRuns: 1000 },
  );
  expect(restoredCount).toBeGreaterThan(0);
});

test('every foreign key of the database is checked', () => {
  const foreignKeys = BACKUP_TABLES.flatMap(table =>
    app.device.database
      .selectObjects('SELECT * FROM pragma_foreign_key_list(?)', [table])
      .map(key => [table, key.from, key.table]),
  );
  expect([...FOREIGN_KEYS].sort()).toEqual(foreignKeys.sort());
});
