import { z } from 'zod/v3';
import type { Cycle } from '../../domain/records/cycle';
import { expenseSchema } from '../../domain/records/money';
import {
  embryoEntrySchema,
  prescriptionSchema,
  visitSchema,
} from '../../domain/records/visit';
import { CYCLE_FIX_TYPES } from '../../domain/visits/placement';
import type { VisitRecords } from '../../domain/visits/visitInput';
import type { VisitSection } from '../../domain/visits/visitTypeDefaults';
import type { LocalDate } from '../../shared/dates/localDate';
import { formatNumber } from '../../shared/numbers/formatNumber';
import { scheduleDraftShape } from '../medications/scheduleDraft';

const bookingShape = visitSchema.pick({ time: true, visitType: true }).extend({
  cycleFix: z.enum(CYCLE_FIX_TYPES).nullable(),
});

/** The shape of the form's values, valid or not. Stored drafts are checked against it. */
export const visitFormShape = bookingShape.extend({
  id: visitSchema.shape.id,
  date: z.string(),
  clinic: z.string(),
  procedures: z.array(z.string()),
  /** Text in the "own procedure" field, which is saved even if Add was not pressed. */
  typedProcedure: z.string(),
  resultTexts: z.object({ hormones: z.string(), follicles: z.string() }),
  eggs: z.object({
    eggsRetrieved: z.string(),
    eggsMature: z.string(),
    eggsFertilised: z.string(),
  }),
  embryos: z.array(
    embryoEntrySchema
      .pick({ id: true, status: true, fromStorage: true, sourceEntryId: true })
      .extend({ dayStage: z.string(), grade: z.string(), count: z.string() }),
  ),
  isEmbryoReport: z.boolean(),
  prescriptions: z.array(
    prescriptionSchema
      .pick({ id: true, route: true, medicationId: true })
      .extend({
        name: z.string(),
        dose: z.string(),
        unit: z.string(),
        schedule: scheduleDraftShape.nullable(),
      }),
  ),
  costLines: z.array(
    expenseSchema
      .pick({
        id: true,
        category: true,
        payer: true,
        subsidyEligible: true,
        payee: true,
        coverage: true,
      })
      .extend({ amount: z.string() }),
  ),
  appointment: bookingShape.extend({ date: z.string().nullable() }),
  note: z.string(),
});

export type VisitFormValues = z.infer<typeof visitFormShape>;
export type EmbryoValues = VisitFormValues['embryos'][number];
type PrescriptionValues = VisitFormValues['prescriptions'][number];
export type CostLineValues = VisitFormValues['costLines'][number];

export const NO_APPOINTMENT: VisitFormValues['appointment'] = {
  date: null,
  time: null,
  visitType: 'monitoring',
  cycleFix: null,
};

export const createPrescriptionValues = (id: string): PrescriptionValues => ({
  id,
  name: '',
  dose: '',
  unit: 'tablet',
  route: 'oral',
  medicationId: null,
  schedule: null,
});

export const isBlankPrescription = ({
  name,
  dose,
  schedule,
}: PrescriptionValues): boolean =>
  name.trim() === '' && dose.trim() === '' && schedule === null;

export const createCostLineValues = (
  fields: Partial<CostLineValues> & Pick<CostLineValues, 'id' | 'payer'>,
): CostLineValues => ({
  amount: '',
  category: 'treatment',
  subsidyEligible: false,
  payee: '',
  coverage: null,
  ...fields,
});

/** `today`, or the nearest day of the cycle that the form was opened from. */
export const getDefaultVisitDate = (
  today: LocalDate,
  originCycle: Cycle | undefined,
): LocalDate => {
  if (originCycle === undefined) return today;
  const { startDate, endDate } = originCycle;
  if (today < startDate) return startDate;
  return endDate !== null && endDate < today ? endDate : today;
};

export const createBlankVisitValues = (
  {
    date,
    clinic,
    payer,
  }: Pick<VisitFormValues, 'date' | 'clinic'> & Pick<CostLineValues, 'payer'>,
  createId: () => string,
): VisitFormValues => ({
  id: createId(),
  date,
  time: null,
  cycleFix: null,
  visitType: 'monitoring',
  clinic,
  procedures: [],
  typedProcedure: '',
  resultTexts: { hormones: '', follicles: '' },
  eggs: { eggsRetrieved: '', eggsMature: '', eggsFertilised: '' },
  embryos: [],
  isEmbryoReport: false,
  prescriptions: [],
  costLines: [createCostLineValues({ id: createId(), payer })],
  appointment: NO_APPOINTMENT,
  note: '',
});

const formatOptionalNumber = (value: number | null): string =>
  value === null ? '' : formatNumber(value);

/** The values that edit `records`. Parsing strips the columns that the form does not edit. */
export const createStoredVisitValues = (
  { visit, embryoEntries, prescriptions, expenses, appointment }: VisitRecords,
  blankValues: VisitFormValues,
): VisitFormValues =>
  visitFormShape.parse({
    ...blankValues,
    ...visit,
    resultTexts: { hormones: visit.results, follicles: visit.follicleResults },
    eggs: {
      eggsRetrieved: formatOptionalNumber(visit.eggsRetrieved),
      eggsMature: formatOptionalNumber(visit.eggsMature),
      eggsFertilised: formatOptionalNumber(visit.eggsFertilised),
    },
    embryos: embryoEntries.map(entry => ({
      ...entry,
      dayStage: String(entry.dayStage),
      count: String(entry.count),
    })),
    prescriptions: prescriptions.map(prescription => ({
      ...prescription,
      dose: formatOptionalNumber(prescription.dose),
      schedule: null,
    })),
    ...(expenses.length > 0 && {
      costLines: expenses.map(expense => ({
        ...expense,
        amount: formatNumber(expense.amount),
      })),
    }),
    appointment: { ...NO_APPOINTMENT, ...appointment },
  } satisfies VisitFormValues);

export const hasSectionContent = (
  values: VisitFormValues,
  section: VisitSection,
): boolean => {
  switch (section) {
    case 'appointment':
      return values.appointment.date !== null;
    case 'resultTexts':
    case 'eggs':
      return Object.values(values[section]).some(text => text !== '');
    case 'embryos':
    case 'prescriptions':
    case 'note':
      return values[section].length > 0;
  }
};
