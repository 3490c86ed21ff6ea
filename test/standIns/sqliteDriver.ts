import type { Database } from '@sqlite.org/sqlite-wasm';
import type {
  SqlDriver,
  SqlRow,
  SqlValue,
} from '../../src/services/storage/sqlDriver';

/** Reproduces nitro-sqlite: one statement for each string, and no empty batch. */
export const createWasmDriver = (
  database: Database,
  shouldFailWrite: () => boolean = () => false,
): SqlDriver => {
  const runStatement = (query: string, params: SqlValue[] = []): SqlRow[] => {
    if (params.some(param => param === undefined))
      throw new TypeError(`Undefined parameter in: ${query}`);
    return database.selectObjects(
      query,
      params.length > 0 ? params : undefined,
    ) as SqlRow[];
  };

  return {
    execute: async (query, params) => runStatement(query, params),
    executeBatch: async statements => {
      if (statements.length === 0)
        throw new Error('statements must not be empty');
      runStatement('BEGIN');
      try {
        for (const { query, params } of statements) {
          if (shouldFailWrite())
            throw new Error('SQLITE_FULL: injected write failure');
          runStatement(query, params);
        }
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
    },
  };
};
