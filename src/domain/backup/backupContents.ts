import { z } from 'zod/v3';
import { instantSchema } from '../../shared/validation/schemas';
import { preferencesSchema, secureSettingsSchema } from '../records/settings';
import {
  TABLE_NAMES,
  type TableName,
  type TableRecords,
} from '../records/tables';

/** Preferences are backed up as `settings`. The other two tables hold no records. */
const EXCLUDED_TABLES = ['preferences', 'drafts', 'pendingOperations'] as const;

export type BackupTable = Exclude<TableName, (typeof EXCLUDED_TABLES)[number]>;
export type BackupRecords = { [Table in BackupTable]: TableRecords[Table][] };

export const BACKUP_TABLES = TABLE_NAMES.filter(
  (table): table is BackupTable =>
    !EXCLUDED_TABLES.some(excludedTable => excludedTable === table),
);

/** The omitted settings describe one device, so they are never copied to another. */
export const backupSettingsSchema = preferencesSchema
  .merge(secureSettingsSchema)
  .omit({
    notificationsEnabled: true,
    timeZone: true,
    previousTimeZone: true,
    lastBackupAt: true,
    backupHintDismissedAt: true,
    onboarded: true,
  });

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export type BackupContents = {
  createdAt: string;
  settings: BackupSettings;
  records: BackupRecords;
};

const unparsedRowsSchema = z.custom<unknown[]>(Array.isArray);

/** BackupContents with its rows left unparsed, so that they can be validated in chunks. */
export const backupEnvelopeSchema = z.object({
  createdAt: instantSchema,
  settings: backupSettingsSchema,
  records: z.strictObject(
    Object.fromEntries(
      BACKUP_TABLES.map(table => [table, unparsedRowsSchema]),
    ) as Record<BackupTable, typeof unparsedRowsSchema>,
  ),
});
