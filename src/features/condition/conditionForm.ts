import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { listSymptomOptions } from '../../domain/condition/symptoms';
import { parseTemperature } from '../../domain/condition/conditionRules';
import {
  conditionLogSchema,
  temperatureSchema,
  type ConditionLog,
} from '../../domain/records/conditionLog';
import { shortTextSchema } from '../../domain/records/fields';
import { normalizeSearchText } from '../../shared/text/normalizeSearchText';
import { createOptionalNumberInputSchema } from '../../shared/validation/schemas';
import { formatSymptom } from './formatCondition';

export const conditionFormSchema = z.object({
  ...conditionLogSchema.shape,
  temperature: createOptionalNumberInputSchema(
    parseTemperature,
    temperatureSchema,
  ),
  /** A symptom that has been typed but not yet added. */
  typedSymptom: shortTextSchema,
});

export type ConditionFormValues = z.input<typeof conditionFormSchema>;
export type ConditionFormOutput = z.output<typeof conditionFormSchema>;
export type ConditionForm = UseFormReturn<
  ConditionFormValues,
  unknown,
  ConditionFormOutput
>;

export const createConditionFormValues = (
  log: ConditionLog,
): ConditionFormValues => ({
  ...log,
  temperature: log.temperature === null ? '' : String(log.temperature),
  typedSymptom: '',
});

/** Returns `symptoms` plus `typedSymptom`. Text that names an existing option selects that option. */
export const includeTypedSymptom = (
  t: TFunction,
  {
    symptoms,
    typedSymptom,
  }: Pick<ConditionFormValues, 'symptoms' | 'typedSymptom'>,
  customSymptoms: readonly string[],
): string[] => {
  const name = typedSymptom.trim();
  if (name === '') return symptoms;
  const existingOption = listSymptomOptions([
    ...customSymptoms,
    ...symptoms,
  ]).find(
    option =>
      normalizeSearchText(formatSymptom(t, option)) ===
      normalizeSearchText(name),
  );
  return [...new Set([...symptoms, existingOption ?? name])];
};
