import { widenForTimeZones } from '../../domain/doses/schedule';
import {
  getCourseDates,
  isCourseInRange,
  isMedicationRunning,
} from '../../domain/medications/course';
import type { MedicationWithLogs } from '../../domain/medications/reviseMedication';
import {
  sumTakenDoses,
  type TakenTotal,
} from '../../domain/medications/takenTotals';
import type { Medication } from '../../domain/records/medication';
import type { Filter, Tables } from '../../services/storage/repository';
import {
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../../shared/dates/localDate';

const COURSE_ORDER = ['startDate', 'createdAt'] as const;

const createUnfinishedFilter = (date: LocalDate): Filter<Medication> => ({
  endDate: { from: date, orNull: true },
  stoppedAt: { from: date, orNull: true },
});

/** The courses that overlap `range`, oldest first. */
export const readMedicationsInRange = async (
  { medications }: Tables<'medications'>,
  range: DateRange,
): Promise<Medication[]> => {
  const { from, to } = widenForTimeZones(range);
  const candidates = await medications.list({
    where: { startDate: { to }, ...createUnfinishedFilter(from) },
    orderBy: COURSE_ORDER,
  });
  return candidates.filter(medication => isCourseInRange(medication, range));
};

/** The active courses that have not ended, including those yet to start, oldest first. */
export const readRunningMedications = async (
  { medications }: Tables<'medications'>,
  today: LocalDate,
): Promise<Medication[]> => {
  const { from } = widenForTimeZones({ from: today, to: today });
  const candidates = await medications.list({
    where: { active: true, ...createUnfinishedFilter(from) },
    orderBy: COURSE_ORDER,
  });
  return candidates.filter(medication =>
    isMedicationRunning(medication, today),
  );
};

export const readMedicationWithLogs = async (
  { medications, doseLogs }: Tables<'medications' | 'doseLogs'>,
  medicationId: string,
): Promise<MedicationWithLogs | null> => {
  const [medication, logs] = await Promise.all([
    medications.get(medicationId),
    doseLogs.list({ where: { medicationId } }),
  ]);
  return medication && { medication, logs };
};

/** The latest `limit` courses, newest first. */
export const readRecentMedications = (
  { medications }: Tables<'medications'>,
  limit: number,
): Promise<Medication[]> =>
  medications.list({ orderBy: COURSE_ORDER, descending: true, limit });

/** The `limit` courses that were stopped or ended most recently, newest first. */
export const readPastMedications = async (
  { medications }: Tables<'medications'>,
  today: LocalDate,
  limit: number,
): Promise<Medication[]> => {
  const aroundToday = widenForTimeZones({ from: today, to: today });
  const candidates = await Promise.all([
    medications.list({
      where: { active: false },
      orderBy: ['stoppedAt'],
      descending: true,
      limit,
    }),
    medications.list({ where: { active: true, endDate: aroundToday } }),
    medications.list({
      where: { active: true, endDate: { to: shiftDate(aroundToday.from, -1) } },
      orderBy: ['endDate'],
      descending: true,
      limit,
    }),
  ]);
  const getEndTimestamp = (medication: Medication): number =>
    Date.parse(getCourseDates(medication).lastDate ?? today);
  return candidates
    .flat()
    .filter(medication => !isMedicationRunning(medication, today))
    .sort((first, second) => getEndTimestamp(second) - getEndTimestamp(first))
    .slice(0, limit);
};

/** The amounts taken within `range`, by medication name and unit. */
export const readTakenTotals = async (
  { medications, doseLogs }: Tables<'medications' | 'doseLogs'>,
  range: DateRange,
): Promise<TakenTotal[]> => {
  const sums = await doseLogs.aggregate({
    where: { date: range },
    groupColumns: ['status', 'medicationId', 'unit'],
    sumColumn: 'dose',
  });
  return sumTakenDoses(
    await medications.list({
      where: { id: sums.map(({ medicationId }) => medicationId) },
      orderBy: COURSE_ORDER,
    }),
    sums.map(sum => ({ ...sum, dose: sum.total })),
  );
};
