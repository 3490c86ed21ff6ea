import {
  createConditionChange,
  createEmptyConditionLog,
} from '../../domain/condition/conditionRules';
import { listSymptomOptions } from '../../domain/condition/symptoms';
import {
  conditionLogSchema,
  type ConditionLog,
} from '../../domain/records/conditionLog';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import { toggleItem } from '../../shared/toggleItem';
import type { Action } from '../data/action';
import {
  createOptionRemovalAction,
  prepareCustomOptionChanges,
} from '../settings/customOptions';

export const readConditionLog = async (
  { conditionLogs }: Tables<'conditionLogs'>,
  date: LocalDate,
): Promise<ConditionLog> =>
  (await conditionLogs.get(date)) ?? createEmptyConditionLog(date);

// The quick actions merge into the stored row, not the rendered one, so rapid taps are all kept.

export const saveMood: Action<{ date: LocalDate; mood: number }> = async (
  { repository },
  { date, mood },
) => {
  const log = await readConditionLog(repository, date);
  await repository.commit([createConditionChange({ ...log, mood })]);
};

export const toggleLoggedSymptom: Action<{
  date: LocalDate;
  symptom: string;
}> = async ({ repository }, { date, symptom }) => {
  const log = await readConditionLog(repository, date);
  const symptoms = toggleItem(log.symptoms, symptom);
  await repository.commit([createConditionChange({ ...log, symptoms })]);
};

/** Also adds newly typed symptoms to the user's own list. */
export const saveConditionLog: Action<ConditionLog> = async (
  { repository },
  input,
) => {
  const log = conditionLogSchema.parse(input);
  const storedLog = await readConditionLog(repository, log.date);
  // A symptom already on the stored day may have been removed from the list on purpose.
  const preferenceChanges = await prepareCustomOptionChanges(
    repository,
    'customSymptoms',
    log.symptoms,
    listSymptomOptions(storedLog.symptoms),
  );
  await repository.commit([createConditionChange(log), ...preferenceChanges]);
};

export const deleteConditionLog: Action<LocalDate> = ({ repository }, date) =>
  repository.conditionLogs.delete(date);

export const removeCustomSymptom: Action<string> =
  createOptionRemovalAction('customSymptoms');
