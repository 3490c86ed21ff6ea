import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { getCurrentRegimen } from '../../domain/medications/regimens';
import {
  doseAmountSchema,
  medicationSchema,
  type Medication,
} from '../../domain/records/medication';
import type { LocalDate } from '../../shared/dates/localDate';
import { parseDecimal } from '../../shared/numbers/parseNumber';
import {
  createNumberInputSchema,
  localDateSchema,
} from '../../shared/validation/schemas';
import {
  copyScheduleDraft,
  createScheduleDraft,
  toScheduleDraft,
} from './scheduleDraft';
import { scheduleSchema } from './scheduleSchema';

export const doseInputSchema = createNumberInputSchema(
  parseDecimal,
  doseAmountSchema,
);

export const doseChangeFormSchema = z.object({
  dose: doseInputSchema,
  fromDate: localDateSchema,
});

export const medicationFormSchema = medicationSchema
  .pick({ route: true, active: true })
  .extend({
    name: z.string().trim().pipe(medicationSchema.shape.name),
    dose: doseInputSchema,
    unit: z.string().trim().pipe(medicationSchema.shape.unit),
    schedule: scheduleSchema,
  });

export type MedicationFormValues = z.input<typeof medicationFormSchema>;
export type MedicationFormApi = UseFormReturn<
  MedicationFormValues,
  unknown,
  z.output<typeof medicationFormSchema>
>;

export const createBlankFormValues = (
  today: LocalDate,
): MedicationFormValues => ({
  name: '',
  dose: '',
  unit: 'tablet',
  route: 'oral',
  active: true,
  schedule: createScheduleDraft(today),
});

export const toFormValues = (
  medication: Medication,
  today: LocalDate,
): MedicationFormValues => {
  const { name, route, active } = medication;
  const { dose, unit } = getCurrentRegimen(medication, today);
  const schedule = toScheduleDraft(medication, today);
  return { name, dose: String(dose), unit, route, active, schedule };
};

/** The values for "Use again": a new course like `template`, from `today`. */
export const copyFormValues = (
  template: Medication,
  today: LocalDate,
): MedicationFormValues => ({
  ...toFormValues(template, today),
  active: true,
  schedule: copyScheduleDraft(template, today),
});
