import { isDateInCycle } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';

export const readCyclesNewestFirst = ({
  cycles,
}: Tables<'cycles'>): Promise<Cycle[]> =>
  cycles.list({ orderBy: ['startDate'], descending: true });

/** The last cycle that starts on or before `to`. */
export const readLatestCycle = async (
  { cycles }: Tables<'cycles'>,
  to: LocalDate,
): Promise<Cycle | null> => {
  const [cycle] = await cycles.list({
    where: { startDate: { to } },
    orderBy: ['startDate'],
    descending: true,
    limit: 1,
  });
  return cycle ?? null;
};

/** The first cycle that starts on or after `from`. */
export const readEarliestCycle = async (
  { cycles }: Tables<'cycles'>,
  from: LocalDate,
): Promise<Cycle | null> => {
  const [cycle] = await cycles.list({
    where: { startDate: { from } },
    orderBy: ['startDate'],
    limit: 1,
  });
  return cycle ?? null;
};

/** Cycles never overlap, so only the latest one that starts by `date` can contain it. */
export const readCycleByDate = async (
  tables: Tables<'cycles'>,
  date: LocalDate,
): Promise<Cycle | null> => {
  const cycle = await readLatestCycle(tables, date);
  return cycle && isDateInCycle(cycle, date) ? cycle : null;
};
