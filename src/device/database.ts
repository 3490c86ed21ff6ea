import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow } from '../services/storage/sqlDriver';

const DATABASE_NAME = 'koyori.sqlite';
const DATABASE_DIRECTORY = 'records';

/** RNNitroSQLite_DatabaseLocation in Info.plist selects Application Support as the parent directory. */
const excludeFromICloudBackup = (): Promise<void> =>
  mkdir(`${LibraryDirectoryPath}/Application Support/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });

/** The native connection outlives a Metro reload, and opening its name again throws. */
const closeStaleConnection = (): void => {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open.
  }
};

const openConnection = async (): Promise<NitroSQLiteConnection> => {
  if (Platform.OS === 'ios') await excludeFromICloudBackup();
  if (__DEV__) closeStaleConnection();
  const connection = NitroSQLite.open({
    name: DATABASE_NAME,
    location: DATABASE_DIRECTORY,
  });
  // VACUUM and large statements need temporary storage, and SQLite's default directories may be unwritable on Android.
  await connection.executeAsync('PRAGMA temp_store = MEMORY');
  return connection;
};

/** Opens one connection at the first statement. If that fails, the next statement tries again. */
export const createDatabaseDriver = (): SqlDriver => {
  let pendingConnection: Promise<NitroSQLiteConnection> | null = null;
  const getConnection = (): Promise<NitroSQLiteConnection> =>
    (pendingConnection ??= openConnection().catch((error: unknown) => {
      pendingConnection = null;
      throw error;
    }));

  return {
    execute: async (query, params) => {
      const connection = await getConnection();
      const { rows } = await connection.executeAsync<SqlRow>(query, params);
      return rows._array;
    },
    executeBatch: async statements => {
      const connection = await getConnection();
      await connection.executeBatchAsync(statements);
    },
  };
};
