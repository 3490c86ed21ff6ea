import type { LocalDate } from '../../shared/dates/localDate';
import type { Visit } from '../records/visit';

/** Planned visits are excluded from counts and from embryo storage. */
export const isPlannedVisit = (
  visit: Pick<Visit, 'date' | 'isAppointment'>,
  today: LocalDate,
): boolean =>
  visit.date > today || (visit.date === today && visit.isAppointment);

export const listAttendedVisits = <Row extends Visit>(
  visits: readonly Row[],
  today: LocalDate,
): Row[] => visits.filter(visit => !isPlannedVisit(visit, today));
