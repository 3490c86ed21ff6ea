import { z } from 'zod/v3';
import {
  createNumberSchema,
  createRequiredTextSchema,
  instantSchema,
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
} from '../../shared/validation/schemas';
import { idSchema, shortTextSchema } from './fields';

export const MEDICATION_ROUTES = [
  'oral',
  'injection',
  'patch',
  'vaginal',
  'other',
] as const;
export const STANDARD_UNITS = [
  'tablet',
  'mg',
  'µg',
  'IU',
  'mL',
  'patch',
  'piece',
  'applicator',
  'spray',
] as const;
export const FREQUENCIES = ['daily', 'interval', 'weekdays', 'once'] as const;
export const DOSE_STATUSES = ['pending', 'taken', 'skipped'] as const;
export const MAX_TIMES_PER_DAY = 12;

export const medicationNameSchema = createRequiredTextSchema(40);
export const doseAmountSchema = createNumberSchema(0.001, 1_000_000);

/** The part of a medication that can change from a given day. */
export const regimenSchema = z.object({
  dose: doseAmountSchema,
  /** A STANDARD_UNITS key or the user's own text. */
  unit: shortTextSchema,
  frequency: z.enum(FREQUENCIES),
  /** Read when frequency is `interval`; counted from the medication's startDate. */
  intervalDays: createNumberSchema(1, 90).int(),
  /** Read when frequency is `weekdays`; 0 is Sunday. */
  weekdays: z.array(z.number().int().min(0).max(6)),
  times: z.array(localTimeSchema).min(1).max(MAX_TIMES_PER_DAY),
  /** slotIds[i] identifies times[i], and is unchanged when that time is edited. */
  slotIds: z.array(idSchema).min(1).max(MAX_TIMES_PER_DAY),
});

/** The top-level regimen fields apply after the last entry of pastRegimens. */
export const medicationSchema = regimenSchema.extend({
  id: idSchema,
  name: medicationNameSchema,
  route: z.enum(MEDICATION_ROUTES),
  startDate: localDateSchema,
  /** Doses on startDate before this time are not scheduled. */
  startTime: localTimeSchema.nullable(),
  endDate: localDateSchema.nullable(),
  /** The instant of a `once` dose, which does not follow time zone changes. */
  onceAt: instantSchema.nullable(),
  /** Superseded regimens, oldest first; each applies through its untilDate. */
  pastRegimens: z.array(regimenSchema.extend({ untilDate: localDateSchema })),
  active: z.boolean(),
  /** Set exactly when active is false. */
  stoppedAt: localDateTimeSchema.nullable(),
  /** Earlier stops that were followed by a resume. */
  pauses: z.array(
    z.object({
      stoppedAt: localDateTimeSchema,
      resumedAt: localDateTimeSchema,
    }),
  ),
  cycleId: idSchema.nullable(),
  notificationIds: z.array(z.string()),
  createdAt: instantSchema,
});

/** Created at the first action on a dose. A dose without a log is pending. */
export const doseLogSchema = z.object({
  /** Built by createDoseId. */
  id: idSchema,
  medicationId: idSchema,
  date: localDateSchema,
  slotId: idSchema,
  // time, scheduledAt, dose and unit are snapshots, so later edits do not rewrite history.
  time: localTimeSchema,
  scheduledAt: instantSchema,
  dose: doseAmountSchema,
  unit: shortTextSchema,
  status: z.enum(DOSE_STATUSES),
  takenAt: instantSchema.nullable(),
  /** When status was last set; bounds Undo. */
  loggedAt: instantSchema.nullable(),
  snoozedUntil: instantSchema.nullable(),
});

export type Regimen = z.infer<typeof regimenSchema>;
export type Medication = z.infer<typeof medicationSchema>;
export type MedicationRoute = Medication['route'];
export type DoseLog = z.infer<typeof doseLogSchema>;
