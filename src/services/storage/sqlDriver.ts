export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = { query: string; params?: SqlValue[] };

export type SqlDriver = {
  /** Runs exactly one statement. */
  execute: (query: string, params?: SqlValue[]) => Promise<SqlRow[]>;
  /** Runs the statements in one transaction. Rejects an empty array. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
};
