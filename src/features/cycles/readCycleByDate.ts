import { findCycleByDate } from '../../domain/cycles/cycleDay';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';

/** Cycles never overlap, so only the latest one that starts by `date` can contain it. */
export const readCycleByDate = async (
  { cycles }: Tables<'cycles'>,
  date: LocalDate,
): Promise<Cycle | null> => {
  const candidates = await cycles.list({
    where: { startDate: { to: date } },
    orderBy: ['startDate'],
    descending: true,
    limit: 1,
  });
  return findCycleByDate(candidates, date);
};
