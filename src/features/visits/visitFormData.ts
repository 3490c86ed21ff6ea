import type { UseQueryResult } from '@tanstack/react-query';
import type { Cycle } from '../../domain/records/cycle';
import { CLINIC_CATEGORIES } from '../../domain/records/money';
import type { Visit } from '../../domain/records/visit';
import type { VisitRecords } from '../../domain/visits/visitInput';
import { useServices } from '../../services/ServicesContext';
import type { Services } from '../../services/services';
import type { Repository } from '../../services/storage/repository';
import { toLocalDate } from '../../shared/dates/localDate';
import { useFormSnapshot } from '../data/useFormSnapshot';
import type { StackRoutes } from '../navigation/routes';
import { readVisitRecords } from './readVisits';
import {
  readVisitDraft,
  rebaseVisitDraft,
  type VisitDraft,
} from './visitDrafts';
import {
  createBlankVisitValues,
  createStoredVisitValues,
  getDefaultVisitDate,
  type VisitFormValues,
} from './visitFormValues';

const RECENT_VISIT_COUNT = 30;
const MAX_RECENT_CLINIC_COUNT = 4;

type VisitFormParams = NonNullable<StackRoutes['VisitForm']>;

export type VisitFormData = {
  /** Null for a new visit. */
  stored: VisitRecords | null;
  /** The values before any edit, without the draft. */
  initialValues: VisitFormValues;
  draft: VisitDraft | null;
  /** Oldest first. */
  cycles: Cycle[];
  originCycleId: string | undefined;
  lastVisit: Visit | null;
  recentClinics: string[];
};

/** Resolves to null when `visitId` names a visit that no longer exists. */
export const readVisitFormData = async (
  repository: Repository,
  { clock, createId }: Services,
  { visitId, cycleId }: VisitFormParams,
): Promise<VisitFormData | null> => {
  const today = toLocalDate(clock.getNow());
  const newestFirst = {
    orderBy: ['date', 'createdAt'],
    descending: true,
  } as const;
  const [stored, draft, cycles, recentVisits, [lastBill]] = await Promise.all([
    visitId === undefined ? null : readVisitRecords(repository, visitId, today),
    readVisitDraft(repository, visitId),
    repository.cycles.list({ orderBy: ['startDate'] }),
    repository.visits.list({
      ...newestFirst,
      where: { date: { to: today }, isAppointment: false },
      limit: RECENT_VISIT_COUNT,
    }),
    repository.expenses.list({
      ...newestFirst,
      where: { category: CLINIC_CATEGORIES },
      limit: 1,
    }),
  ]);
  if (visitId !== undefined && stored === null) return null;

  const recentClinics = [...new Set(recentVisits.map(({ clinic }) => clinic))]
    .filter(clinic => clinic !== '')
    .slice(0, MAX_RECENT_CLINIC_COUNT);
  const originCycle = cycles.find(({ id }) => id === cycleId);
  const blankValues = createBlankVisitValues(
    {
      date: getDefaultVisitDate(today, originCycle),
      clinic: recentClinics[0] ?? '',
      payer: lastBill?.payer ?? 'me',
    },
    createId,
  );
  const initialValues = stored
    ? createStoredVisitValues(stored, blankValues)
    : blankValues;
  return {
    stored,
    initialValues,
    draft: draft && rebaseVisitDraft(draft, initialValues),
    cycles,
    originCycleId: cycleId,
    lastVisit: recentVisits[0] ?? null,
    recentClinics,
  };
};

export const useVisitFormData = (
  params: VisitFormParams,
): UseQueryResult<VisitFormData | null> => {
  const services = useServices();
  return useFormSnapshot(['visitForm', params], repository =>
    readVisitFormData(repository, services, params),
  );
};
