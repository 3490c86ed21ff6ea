import type { LocalDate } from '../../shared/dates/localDate';
import {
  summarizeEggs,
  type EggSummary,
  type VisitWithEmbryos,
} from '../cycles/eggSummary';
import {
  TREATMENT_TYPES,
  type Cycle,
  type TreatmentType,
} from '../records/cycle';
import type { EmbryoEntry, VisitType } from '../records/visit';
import { summarizeResults, type ResultSummary } from '../results/resultSeries';
import { listAttendedVisits } from '../visits/plannedVisit';

export type VisitSummary = ResultSummary & {
  retrievalCount: number;
  transferCount: number;
  eggs: EggSummary;
  transferredEmbryos: EmbryoEntry[];
};

/** Summarizes the visits of one cycle, and their embryo entries. Planned visits are ignored. */
export const summarizeVisits = (
  visits: readonly VisitWithEmbryos[],
  today: LocalDate,
): VisitSummary => {
  const attendedVisits = listAttendedVisits(visits, today);
  const countVisits = (type: VisitType): number =>
    attendedVisits.filter(({ visitType }) => visitType === type).length;
  return {
    ...summarizeResults(attendedVisits),
    retrievalCount: countVisits('retrieval'),
    transferCount: countVisits('transfer'),
    eggs: summarizeEggs(visits, today),
    transferredEmbryos: attendedVisits
      .flatMap(visit => visit.embryoEntries)
      .filter(({ status }) => status === 'transferred'),
  };
};

export type TreatmentCount = { treatmentType: TreatmentType; count: number };

/** Omits the types that have no cycle. */
export const countTreatments = (cycles: readonly Cycle[]): TreatmentCount[] =>
  TREATMENT_TYPES.map(treatmentType => ({
    treatmentType,
    count: cycles.filter(cycle => cycle.treatmentType === treatmentType).length,
  })).filter(({ count }) => count > 0);
