import { MIGRATIONS } from './migrations';
import type { SqlDriver } from './sqlDriver';

export class DatabaseVersionError extends Error {
  constructor(version: number) {
    super(
      `Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
}

/** Configures the connection and applies all pending migrations in one transaction. */
export const prepareDatabase = async (driver: SqlDriver): Promise<void> => {
  // Both pragmas are per connection, and foreign_keys has no effect inside a transaction.
  await driver.execute('PRAGMA foreign_keys = ON');
  await driver.execute('PRAGMA secure_delete = ON');

  const [row] = await driver.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > MIGRATIONS.length) throw new DatabaseVersionError(version);
  if (version === MIGRATIONS.length) return;

  const queries = [
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await driver.executeBatch(queries.map(query => ({ query })));
};
