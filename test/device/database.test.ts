import { beforeEach, expect, jest, test } from '@jest/globals';
import { mkdir } from '@dr.pogodin/react-native-fs';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { createDatabaseDriver } from '../../src/device/database';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { open: jest.fn(), native: { close: jest.fn() } },
}));

const QUERY = 'SELECT 1 AS value';
const ROWS = [{ value: 1 }];

beforeEach(() => {
  mkdir.mockReset();
  NitroSQLite.open.mockReset().mockReturnValue({
    executeAsync: async () => ({ rows: { _array: ROWS } }),
  });
});

test('concurrent statements share one connection', async () => {
  const driver = createDatabaseDriver();
  await Promise.all([driver.execute(QUERY), driver.execute(QUERY)]);
  expect(NitroSQLite.open).toHaveBeenCalledTimes(1);
});

test('a failed open is retried by the next statement', async () => {
  NitroSQLite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const driver = createDatabaseDriver();
  await expect(driver.execute(QUERY)).rejects.toThrow('unable to open');
  expect(await driver.execute(QUERY)).toEqual(ROWS);
});

test('the database directory is excluded from iCloud backup', async () => {
  await createDatabaseDriver().execute(QUERY);
  const [{ location }] = NitroSQLite.open.mock.lastCall;
  expect(mkdir).toHaveBeenCalledWith(
    `/Library/Application Support/${location}`,
    { NSURLIsExcludedFromBackupKey: true },
  );
});

test('the database stays closed if the exclusion fails', async () => {
  mkdir.mockRejectedValue(new Error('ENOSPC'));
  await expect(createDatabaseDriver().execute(QUERY)).rejects.toThrow('ENOSPC');
  expect(NitroSQLite.open).not.toHaveBeenCalled();
});
