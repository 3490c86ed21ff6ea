import {
  createDeleteChange,
  createSaveChange,
  type Change,
} from '../records/changes';
import { RECORD_SCHEMAS, type TableRecords } from '../records/tables';

type ChildTable = 'embryoEntries' | 'prescriptions' | 'expenses';

/** Validates and saves `rows`, and deletes the `storedRows` that are not among them. */
export const createChildChanges = <Table extends ChildTable>(
  table: Table,
  rows: readonly TableRecords[Table][],
  storedRows: readonly TableRecords[Table][],
): Change[] => [
  ...storedRows
    .filter(storedRow => !rows.some(({ id }) => id === storedRow.id))
    .map(({ id }) => createDeleteChange(table, id)),
  ...rows.map(row =>
    createSaveChange<ChildTable>(table, RECORD_SCHEMAS[table].parse(row)),
  ),
];
