// Only table and column names from the record schemas are interpolated. Values are always bound.
import type { Change } from '../../domain/records/changes';
import type { TableName } from '../../domain/records/tables';
import type {
  AggregateOptions,
  ListOptions,
  RangeCondition,
} from './repository';
import { encodeRecord, encodeScalar, getPrimaryKeyColumn } from './rowMapping';
import type { SqlRow, SqlStatement } from './sqlDriver';

type BoundSql = Required<SqlStatement>;

const buildPlaceholders = (values: readonly unknown[]): string =>
  values.map(() => '?').join(', ');

const buildRangeCondition = (
  column: string,
  { from, to, orNull }: RangeCondition<unknown>,
): BoundSql => {
  const comparisons = [`${column} IS NOT NULL`];
  if (from !== undefined) comparisons.push(`${column} >= ?`);
  if (to !== undefined) comparisons.push(`${column} <= ?`);
  const inRange = comparisons.join(' AND ');
  return {
    query: orNull ? `((${inRange}) OR ${column} IS NULL)` : inRange,
    params: [from, to].filter(bound => bound !== undefined).map(encodeScalar),
  };
};

const buildCondition = (column: string, condition: unknown): BoundSql => {
  if (Array.isArray(condition)) {
    return {
      query: `${column} IN (${buildPlaceholders(condition)})`,
      params: condition.map(encodeScalar),
    };
  }
  if (typeof condition === 'object' && condition !== null)
    return buildRangeCondition(column, condition);
  return { query: `${column} IS ?`, params: [encodeScalar(condition)] };
};

const buildWhereClause = (filter: object = {}): BoundSql => {
  const conditions = Object.entries(filter)
    .filter(([, condition]) => condition !== undefined)
    .map(([column, condition]) => buildCondition(column, condition));
  return {
    query:
      conditions.length > 0
        ? `WHERE ${conditions.map(({ query }) => query).join(' AND ')}`
        : '',
    params: conditions.flatMap(({ params }) => params),
  };
};

export const buildListStatement = <Row>(
  table: TableName,
  { where, orderBy = [], descending, limit }: ListOptions<Row>,
): BoundSql => {
  const { query: whereClause, params } = buildWhereClause(where);
  const sortKeys = orderBy.map(column =>
    descending ? `${column} DESC` : column,
  );
  const orderClause =
    sortKeys.length > 0 ? `ORDER BY ${sortKeys.join(', ')}` : '';
  // SQLite treats a negative LIMIT as unbounded.
  return {
    query: `SELECT * FROM ${table} ${whereClause} ${orderClause} LIMIT ?`,
    params: [...params, limit ?? -1],
  };
};

export const buildAggregateStatement = <Row>(
  table: TableName,
  { where, groupColumns, sumColumn }: AggregateOptions<Row, string>,
): BoundSql => {
  const { query: whereClause, params } = buildWhereClause(where);
  const columns = [
    ...groupColumns,
    `TOTAL(${sumColumn ?? 0}) AS total`,
    'COUNT(*) AS rowCount',
  ];
  const groupClause =
    groupColumns.length > 0 ? `GROUP BY ${groupColumns.join(', ')}` : '';
  return {
    query: `SELECT ${columns.join(', ')} FROM ${table} ${whereClause} ${groupClause}`,
    params,
  };
};

const buildUpsertStatement = (
  table: TableName,
  rows: SqlRow[],
): SqlStatement => {
  const keyColumn = getPrimaryKeyColumn(table);
  const columns = Object.keys(rows[0]!);
  const tuple = `(${buildPlaceholders(columns)})`;
  const assignments = columns
    .filter(column => column !== keyColumn)
    .map(column => `${column} = excluded.${column}`);
  // INSERT OR REPLACE would delete the row's cascading children.
  return {
    query: `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => tuple).join(', ')}
      ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    params: rows.flatMap(row => Object.values(row)),
  };
};

const buildDeleteStatement = (
  change: Exclude<Change, { type: 'save' }>,
): SqlStatement =>
  change.type === 'clear'
    ? { query: `DELETE FROM ${change.table}` }
    : {
        query: `DELETE FROM ${change.table} WHERE ${getPrimaryKeyColumn(change.table)} = ?`,
        params: [change.key],
      };

/** Keeps the widest table well below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_UPSERT = 100;

/** Consecutive saves to one table share a statement, because compiling one costs more than running it. */
export const buildChangeStatements = (
  changes: readonly Change[],
): SqlStatement[] => {
  const pendingRows: SqlRow[] = [];
  return changes.flatMap((change, index) => {
    if (change.type !== 'save') return buildDeleteStatement(change);
    pendingRows.push(encodeRecord(change.table, change.record));
    const next = changes[index + 1];
    const canAddNext =
      next?.type === 'save' &&
      next.table === change.table &&
      pendingRows.length < MAX_ROWS_PER_UPSERT;
    return canAddNext
      ? []
      : buildUpsertStatement(change.table, pendingRows.splice(0));
  });
};
