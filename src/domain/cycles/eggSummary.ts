import type { LocalDate } from '../../shared/dates/localDate';
import type { EmbryoEntry, EmbryoStatus, Visit } from '../records/visit';
import { listAttendedVisits } from '../visits/plannedVisit';

export const EGG_STAGES = [
  'retrieved',
  'mature',
  'fertilised',
  'frozen',
  'transferred',
] as const;

export type EggStage = (typeof EGG_STAGES)[number];

/** Null means that no count was entered, which differs from a count of 0. */
export type EggSummary = Record<EggStage, number | null>;

export type VisitWithEmbryos = Visit & { embryoEntries: EmbryoEntry[] };

const sumCounts = (counts: readonly (number | null)[]): number | null =>
  counts.reduce(
    (total, count) => (count === null ? total : (total ?? 0) + count),
    null,
  );

/** Sums the counts of `visits` and of their entries. Planned visits are ignored. */
export const summarizeEggs = (
  visits: readonly VisitWithEmbryos[],
  today: LocalDate,
): EggSummary => {
  const attendedVisits = listAttendedVisits(visits, today);
  const embryoEntries = attendedVisits.flatMap(visit => visit.embryoEntries);
  const sumEmbryos = (status: EmbryoStatus): number | null =>
    sumCounts(
      embryoEntries
        .filter(entry => entry.status === status)
        .map(({ count }) => count),
    );
  return {
    retrieved: sumCounts(attendedVisits.map(visit => visit.eggsRetrieved)),
    mature: sumCounts(attendedVisits.map(visit => visit.eggsMature)),
    fertilised: sumCounts(attendedVisits.map(visit => visit.eggsFertilised)),
    frozen: sumEmbryos('frozen'),
    transferred: sumEmbryos('transferred'),
  };
};
