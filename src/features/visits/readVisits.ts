import type { Cycle } from '../../domain/records/cycle';
import type { Expense } from '../../domain/records/money';
import type { Visit } from '../../domain/records/visit';
import { isPlannedVisit } from '../../domain/visits/plannedVisit';
import type { VisitRecords } from '../../domain/visits/visitInput';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';

/** How many of a clinic's latest visits are searched for a fare. */
const FARE_SEARCH_LIMIT = 50;

export const readVisitRecords = async (
  tables: Tables<'visits' | 'embryoEntries' | 'prescriptions' | 'expenses'>,
  visitId: string,
  today: LocalDate,
): Promise<VisitRecords | null> => {
  const visit = await tables.visits.get(visitId);
  if (visit === null) return null;
  const where = { visitId };
  const [embryoEntries, prescriptions, expenses, bookedVisits] =
    await Promise.all([
      tables.embryoEntries.list({ where, orderBy: ['sortIndex'] }),
      tables.prescriptions.list({ where, orderBy: ['sortIndex'] }),
      tables.expenses.list({ where, orderBy: ['createdAt'] }),
      tables.visits.list({
        where: { bookedAtVisitId: visitId },
        orderBy: ['date'],
      }),
    ]);
  const appointment =
    bookedVisits.find(
      booked => booked.date > visit.date && isPlannedVisit(booked, today),
    ) ?? null;
  return { visit, embryoEntries, prescriptions, expenses, appointment };
};

export type Retrieval = { visit: Visit; cycle: Cycle };

/** The retrieval that an embryo report entered on `visit` is about. Null when `visit` is one itself. */
export const readPrecedingRetrieval = async (
  { visits, cycles }: Tables<'visits' | 'cycles'>,
  { id, date, visitType }: Pick<Visit, 'id' | 'date' | 'visitType'>,
): Promise<Retrieval | null> => {
  if (visitType === 'retrieval') return null;
  const retrievals = await visits.list({
    where: { visitType: 'retrieval', date: { to: date } },
    orderBy: ['date'],
    descending: true,
    limit: 2,
  });
  const visit = retrievals.find(retrieval => retrieval.id !== id);
  const cycle = visit && (await cycles.get(visit.cycleId));
  return visit && cycle ? { visit, cycle } : null;
};

export const readLastFare = async (
  { visits, expenses }: Tables<'visits' | 'expenses'>,
  clinic: string,
): Promise<Expense | null> => {
  const clinicVisits = await visits.list({
    where: { clinic },
    orderBy: ['date'],
    descending: true,
    limit: FARE_SEARCH_LIMIT,
  });
  const [fare] = await expenses.list({
    where: { visitId: clinicVisits.map(({ id }) => id), category: 'transport' },
    orderBy: ['date', 'createdAt'],
    descending: true,
    limit: 1,
  });
  return fare ?? null;
};
