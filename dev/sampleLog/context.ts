import type { Cycle } from '../../src/domain/records/cycle';
import type { TableName } from '../../src/domain/records/tables';
import { shiftDate, type LocalDate } from '../../src/shared/dates/localDate';
import type { SeedRecords } from '../../test/support/records';
import type { Random } from './random';
import type { SampleText } from './sampleText';

/** The `add…` functions append their rows to `records`. */
export type LogContext = {
  records: Required<SeedRecords>;
  random: Random;
  text: SampleText;
  now: Date;
};

export type CycleContext = LogContext & { cycle: Cycle };

export const getNextId = ({ records }: LogContext, table: TableName): string =>
  `sample-${table}-${records[table].length + 1}`;

export const getDateOfDay = ({ cycle }: CycleContext, day: number): LocalDate =>
  shiftDate(cycle.startDate, day - 1);
