import type { UseQueryResult } from '@tanstack/react-query';
import {
  suggestMedicationNames,
  type NameSuggestion,
} from '../../domain/medications/nameSuggestions';
import type { MedicationWithLogs } from '../../domain/medications/reviseMedication';
import type { Medication } from '../../domain/records/medication';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';
import { useFormatter } from '../localisation/useFormatter';
import {
  readMedicationWithLogs,
  readPastMedications,
  readRecentMedications,
  readRunningMedications,
} from './readMedications';

const SUGGESTION_HISTORY_SIZE = 60;

export const useRunningMedications = (): UseQueryResult<Medication[]> => {
  const today = useToday();
  return useStoredQuery({
    key: ['runningMedications', today],
    tables: ['medications'],
    read: tables => readRunningMedications(tables, today),
    keepPrevious: true,
  });
};

export const usePastMedications = (
  limit: number,
): UseQueryResult<Medication[]> => {
  const today = useToday();
  return useStoredQuery({
    key: ['pastMedications', today, limit],
    tables: ['medications'],
    read: tables => readPastMedications(tables, today, limit),
    keepPrevious: true,
  });
};

export const useMedicationWithLogs = (
  medicationId: string,
): UseQueryResult<MedicationWithLogs | null> =>
  useStoredQuery({
    key: ['medicationWithLogs', medicationId],
    tables: ['medications', 'doseLogs'],
    read: tables => readMedicationWithLogs(tables, medicationId),
  });

export const useNameSuggestions = (text: string): NameSuggestion[] => {
  const { language } = useFormatter();
  const { data: history = [] } = useStoredQuery({
    key: ['medicationNameHistory'],
    tables: ['medications'],
    read: tables => readRecentMedications(tables, SUGGESTION_HISTORY_SIZE),
  });
  return suggestMedicationNames(text, history, language);
};

/** Another running medication whose name equals `name`, ignoring case, width and kana. */
export const useRunningDuplicate = (
  name: string,
  excludedId?: string,
): Medication | undefined =>
  useRunningMedications().data?.find(
    medication =>
      medication.id !== excludedId &&
      normalizeSearchText(medication.name) === normalizeSearchText(name.trim()),
  );
