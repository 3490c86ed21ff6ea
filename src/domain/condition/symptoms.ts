import { sort } from 'd3-array';
import type { ConditionLog } from '../records/conditionLog';

export const STANDARD_SYMPTOMS = [
  'bloating',
  'tired',
  'headache',
  'cramps',
  'nausea',
  'breastTenderness',
  'backPain',
  'spotting',
  'period',
  'hotFlushes',
  'poorSleep',
  'anxious',
] as const;

const QUICK_SYMPTOM_COUNT = 3;

/** The standard symptoms, then `otherSymptoms`, each once. */
export const listSymptomOptions = (
  otherSymptoms: readonly string[],
): string[] => [...new Set([...STANDARD_SYMPTOMS, ...otherSymptoms])];

/** The symptoms that are most frequent in `recentLogs`. Ties keep the order of `options`. */
export const selectQuickSymptoms = (
  options: readonly string[],
  recentLogs: readonly ConditionLog[],
): string[] => {
  const countLogs = (symptom: string): number =>
    recentLogs.filter(log => log.symptoms.includes(symptom)).length;
  return sort(options, symptom => -countLogs(symptom)).slice(
    0,
    QUICK_SYMPTOM_COUNT,
  );
};
