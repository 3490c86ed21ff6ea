import type { Change } from '../../domain/records/changes';
import type { TableName, TableRecords } from '../../domain/records/tables';

/** Inclusive bounds. `orNull` also matches rows where the column is null. */
export type RangeCondition<Value> = {
  from?: Value;
  to?: Value;
  orNull?: boolean;
};

/** Conditions are combined with AND. A value tests equality and an array tests membership. */
export type Filter<Row> = {
  [Column in keyof Row]?:
    | Row[Column]
    | readonly Row[Column][]
    | RangeCondition<NonNullable<Row[Column]>>;
};

export type ListOptions<Row> = {
  where?: Filter<Row>;
  orderBy?: readonly (keyof Row & string)[];
  descending?: boolean;
  limit?: number;
};

export type AggregateOptions<Row, GroupColumn> = {
  where?: Filter<Row>;
  groupColumns: readonly GroupColumn[];
  /** Summed into `total`, which is 0 when omitted. */
  sumColumn?: keyof Row & string;
};

export type Aggregate = { total: number; rowCount: number };

export type TableRepository<Row> = {
  list: (options?: ListOptions<Row>) => Promise<Row[]>;
  get: (key: string) => Promise<Row | null>;
  count: (where?: Filter<Row>) => Promise<number>;
  aggregate: <GroupColumn extends keyof Row & string>(
    options: AggregateOptions<Row, GroupColumn>,
  ) => Promise<(Pick<Row, GroupColumn> & Aggregate)[]>;
  save: (record: Row) => Promise<void>;
  delete: (key: string) => Promise<void>;
};

/** The part of the repository that a reader declares it uses. */
export type Tables<Table extends TableName> = {
  [Name in Table]: TableRepository<TableRecords[Name]>;
};

export type Repository = Tables<TableName> & {
  /** Applies all changes or none. Rejects with SaveError. */
  commit: (changes: readonly Change[]) => Promise<void>;
};

export class SaveError extends Error {
  constructor(cause: unknown) {
    super('The transaction was rolled back', { cause });
  }
}
