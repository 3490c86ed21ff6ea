import { group, union } from 'd3-array';
import type { LocalDate } from '../../shared/dates/localDate';
import type { MedicationEvent } from '../medications/medicationEvents';
import type { Prescription } from '../records/visit';
import { isPlannedVisit } from '../visits/plannedVisit';
import type { VisitWithEmbryos } from './eggSummary';

export type TimelineVisit = VisitWithEmbryos & {
  prescriptions: Prescription[];
  /** The sum of the visit's expenses. */
  cost: number;
};

export type TimelineEntry = {
  key: string;
  date: LocalDate;
  /** Null on a day that has only medication events. */
  visit: TimelineVisit | null;
  medicationEvents: MedicationEvent[];
};

/** Entries in date order. A day's medication events are attached to its last visit. */
export const buildTimeline = (
  visits: readonly TimelineVisit[],
  events: readonly MedicationEvent[],
): TimelineEntry[] => {
  const visitsByDate = group(visits, ({ date }) => date);
  const eventsByDate = group(events, ({ date }) => date);
  const dates = [...union(visitsByDate.keys(), eventsByDate.keys())].sort();
  return dates.flatMap((date): TimelineEntry[] => {
    const medicationEvents = eventsByDate.get(date) ?? [];
    const dayVisits = visitsByDate.get(date);
    if (!dayVisits) return [{ key: date, date, visit: null, medicationEvents }];
    return dayVisits.map(visit => ({
      key: visit.id,
      date,
      visit,
      medicationEvents: visit === dayVisits.at(-1) ? medicationEvents : [],
    }));
  });
};

export const isPlannedEntry = (
  { visit, date }: TimelineEntry,
  today: LocalDate,
): boolean => (visit ? isPlannedVisit(visit, today) : date > today);
