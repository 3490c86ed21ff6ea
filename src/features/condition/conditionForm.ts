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
import { addTypedOption } from '../../shared/text/addTypedOption';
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

export const includeTypedSymptom = (
  t: TFunction,
  {
    symptoms,
    typedSymptom,
  }: Pick<ConditionFormValues, 'symptoms' | 'typedSymptom'>,
  customSymptoms: readonly string[],
): string[] =>
  addTypedOption(symptoms, typedSymptom, {
    options: listSymptomOptions(customSymptoms),
    formatOption: symptom => formatSymptom(t, symptom),
  });
