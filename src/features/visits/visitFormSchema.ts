import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import {
  amountSchema,
  longTextSchema,
  shortTextSchema,
} from '../../domain/records/fields';
import { doseAmountSchema } from '../../domain/records/medication';
import {
  eggCountSchema,
  embryoEntrySchema,
  prescriptionSchema,
  visitSchema,
} from '../../domain/records/visit';
import type {
  AppointmentInput,
  VisitInput,
} from '../../domain/visits/visitInput';
import {
  parseAmount,
  parseDecimal,
  parseInteger,
} from '../../shared/numbers/parseNumber';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
} from '../../shared/validation/schemas';
import { scheduleSchema } from '../medications/scheduleSchema';
import { addTypedProcedure, type ProcedureCatalog } from './customProcedures';
import {
  visitFormShape,
  isBlankPrescription,
  type VisitFormValues,
} from './visitFormValues';

type FieldSchema<Name extends keyof VisitFormValues & keyof VisitInput> =
  z.ZodType<VisitInput[Name], z.ZodTypeDef, VisitFormValues[Name]>;

const { shape } = visitFormShape;

const eggCountInputSchema = createOptionalNumberInputSchema(
  parseInteger,
  eggCountSchema,
);

const createEggsSchema = (t: TFunction): FieldSchema<'eggs'> =>
  z
    .object({
      eggsRetrieved: eggCountInputSchema,
      eggsMature: eggCountInputSchema,
      eggsFertilised: eggCountInputSchema,
    })
    .superRefine((eggs, context) => {
      // eggsFertilised may exceed eggsMature, because eggs can mature in culture.
      for (const field of ['eggsMature', 'eggsFertilised'] as const) {
        if (
          eggs.eggsRetrieved !== null &&
          (eggs[field] ?? 0) > eggs.eggsRetrieved
        )
          context.addIssue({
            code: 'custom',
            path: [field],
            message: t('visits.eggs.exceedsRetrieved'),
          });
      }
    });

const embryosSchema: FieldSchema<'embryos'> = z.array(
  shape.embryos.element.extend({
    dayStage: createNumberInputSchema(
      parseInteger,
      embryoEntrySchema.shape.dayStage,
    ),
    grade: embryoEntrySchema.shape.grade.transform(grade => grade.trim()),
    count: createNumberInputSchema(parseInteger, embryoEntrySchema.shape.count),
  }),
);

const prescriptionInputSchema = shape.prescriptions.element.extend({
  name: prescriptionSchema.shape.name.transform(name => name.trim()),
  dose: createOptionalNumberInputSchema(parseDecimal, doseAmountSchema),
  unit: prescriptionSchema.shape.unit.transform(unit => unit.trim()),
  schedule: scheduleSchema.nullable(),
});

/** Blank rows are dropped. */
const createPrescriptionsSchema = (
  t: TFunction,
): FieldSchema<'prescriptions'> =>
  z
    .array(
      shape.prescriptions.element
        .transform(row => (isBlankPrescription(row) ? null : row))
        .pipe(
          prescriptionInputSchema
            .refine(
              ({ dose, schedule }) => schedule === null || dose !== null,
              {
                path: ['dose'],
                message: t('visits.prescriptions.doseRequired'),
              },
            )
            .nullable(),
        ),
    )
    .transform(rows => rows.filter(row => row !== null));

/** Lines whose amount is blank or 0 are dropped. */
const createCostLinesSchema = (currency: string): FieldSchema<'costLines'> =>
  z
    .array(
      shape.costLines.element.extend({
        amount: createOptionalNumberInputSchema(
          text => parseAmount(text, currency),
          z.literal(0).or(amountSchema),
        ),
      }),
    )
    .transform(lines =>
      lines.flatMap(({ amount, ...line }) =>
        amount ? [{ ...line, amount }] : [],
      ),
    );

export const toAppointmentInput = ({
  date,
  ...fields
}: VisitFormValues['appointment']): AppointmentInput | null =>
  date === null ? null : { ...fields, date };

const appointmentSchema: FieldSchema<'appointment'> = shape.appointment
  .refine(
    ({ date }) => visitSchema.shape.date.nullable().safeParse(date).success,
    'invalidDate',
  )
  .transform(toAppointmentInput);

type VisitFormSchemaOptions = ProcedureCatalog & {
  t: TFunction;
  currency: string;
};

/** Validates the fields. The dates' cycles are checked by resolveVisitPlacements. */
export const createVisitFormSchema = ({
  t,
  currency,
  ...catalog
}: VisitFormSchemaOptions): z.ZodType<
  VisitInput,
  z.ZodTypeDef,
  VisitFormValues
> =>
  visitFormShape
    .merge(visitSchema.pick({ date: true, clinic: true, note: true }))
    .extend({
      typedProcedure: shortTextSchema,
      resultTexts: z.object({
        hormones: longTextSchema,
        follicles: longTextSchema,
      }),
      eggs: createEggsSchema(t),
      embryos: embryosSchema,
      prescriptions: createPrescriptionsSchema(t),
      costLines: createCostLinesSchema(currency),
      appointment: appointmentSchema,
    })
    .transform(({ typedProcedure, resultTexts, ...values }) => ({
      ...values,
      clinic: values.clinic.trim(),
      procedures: addTypedProcedure(values.procedures, typedProcedure, catalog),
      results: resultTexts.hormones.trim(),
      follicleResults: resultTexts.follicles.trim(),
      note: values.note.trim(),
    }));
