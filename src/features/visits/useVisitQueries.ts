import type { Expense } from '../../domain/records/money';
import type { Visit } from '../../domain/records/visit';
import type { LocalDate } from '../../shared/dates/localDate';
import { useStoredQuery } from '../data/useStoredQuery';
import {
  readLastFare,
  readPrecedingRetrieval,
  type Retrieval,
} from './readVisits';
import { readUnfinishedVisits, type UnfinishedVisit } from './visitDrafts';

export const useLastFare = (clinic: string): Expense | null =>
  useStoredQuery({
    key: ['lastFare', clinic],
    tables: ['visits', 'expenses'],
    read: tables => readLastFare(tables, clinic),
  }).data ?? null;

export const usePrecedingRetrieval = (
  visit: Pick<Visit, 'id' | 'date' | 'visitType'>,
): Retrieval | null =>
  useStoredQuery({
    key: ['precedingRetrieval', visit],
    tables: ['visits', 'cycles'],
    read: tables => readPrecedingRetrieval(tables, visit),
  }).data ?? null;

export const useUnfinishedVisits = (): UnfinishedVisit[] =>
  useStoredQuery({
    key: ['unfinishedVisits'],
    tables: ['drafts', 'visits'],
    read: readUnfinishedVisits,
  }).data ?? [];

export const useAppointmentOnDate = (date: LocalDate): Visit | null =>
  useStoredQuery({
    key: ['appointmentOnDate', date],
    tables: ['visits'],
    read: ({ visits }) =>
      visits.list({ where: { date, isAppointment: true }, limit: 1 }),
  }).data?.[0] ?? null;
