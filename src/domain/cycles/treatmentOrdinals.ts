import type { Cycle, TreatmentType } from '../records/cycle';

export type RankedCycle = {
  cycle: Cycle;
  /** 3 for the third cycle of its treatmentType. */
  treatmentOrdinal: number;
};

/** `cycles` must hold all cycles, oldest first. */
export const rankCyclesByTreatment = (
  cycles: readonly Cycle[],
): RankedCycle[] => {
  const counts = new Map<TreatmentType, number>();
  return cycles.map(cycle => {
    const treatmentOrdinal = (counts.get(cycle.treatmentType) ?? 0) + 1;
    counts.set(cycle.treatmentType, treatmentOrdinal);
    return { cycle, treatmentOrdinal };
  });
};
