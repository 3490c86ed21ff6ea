import { sum } from 'd3-array';
import type { LocalDate } from '../../shared/dates/localDate';
import type { EmbryoEntry, EmbryoStatus, Visit } from '../records/visit';
import { isPlannedVisit } from '../visits/plannedVisit';

type DatedEntry = { entry: EmbryoEntry; visit: Visit };

/** A frozen entry, the visit that it is recorded on, and how many of its embryos are left. */
export type StoredEmbryo = DatedEntry & { remainingCount: number };

export const canComeFromStorage = (status: EmbryoStatus): boolean =>
  status === 'transferred' || status === 'discarded';

/** Whether the entry takes embryos out of storage. */
export const isWithdrawal = ({
  status,
  fromStorage,
}: Pick<EmbryoEntry, 'status' | 'fromStorage'>): boolean =>
  fromStorage && canComeFromStorage(status);

const normalizeGrade = (grade: string): string =>
  grade.normalize('NFKC').replace(/\s/g, '').toUpperCase();

/** A matching grade outranks a matching stage, because culture can continue after a thaw. */
const calculateMatchScore = (
  source: EmbryoEntry,
  withdrawal: EmbryoEntry,
): number =>
  2 *
    Number(normalizeGrade(source.grade) === normalizeGrade(withdrawal.grade)) +
  Number(source.dayStage === withdrawal.dayStage);

/** Deducts `count` from `sources` in order, and returns the count that they could not cover. */
const deductEmbryos = (
  sources: readonly StoredEmbryo[],
  count: number,
): number => {
  let uncoveredCount = count;
  for (const source of sources) {
    const deductedCount = Math.min(source.remainingCount, uncoveredCount);
    source.remainingCount -= deductedCount;
    uncoveredCount -= deductedCount;
  }
  return uncoveredCount;
};

const listRecordedEntries = (
  entries: readonly EmbryoEntry[],
  visits: readonly Visit[],
  today: LocalDate,
): DatedEntry[] => {
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  return entries
    .flatMap(entry => {
      const visit = visitsById.get(entry.visitId);
      return visit && !isPlannedVisit(visit, today) ? [{ entry, visit }] : [];
    })
    .sort(
      (first, second) =>
        first.visit.date.localeCompare(second.visit.date) ||
        first.entry.sortIndex - second.entry.sortIndex,
    );
};

/**
 * The frozen entries that have embryos left, oldest first. Planned visits are ignored.
 * A withdrawal reduces its sourceEntryId. Without one, or beyond that entry's count, it reduces
 * the closest match that was frozen by its date, so no remainingCount is ever negative.
 */
export const listStoredEmbryos = (
  entries: readonly EmbryoEntry[],
  visits: readonly Visit[],
  today: LocalDate,
): StoredEmbryo[] => {
  const recordedEntries = listRecordedEntries(entries, visits, today);
  const sources = recordedEntries
    .filter(({ entry }) => entry.status === 'frozen')
    .map(source => ({ ...source, remainingCount: source.entry.count }));

  // Explicit sources are deducted first, so that a match cannot take an embryo picked elsewhere.
  const withdrawals = recordedEntries
    .filter(({ entry }) => isWithdrawal(entry))
    .map(({ entry, visit }) => ({
      entry,
      visit,
      unassignedCount: deductEmbryos(
        sources.filter(source => source.entry.id === entry.sourceEntryId),
        entry.count,
      ),
    }));

  for (const { entry, visit, unassignedCount } of withdrawals) {
    if (unassignedCount === 0) continue;
    const candidates = sources
      .filter(source => source.visit.date <= visit.date)
      .sort(
        (first, second) =>
          calculateMatchScore(second.entry, entry) -
          calculateMatchScore(first.entry, entry),
      );
    deductEmbryos(candidates, unassignedCount);
  }
  return sources.filter(source => source.remainingCount > 0);
};

export const countStoredEmbryos = (
  storedEmbryos: readonly Pick<StoredEmbryo, 'remainingCount'>[],
): number => sum(storedEmbryos, ({ remainingCount }) => remainingCount);
