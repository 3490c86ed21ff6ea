import path from 'node:path';

// Jest's module system cannot load this ES module, so Node's own require does.
const requireNative = process
  .getBuiltinModule('module')
  .createRequire(__filename);
const wasmPath = requireNative.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
const initializeSqlite = requireNative(
  path.join(path.dirname(wasmPath), 'sqlite3-node.mjs'),
).default;

let sqliteModule;

export const loadSqlite = () => (sqliteModule ??= initializeSqlite());

export const openMemoryDatabase = async () => {
  const sqlite = await loadSqlite();
  return new sqlite.oo1.DB(':memory:');
};
