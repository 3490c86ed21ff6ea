import { findDose, listDoses, type Dose } from '../../domain/doses/doses';
import { parseDoseId, widenForTimeZones } from '../../domain/doses/schedule';
import { listUpcomingDoses } from '../../domain/doses/upcomingDoses';
import { MAX_TIMES_PER_DAY } from '../../domain/records/medication';
import type { Tables } from '../../services/storage/repository';
import {
  shiftDate,
  toInstant,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import {
  readMedicationsInRange,
  readRunningMedications,
} from '../medications/readMedications';

export const DOSE_TABLES = ['medications', 'doseLogs'] as const;
export type DoseTables = Tables<(typeof DOSE_TABLES)[number]>;

/** The doses within `range` with their status, in time order. */
export const readDoses = async (
  tables: DoseTables,
  range: DateRange,
): Promise<Dose[]> => {
  const [medications, logs] = await Promise.all([
    readMedicationsInRange(tables, range),
    tables.doseLogs.list({ where: { date: widenForTimeZones(range) } }),
  ]);
  // A log can lie outside its course once the end date has been moved back.
  const missingIds = new Set(logs.map(({ medicationId }) => medicationId));
  medications.forEach(({ id }) => missingIds.delete(id));
  const otherMedications = await tables.medications.list({
    where: { id: [...missingIds] },
  });
  return listDoses([...medications, ...otherMedications], logs, range);
};

/** Null when `doseId` is neither logged nor scheduled. */
export const readDose = async (
  { medications, doseLogs }: DoseTables,
  doseId: string,
): Promise<Dose | null> => {
  const key = parseDoseId(doseId);
  const medication = key && (await medications.get(key.medicationId));
  return medication && findDose(medication, doseId, await doseLogs.get(doseId));
};

/** Enough to reach past today, even at the most doses a day. */
const UPCOMING_DOSE_LIMIT = 2 * MAX_TIMES_PER_DAY + 1;

/** Unlogged doses from yesterday on, including each active medication's first one after `today`. */
export const readUpcomingDoses = async (
  tables: DoseTables,
  today: LocalDate,
): Promise<Dose[]> => {
  const yesterday = shiftDate(today, -1);
  const { from } = widenForTimeZones({ from: yesterday, to: today });
  const [medications, logs] = await Promise.all([
    readRunningMedications(tables, yesterday),
    tables.doseLogs.list({ where: { date: { from } } }),
  ]);
  return medications.flatMap(medication =>
    listUpcomingDoses(
      medication,
      logs,
      toInstant(yesterday),
      UPCOMING_DOSE_LIMIT,
    ),
  );
};

export type DoseHistory = { doses: Dose[]; hasMore: boolean };

const FIRST_HISTORY_WINDOW_DAYS = 14;

/** Whole days from `today` back, until they hold `minDoseCount` doses. Days are newest first, and each is in time order. */
export const readDoseHistory = async (
  tables: DoseTables,
  today: LocalDate,
  minDoseCount: number,
): Promise<DoseHistory> => {
  const [[firstMedication], [firstLog]] = await Promise.all([
    tables.medications.list({ orderBy: ['startDate'], limit: 1 }),
    tables.doseLogs.list({ orderBy: ['date'], limit: 1 }),
  ]);
  // Array.prototype.sort puts undefined last.
  const [firstDate = today] = [
    firstMedication?.startDate,
    firstLog?.date,
  ].sort();
  const earliestDate = widenForTimeZones({ from: firstDate, to: today }).from;

  let doses: Dose[] = [];
  let to = today;
  // The window doubles, so that months without medication cost few queries.
  let dayCount = FIRST_HISTORY_WINDOW_DAYS;
  while (to >= earliestDate && doses.length < minDoseCount) {
    const from = shiftDate(to, 1 - dayCount);
    doses = doses.concat(await readDoses(tables, { from, to }));
    to = shiftDate(from, -1);
    dayCount *= 2;
  }
  return {
    doses: doses.sort(
      (first, second) => Date.parse(second.date) - Date.parse(first.date),
    ),
    hasMore: to >= earliestDate,
  };
};
