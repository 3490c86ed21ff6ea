import { ascending } from 'd3-array';
import { createSaveChange, type Change } from '../records/changes';
import type { Cycle } from '../records/cycle';

/** A cycle before it is saved. Its number is derived from the start dates. */
export type CycleDraft = Omit<Cycle, 'number'>;

/**
 * Saves each of `drafts`, and every other cycle of `storedCycles` whose number changes.
 * `storedCycles` must hold all cycles. Validate each draft with findCycleError first.
 */
export const createCycleSaveChanges = (
  drafts: readonly CycleDraft[],
  storedCycles: readonly Cycle[],
): Change[] => {
  const draftIds = new Set(drafts.map(({ id }) => id));
  const otherCycles = storedCycles.filter(({ id }) => !draftIds.has(id));
  const storedNumbers = new Map(
    otherCycles.map(({ id, number }) => [id, number]),
  );
  return [...otherCycles, ...drafts]
    .sort((first, second) => ascending(first.startDate, second.startDate))
    .map((cycle, index) => ({ ...cycle, number: index + 1 }))
    .filter(({ id, number }) => storedNumbers.get(id) !== number)
    .map(cycle => createSaveChange('cycles', cycle));
};
