import type { UseQueryResult } from '@tanstack/react-query';
import { group, index } from 'd3-array';
import { summarizeEggs, type EggSummary } from '../../domain/cycles/eggSummary';
import {
  buildTimeline,
  type TimelineEntry,
  type TimelineVisit,
} from '../../domain/cycles/timeline';
import { listMedicationEvents } from '../../domain/medications/medicationEvents';
import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';
import { readMedicationsInRange } from '../medications/readMedications';

const CYCLE_DETAIL_TABLES = [
  'cycles',
  'visits',
  'embryoEntries',
  'prescriptions',
  'expenses',
  'medications',
] as const;

type CycleDetailTables = Tables<(typeof CYCLE_DETAIL_TABLES)[number]>;

/** Bounds an open cycle's range, so that it includes planned medication events. */
const MAX_DATE = '2099-12-31';

export type CycleDetail = {
  cycle: Cycle;
  /** In date order, including planned visits. */
  visits: TimelineVisit[];
  timeline: TimelineEntry[];
  eggs: EggSummary;
  /** Of every course that overlaps the cycle, including those that began before it. */
  medicationNames: string[];
  totalCost: number;
};

const readTimelineVisits = async (
  tables: CycleDetailTables,
  cycleId: string,
): Promise<TimelineVisit[]> => {
  const visits = await tables.visits.list({
    where: { cycleId },
    orderBy: ['date', 'time', 'createdAt'],
  });
  const where = { visitId: visits.map(({ id }) => id) };
  const [embryoEntries, prescriptions, costs] = await Promise.all([
    tables.embryoEntries.list({ where, orderBy: ['sortIndex'] }),
    tables.prescriptions.list({ where, orderBy: ['sortIndex'] }),
    tables.expenses.aggregate({
      where,
      groupColumns: ['visitId'],
      sumColumn: 'amount',
    }),
  ]);
  const embryoEntriesByVisit = group(embryoEntries, ({ visitId }) => visitId);
  const prescriptionsByVisit = group(prescriptions, ({ visitId }) => visitId);
  const costsByVisit = index(costs, ({ visitId }) => visitId);
  return visits.map(visit => ({
    ...visit,
    embryoEntries: embryoEntriesByVisit.get(visit.id) ?? [],
    prescriptions: prescriptionsByVisit.get(visit.id) ?? [],
    cost: costsByVisit.get(visit.id)?.total ?? 0,
  }));
};

/** Resolves to null when no cycle has `cycleId`. */
export const readCycleDetail = async (
  tables: CycleDetailTables,
  cycleId: string,
  today: LocalDate,
): Promise<CycleDetail | null> => {
  const cycle = await tables.cycles.get(cycleId);
  if (cycle === null) return null;
  const range = { from: cycle.startDate, to: cycle.endDate ?? MAX_DATE };
  const [visits, medications, [costs]] = await Promise.all([
    readTimelineVisits(tables, cycleId),
    readMedicationsInRange(tables, range),
    tables.expenses.aggregate({
      where: { cycleId },
      groupColumns: [],
      sumColumn: 'amount',
    }),
  ]);
  const medicationEvents = medications.flatMap(medication =>
    listMedicationEvents(medication, range),
  );
  return {
    cycle,
    visits,
    timeline: buildTimeline(visits, medicationEvents),
    eggs: summarizeEggs(visits, today),
    medicationNames: [...new Set(medications.map(({ name }) => name))],
    totalCost: costs?.total ?? 0,
  };
};

export const useCycleDetail = (
  cycleId: string,
): UseQueryResult<CycleDetail | null> => {
  const today = useToday();
  return useStoredQuery({
    key: ['cycleDetail', cycleId, today],
    tables: CYCLE_DETAIL_TABLES,
    read: tables => readCycleDetail(tables, cycleId, today),
    keepPrevious: true,
  });
};
