import { z } from 'zod/v3';
import {
  createNumberSchema,
  createTextSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
} from '../../shared/validation/schemas';
import {
  idSchema,
  longTextSchema,
  shortTextSchema,
  sortIndexSchema,
} from './fields';
import {
  doseAmountSchema,
  medicationNameSchema,
  MEDICATION_ROUTES,
} from './medication';

export const VISIT_TYPES = [
  'consult',
  'monitoring',
  'retrieval',
  'transfer',
  'insemination',
  'bloodTest',
  'other',
] as const;
export const EMBRYO_STATUSES = [
  'fresh',
  'frozen',
  'transferred',
  'discarded',
] as const;

export const STANDARD_PROCEDURES = [
  'ultrasound',
  'hormoneTest',
  'amh',
  'hsg',
  'semenAnalysis',
  'pregnancyTest',
  'injection',
  'eggRetrieval',
  'spermCollection',
  'insemination',
  'conventionalIvf',
  'icsi',
  'embryoCulture',
  'freezing',
  'freshTransfer',
  'frozenTransfer',
  'assistedHatching',
  'lutealSupport',
  'timeLapse',
  'seet',
  'endometrialScratch',
  'picsi',
  'era',
  'emmaAlice',
] as const;

export const eggCountSchema = createNumberSchema(0, 99).int();

/** A visit's cost is not stored here: it is the sum of the expenses with its visitId. */
export const visitSchema = z.object({
  id: idSchema,
  cycleId: idSchema,
  date: localDateSchema,
  time: localTimeSchema.nullable(),
  clinic: shortTextSchema,
  visitType: z.enum(VISIT_TYPES),
  /** Each is a STANDARD_PROCEDURES key or the user's own text. */
  procedures: z.array(shortTextSchema),
  /** Hormone values, as typed. */
  results: longTextSchema,
  /** Follicle sizes and lining, as typed. */
  follicleResults: longTextSchema,
  eggsRetrieved: eggCountSchema.nullable(),
  eggsMature: eggCountSchema.nullable(),
  eggsFertilised: eggCountSchema.nullable(),
  note: longTextSchema,
  /** True for a visit entered in advance, until it is saved on or after its date. */
  isAppointment: z.boolean(),
  /** The visit whose "Next appointment" field created this one. */
  bookedAtVisitId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const embryoEntrySchema = z.object({
  id: idSchema,
  visitId: idSchema,
  sortIndex: sortIndexSchema,
  dayStage: createNumberSchema(1, 7).int(),
  grade: createTextSchema(20),
  count: createNumberSchema(1, 30).int(),
  status: z.enum(EMBRYO_STATUSES),
  /** Whether a transferred or discarded entry reduces the embryos in storage. */
  fromStorage: z.boolean(),
  /** The frozen entry it was picked from; null when typed freely. */
  sourceEntryId: idSchema.nullable(),
});

export const prescriptionSchema = z.object({
  id: idSchema,
  visitId: idSchema,
  sortIndex: sortIndexSchema,
  name: medicationNameSchema,
  dose: doseAmountSchema.nullable(),
  unit: shortTextSchema,
  route: z.enum(MEDICATION_ROUTES),
  /** Set once the prescription has been added to the medication schedule. */
  medicationId: idSchema.nullable(),
});

export type Visit = z.infer<typeof visitSchema>;
export type VisitType = Visit['visitType'];
export type StandardProcedure = (typeof STANDARD_PROCEDURES)[number];
export type EmbryoEntry = z.infer<typeof embryoEntrySchema>;
export type EmbryoStatus = EmbryoEntry['status'];
export type Prescription = z.infer<typeof prescriptionSchema>;
