import type { ScheduleDraft } from '../../../features/medications/scheduleDraft';
import type { ScheduleErrors } from '../../../features/medications/scheduleSchema';
import type { LocalDate } from '../../../shared/dates/localDate';

export type ScheduleFieldProps = {
  draft: ScheduleDraft;
  errors: ScheduleErrors;
  /** The stored start date, when the course being edited began before today. */
  startedOn?: LocalDate;
  onChange: (changes: Partial<ScheduleDraft>) => void;
};
