import type { Services } from '../../services/services';
import type { Repository } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';

export type ActionContext = {
  repository: Repository;
  services: Services;
  /** The time at which the action started. */
  now: Date;
  today: LocalDate;
};

/** Reads rows, asks domain/ what changes, and commits the changes in one batch. */
export type Action<Input = void, Result = void> = (
  context: ActionContext,
  input: Input,
) => Promise<Result>;
