import type { Cycle } from '../records/cycle';
import type { Visit } from '../records/visit';
import type { CycleDraft } from './cycleChanges';
import { isDateInCycle } from './cycleDay';

export type CycleError =
  | { code: 'endBeforeStart'; field: 'endDate' }
  | { code: 'anotherOpen'; field: 'endDate'; cycle: Cycle }
  | { code: 'overlap'; field: 'startDate' | 'endDate'; cycle: Cycle }
  | { code: 'visitOutOfRange'; field: 'startDate' | 'endDate'; visit: Visit }
  | { code: 'startTooEarly'; field: 'startDate'; cycle: Cycle }
  | { code: 'outcomeRequired'; field: 'outcome' };

const findOverlapError = (
  draft: CycleDraft,
  otherCycles: readonly Cycle[],
): CycleError | null => {
  const openCycle = otherCycles.find(({ endDate }) => endDate === null);
  if (openCycle && draft.endDate === null)
    return { code: 'anotherOpen', field: 'endDate', cycle: openCycle };

  const earlierCycle = otherCycles.find(cycle =>
    isDateInCycle(cycle, draft.startDate),
  );
  if (earlierCycle)
    return { code: 'overlap', field: 'startDate', cycle: earlierCycle };

  const laterCycle = otherCycles.find(cycle =>
    isDateInCycle(draft, cycle.startDate),
  );
  return laterCycle
    ? { code: 'overlap', field: 'endDate', cycle: laterCycle }
    : null;
};

/** Returns the first rule that saving `draft` would violate. `visits` must include all of the draft's own. */
export const findCycleError = (
  draft: CycleDraft,
  storedCycles: readonly Cycle[],
  visits: readonly Visit[],
): CycleError | null => {
  if (draft.endDate !== null && draft.endDate < draft.startDate)
    return { code: 'endBeforeStart', field: 'endDate' };

  const overlapError = findOverlapError(
    draft,
    storedCycles.filter(({ id }) => id !== draft.id),
  );
  if (overlapError) return overlapError;

  const visit = visits.find(
    ({ cycleId, date }) => cycleId === draft.id && !isDateInCycle(draft, date),
  );
  if (visit) {
    const field = visit.date < draft.startDate ? 'startDate' : 'endDate';
    return { code: 'visitOutOfRange', field, visit };
  }

  return draft.endDate !== null && draft.outcome === 'ongoing'
    ? { code: 'outcomeRequired', field: 'outcome' }
    : null;
};
