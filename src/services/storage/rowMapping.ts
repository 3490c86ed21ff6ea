import { z } from 'zod/v3';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type TableName,
} from '../../domain/records/tables';
import type { SqlRow, SqlValue } from './sqlDriver';

type ColumnEncoding = 'scalar' | 'boolean' | 'json';
type TableEncodings = Record<string, ColumnEncoding>;

const getColumnEncoding = (schema: z.ZodTypeAny): ColumnEncoding => {
  if (schema instanceof z.ZodNullable)
    return getColumnEncoding(schema.unwrap());
  if (schema instanceof z.ZodBoolean) return 'boolean';
  return schema instanceof z.ZodArray || schema instanceof z.ZodUnknown
    ? 'json'
    : 'scalar';
};

const getTableEncodings = (table: TableName): TableEncodings =>
  Object.fromEntries(
    Object.entries(RECORD_SCHEMAS[table].shape).map(([column, schema]) => [
      column,
      getColumnEncoding(schema),
    ]),
  );

const ENCODINGS = Object.fromEntries(
  TABLE_NAMES.map(table => [table, getTableEncodings(table)]),
) as Record<TableName, TableEncodings>;

export const getPrimaryKeyColumn = (table: TableName): string =>
  table === 'conditionLogs' ? 'date' : 'id';

export const encodeScalar = (value: unknown): SqlValue => {
  if (typeof value === 'boolean') return Number(value);
  // nitro-sqlite truncates text at a NUL, which would lose everything after it.
  if (typeof value === 'string') return value.replaceAll('\0', '');
  return value as SqlValue;
};

export const encodeRecord = (
  table: TableName,
  record: Record<string, unknown>,
): SqlRow => {
  const row: SqlRow = {};
  for (const [column, encoding] of Object.entries(ENCODINGS[table])) {
    const value = record[column] ?? null;
    row[column] =
      encoding === 'json' ? JSON.stringify(value) : encodeScalar(value);
  }
  return row;
};

export const decodeRow = <Result>(table: TableName, row: SqlRow): Result => {
  const record: Record<string, unknown> = {};
  for (const [column, value] of Object.entries(row)) {
    const encoding = value === null ? 'scalar' : ENCODINGS[table][column];
    if (encoding === 'json') record[column] = JSON.parse(String(value));
    else if (encoding === 'boolean') record[column] = value === 1;
    else record[column] = value;
  }
  return record as Result;
};
