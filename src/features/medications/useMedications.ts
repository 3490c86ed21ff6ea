import type { UseQueryResult } from '@tanstack/react-query';
import {
  suggestMedicationNames,
  type NameSuggestion,
} from '../../domain/medications/nameSuggestions';
import type { Medication } from '../../domain/records/medication';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';
import { useFormatter } from '../localisation/useFormatter';
import {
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

export const useNameSuggestions = (text: string): NameSuggestion[] => {
  const { language } = useFormatter();
  const { data: history = [] } = useStoredQuery({
    key: ['medicationNameHistory'],
    tables: ['medications'],
    read: tables => readRecentMedications(tables, SUGGESTION_HISTORY_SIZE),
  });
  return suggestMedicationNames(text, history, language);
};
