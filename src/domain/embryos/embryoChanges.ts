import type { Change } from '../records/changes';
import type { EmbryoEntry } from '../records/visit';
import { createChildChanges } from '../visits/childChanges';
import { isWithdrawal } from './embryoStorage';

export type EmbryoInput = Omit<EmbryoEntry, 'visitId' | 'sortIndex'>;

/** Whether the entry can be part of the laboratory's report on a retrieval. */
export const isCultureResult = (
  entry: Pick<EmbryoEntry, 'status' | 'fromStorage'>,
): boolean => entry.status !== 'transferred' && !isWithdrawal(entry);

type EmbryoChangeContext = {
  visitId: string;
  storedEntries: readonly EmbryoEntry[];
  /** The stored entries among the inputs' sources. A restored draft can name a deleted one. */
  sourceEntries: readonly EmbryoEntry[];
  /** The retrieval that takes the culture results, and the entries that it already has. */
  reportTarget: { visitId: string; entries: readonly EmbryoEntry[] } | null;
};

export const createEmbryoChanges = (
  inputs: readonly EmbryoInput[],
  { visitId, storedEntries, sourceEntries, reportTarget }: EmbryoChangeContext,
): Change[] => {
  const firstReportIndex = Math.max(
    0,
    ...(reportTarget?.entries ?? []).map(({ sortIndex }) => sortIndex + 1),
  );
  // This save deletes the visit's own entries that are not among `inputs`.
  const remainingSources = sourceEntries.filter(
    source =>
      source.visitId !== visitId || inputs.some(({ id }) => id === source.id),
  );
  const entries = inputs.map((input, index): EmbryoEntry => {
    const fromStorage = isWithdrawal(input);
    const hasSource =
      fromStorage &&
      remainingSources.some(({ id }) => id === input.sourceEntryId);
    const position =
      reportTarget && isCultureResult(input)
        ? { visitId: reportTarget.visitId, sortIndex: firstReportIndex + index }
        : { visitId, sortIndex: index };
    return {
      ...input,
      ...position,
      fromStorage,
      sourceEntryId: hasSource ? input.sourceEntryId : null,
    };
  });
  return createChildChanges('embryoEntries', entries, storedEntries);
};
