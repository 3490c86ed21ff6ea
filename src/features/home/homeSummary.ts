import type { UseQueryResult } from '@tanstack/react-query';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import type { Cycle, CycleOutcome } from '../../domain/records/cycle';
import type { Visit } from '../../domain/records/visit';
import {
  isPlannedVisit,
  listAttendedVisits,
} from '../../domain/visits/plannedVisit';
import type { Tables } from '../../services/storage/repository';
import { countDaysBetween, type LocalDate } from '../../shared/dates/localDate';
import { readCycleByDate, readEarliestCycle } from '../cycles/readCycles';
import { useStoredQuery } from '../data/useStoredQuery';

export type CycleStatus =
  | {
      kind: 'current';
      cycle: Cycle;
      cycleDay: number;
      daysSinceTransfer: number | null;
    }
  | { kind: 'upcoming'; cycle: Cycle }
  | { kind: 'betweenCycles' | 'noCycle' };

export type HomeSummary = { cycleStatus: CycleStatus; nextVisit: Visit | null };

/** After any other outcome, a running count would only be a reminder of the result. */
const OUTCOMES_WITH_TRANSFER_COUNT: readonly CycleOutcome[] = [
  'ongoing',
  'positive',
];

const readDaysSinceTransfer = async (
  { visits }: Tables<'visits'>,
  cycle: Cycle,
  today: LocalDate,
): Promise<number | null> => {
  if (!OUTCOMES_WITH_TRANSFER_COUNT.includes(cycle.outcome)) return null;
  const transfers = await visits.list({
    where: { cycleId: cycle.id, visitType: 'transfer' },
    orderBy: ['date'],
    descending: true,
  });
  const [latestTransfer] = listAttendedVisits(transfers, today);
  return latestTransfer ? countDaysBetween(latestTransfer.date, today) : null;
};

const readCycleStatus = async (
  tables: Tables<'cycles' | 'visits'>,
  today: LocalDate,
): Promise<CycleStatus> => {
  const cycle = await readCycleByDate(tables, today);
  if (cycle)
    return {
      kind: 'current',
      cycle,
      cycleDay: getCycleDay(cycle, today),
      daysSinceTransfer: await readDaysSinceTransfer(tables, cycle, today),
    };
  const upcomingCycle = await readEarliestCycle(tables, today);
  if (upcomingCycle) return { kind: 'upcoming', cycle: upcomingCycle };
  return {
    kind: (await tables.cycles.count()) > 0 ? 'betweenCycles' : 'noCycle',
  };
};

export const readHomeSummary = async (
  tables: Tables<'cycles' | 'visits'>,
  today: LocalDate,
): Promise<HomeSummary> => {
  const [cycleStatus, visitsFromToday] = await Promise.all([
    readCycleStatus(tables, today),
    tables.visits.list({
      where: { date: { from: today } },
      orderBy: ['date', 'time'],
    }),
  ]);
  return {
    cycleStatus,
    nextVisit:
      visitsFromToday.find(visit => isPlannedVisit(visit, today)) ?? null,
  };
};

export const useHomeSummary = (today: LocalDate): UseQueryResult<HomeSummary> =>
  useStoredQuery({
    key: ['homeSummary', today],
    tables: ['cycles', 'visits'],
    keepPrevious: true,
    read: tables => readHomeSummary(tables, today),
  });
