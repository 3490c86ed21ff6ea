import { z } from 'zod/v3';
import { LANGUAGES } from '../../shared/language';
import {
  createRequiredTextSchema,
  instantSchema,
} from '../../shared/validation/schemas';
import { shortTextSchema } from './fields';

export const MESSENGERS = ['line', 'whatsapp'] as const;
export type Messenger = (typeof MESSENGERS)[number];

/** Kept in encrypted storage, which can be unreadable, so no protection depends on these values. */
export const secureSettingsSchema = z.object({
  partnerName: shortTextSchema,
  currency: createRequiredTextSchema(5).refine(
    symbol => !/\d|^[\s.,-]+$/.test(symbol.normalize('NFKC')),
    'invalidCurrency',
  ),
  onboarded: z.boolean(),
});

export type SecureSettings = z.infer<typeof secureSettingsSchema>;

export const DEFAULT_SECURE_SETTINGS: SecureSettings = {
  partnerName: '',
  currency: '¥',
  onboarded: false,
};

/** Kept in SQLite, one row for each key that has been set. */
export const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  messenger: z.enum(MESSENGERS),
  /** True once the user has opted in and the system permission has been requested on this device. */
  notificationsEnabled: z.boolean(),
  soundEnabled: z.boolean(),
  hideMedicationNames: z.boolean(),
  lockEnabled: z.boolean(),
  /** Blank payer names fall back to the translated defaults. */
  myPayerName: shortTextSchema,
  partnerPayerName: shortTextSchema,
  /** Names written to the tax file. */
  myLegalName: shortTextSchema,
  partnerLegalName: shortTextSchema,
  customProcedures: z.array(shortTextSchema),
  customSymptoms: z.array(shortTextSchema),
  lastBackupAt: instantSchema.nullable(),
  backupHintDismissedAt: instantSchema.nullable(),
  /** The IANA time zone of the latest reminder plan. */
  timeZone: z.string().nullable(),
  /** The zone before a change, until the user dismisses the notice. */
  previousTimeZone: z.string().nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  messenger: 'line',
  notificationsEnabled: false,
  soundEnabled: true,
  hideMedicationNames: false,
  lockEnabled: false,
  myPayerName: '',
  partnerPayerName: '',
  myLegalName: '',
  partnerLegalName: '',
  customProcedures: [],
  customSymptoms: [],
  lastBackupAt: null,
  backupHintDismissedAt: null,
  timeZone: null,
  previousTimeZone: null,
};

export const DEFAULT_SETTINGS = {
  ...DEFAULT_PREFERENCES,
  ...DEFAULT_SECURE_SETTINGS,
};
