import { loadSqlite } from './sqlite';

let fileCount = 0;

/** Opens `bytes` as a file in SQLite's in-memory file system. */
export const openDatabaseFile = async bytes => {
  const { capi, oo1 } = await loadSqlite();
  const path = `/database-${++fileCount}.sqlite`;
  capi.sqlite3_js_posix_create_file(path, new Uint8Array(bytes));
  return new oo1.DB(path, 'w');
};

/** Every page of the database, free pages included. */
export const readDatabaseBytes = async database => {
  const { capi } = await loadSqlite();
  return Buffer.from(capi.sqlite3_js_db_export(database));
};
