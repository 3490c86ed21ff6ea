import type { TableName, TableRecords } from './tables';

export type Change =
  | { type: 'save'; table: TableName; record: TableRecords[TableName] }
  | { type: 'delete'; table: TableName; key: string }
  | { type: 'clear'; table: TableName };

/** Inserts the record, or updates the row with the same primary key. */
export const createSaveChange = <Table extends TableName>(
  table: Table,
  record: TableRecords[Table],
): Change => ({ type: 'save', table, record });

export const createDeleteChange = (table: TableName, key: string): Change => ({
  type: 'delete',
  table,
  key,
});

export const createClearChange = (table: TableName): Change => ({
  type: 'clear',
  table,
});
