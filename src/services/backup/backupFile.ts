import type { ZodType } from 'zod/v3';
import {
  BACKUP_TABLES,
  backupEnvelopeSchema,
  type BackupContents,
  type BackupRecords,
  type BackupTable,
} from '../../domain/backup/backupContents';
import { findViolatedRule } from '../../domain/backup/integrityRules';
import { RECORD_SCHEMAS } from '../../domain/records/tables';
import type { Cryptography } from '../security/security';
import { decryptBackup, encryptBackup } from './backupEncryption';
import { BackupError } from './backupError';
import type { Bytes } from './backupHeader';
import { scaleProgress, type ProgressListener } from './progress';

const ROWS_PER_PROGRESS_REPORT = 500;

type BackupFileOptions = {
  cryptography: Cryptography;
  passphrase: string;
  onProgress: ProgressListener;
};

const parseJson = (json: string): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError('damaged', 'payload is not JSON');
  }
};

const parseValue = <Value>(
  schema: ZodType<Value>,
  value: unknown,
  schemaName: string,
): Value => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError('damaged', `${schemaName} schema rejected a value`);
};

const parseRecords = async (
  rowsByTable: Record<BackupTable, unknown[]>,
  onProgress: ProgressListener,
): Promise<BackupRecords> => {
  const totalRowCount = Object.values(rowsByTable).flat().length;
  const records: Record<string, unknown[]> = {};
  let parsedRowCount = 0;
  for (const table of BACKUP_TABLES) {
    records[table] = [];
    for (const row of rowsByTable[table]) {
      records[table].push(
        parseValue<unknown>(RECORD_SCHEMAS[table], row, table),
      );
      parsedRowCount += 1;
      if (parsedRowCount % ROWS_PER_PROGRESS_REPORT === 0)
        await onProgress(parsedRowCount / totalRowCount);
    }
  }
  return records as BackupRecords;
};

/** Decrypts `file` and validates all of its contents. Rejects with BackupError. */
export const openBackupFile = async (
  file: Bytes,
  { cryptography, passphrase, onProgress }: BackupFileOptions,
): Promise<BackupContents> => {
  const json = await decryptBackup(cryptography, file, passphrase);
  await onProgress(0.3);
  const envelope = parseValue(
    backupEnvelopeSchema,
    parseJson(json),
    'envelope',
  );
  const records = await parseRecords(
    envelope.records,
    scaleProgress(onProgress, 0.3, 1),
  );
  const violatedRule = findViolatedRule(records);
  if (violatedRule !== null)
    throw new BackupError('damaged', `records violate ${violatedRule}`);
  return { ...envelope, records };
};

/** Resolves only with a file that openBackupFile has accepted. */
export const createBackupFile = async (
  contents: BackupContents,
  { cryptography, passphrase, onProgress }: BackupFileOptions,
): Promise<Bytes> => {
  const json = JSON.stringify(contents);
  const file = await encryptBackup(cryptography, json, passphrase);
  await onProgress(0.25);
  await openBackupFile(file, {
    cryptography,
    passphrase,
    onProgress: scaleProgress(onProgress, 0.25, 1),
  });
  return file;
};
