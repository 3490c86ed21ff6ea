import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../../domain/records/changes';
import {
  TABLE_NAMES,
  type TableName,
  type TableRecords,
} from '../../domain/records/tables';
import {
  SaveError,
  type Aggregate,
  type Repository,
  type TableRepository,
  type Tables,
} from './repository';
import { decodeRow, getPrimaryKeyColumn } from './rowMapping';
import type { SqlDriver, SqlStatement } from './sqlDriver';
import {
  buildAggregateStatement,
  buildChangeStatements,
  buildListStatement,
} from './statements';

/** The tables that foreign-key actions modify when a row of the key table is deleted. */
const DEPENDENT_TABLES: Partial<Record<TableName, TableName[]>> = {
  cycles: [
    'visits',
    'embryoEntries',
    'prescriptions',
    'medications',
    'expenses',
    'reimbursements',
  ],
  visits: ['embryoEntries', 'prescriptions', 'expenses'],
  medications: ['doseLogs', 'prescriptions'],
};

const listAffectedTables = ({ type, table }: Change): TableName[] =>
  type === 'save' ? [table] : [table, ...(DEPENDENT_TABLES[table] ?? [])];

export const createSqlRepository = (
  driver: SqlDriver,
  onCommit?: (changedTables: Set<TableName>) => void,
): Repository => {
  const commit: Repository['commit'] = async changes => {
    if (changes.length === 0) return;
    try {
      await driver.executeBatch(buildChangeStatements(changes));
    } catch (error) {
      throw new SaveError(error);
    }
    onCommit?.(new Set(changes.flatMap(listAffectedTables)));
  };

  const createTableRepository = <Table extends TableName>(
    table: Table,
  ): TableRepository<TableRecords[Table]> => {
    const selectRows = async <Result>({
      query,
      params,
    }: SqlStatement): Promise<Result[]> => {
      const rows = await driver.execute(query, params);
      return rows.map(row => decodeRow<Result>(table, row));
    };
    return {
      list: (options = {}) => selectRows(buildListStatement(table, options)),
      get: async key => {
        const query = `SELECT * FROM ${table} WHERE ${getPrimaryKeyColumn(table)} = ?`;
        const [record] = await selectRows<TableRecords[Table]>({
          query,
          params: [key],
        });
        return record ?? null;
      },
      count: async where => {
        const [aggregate] = await selectRows<Aggregate>(
          buildAggregateStatement(table, { where, groupColumns: [] }),
        );
        return aggregate?.rowCount ?? 0;
      },
      aggregate: options => selectRows(buildAggregateStatement(table, options)),
      save: record => commit([createSaveChange(table, record)]),
      delete: key => commit([createDeleteChange(table, key)]),
    };
  };

  const tables = Object.fromEntries<unknown>(
    TABLE_NAMES.map(table => [table, createTableRepository(table)]),
  );
  return { ...(tables as Tables<TableName>), commit };
};
