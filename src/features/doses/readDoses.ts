import { findDose, listDoses, type Dose } from '../../domain/doses/doses';
import { parseDoseId, widenForTimeZones } from '../../domain/doses/schedule';
import type { Tables } from '../../services/storage/repository';
import type { DateRange } from '../../shared/dates/localDate';
import { readMedicationsInRange } from '../medications/readMedications';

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
