import type { Cycle } from '../records/cycle';
import type { Medication, Regimen } from '../records/medication';
import {
  BACKUP_TABLES,
  type BackupRecords,
  type BackupTable,
} from './backupContents';

type ParentTable = 'cycles' | 'visits' | 'embryoEntries' | 'medications';

type ForeignKey = {
  [Table in BackupTable]: [
    table: Table,
    column: keyof BackupRecords[Table][number],
    parentTable: ParentTable,
  ];
}[BackupTable];

export const FOREIGN_KEYS: readonly ForeignKey[] = [
  ['visits', 'cycleId', 'cycles'],
  ['visits', 'bookedAtVisitId', 'visits'],
  ['embryoEntries', 'visitId', 'visits'],
  ['embryoEntries', 'sourceEntryId', 'embryoEntries'],
  ['medications', 'cycleId', 'cycles'],
  ['prescriptions', 'visitId', 'visits'],
  ['prescriptions', 'medicationId', 'medications'],
  ['doseLogs', 'medicationId', 'medications'],
  ['expenses', 'cycleId', 'cycles'],
  ['expenses', 'visitId', 'visits'],
  ['reimbursements', 'cycleId', 'cycles'],
];

const areUnique = (values: readonly string[]): boolean =>
  new Set(values).size === values.length;

const hasUniqueKeys = (records: BackupRecords): boolean =>
  BACKUP_TABLES.every(table =>
    areUnique(records[table].map(row => ('id' in row ? row.id : row.date))),
  );

const hasValidForeignKeys = (records: BackupRecords): boolean =>
  FOREIGN_KEYS.every(([table, column, parentTable]) => {
    const parentIds = new Set<unknown>(
      records[parentTable].map(({ id }) => id),
    );
    const rows: Record<string, unknown>[] = records[table];
    return rows.every(
      row => row[column] === null || parentIds.has(row[column]),
    );
  });

const isCycleBefore = ({ endDate }: Cycle, { startDate }: Cycle): boolean =>
  endDate !== null && endDate < startDate;

const hasSequentialCycles = ({ cycles }: BackupRecords): boolean =>
  [...cycles]
    .sort((first, second) => first.number - second.number)
    .every((cycle, index, sortedCycles) => {
      const nextCycle = sortedCycles[index + 1];
      return (
        cycle.number === index + 1 &&
        (cycle.endDate === null || cycle.startDate <= cycle.endDate) &&
        (nextCycle === undefined || isCycleBefore(cycle, nextCycle))
      );
    });

const hasPositiveVisitDays = ({ cycles, visits }: BackupRecords): boolean => {
  const startDates = new Map(cycles.map(cycle => [cycle.id, cycle.startDate]));
  return visits.every(visit => visit.date >= startDates.get(visit.cycleId)!);
};

const hasOneSlotPerTime = ({ times, slotIds }: Regimen): boolean =>
  slotIds.length === times.length && areUnique(slotIds);

const isConsistentMedication = (medication: Medication): boolean =>
  [medication, ...medication.pastRegimens].every(hasOneSlotPerTime) &&
  medication.active === (medication.stoppedAt === null) &&
  (medication.frequency === 'once') === (medication.onceAt !== null);

/**
 * Checked in order, so a rule may rely on those before it. Add only rules that every
 * action maintains: a log that violates one cannot be backed up.
 */
const INTEGRITY_RULES: Record<string, (records: BackupRecords) => boolean> = {
  uniqueKeys: hasUniqueKeys,
  foreignKeys: hasValidForeignKeys,
  sequentialCycles: hasSequentialCycles,
  positiveVisitDays: hasPositiveVisitDays,
  consistentMedications: ({ medications }) =>
    medications.every(isConsistentMedication),
};

/** Returns the name of the first cross-row rule that `records` violates, or null. */
export const findViolatedRule = (records: BackupRecords): string | null =>
  Object.entries(INTEGRITY_RULES).find(
    ([, isSatisfied]) => !isSatisfied(records),
  )?.[0] ?? null;
