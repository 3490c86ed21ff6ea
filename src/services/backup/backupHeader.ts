// docs/backup-format.md specifies this layout.
import { BackupError } from './backupError';

export type Bytes = Uint8Array<ArrayBuffer>;

const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 50_000_000;
export const SALT_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;
export const HEADER_BYTE_COUNT = 78;

export const MAGIC_BYTES = Uint8Array.from('KOYORIBK', letter =>
  letter.charCodeAt(0),
);

const OFFSETS = {
  version: 8,
  payloadByteCount: 10,
  salt: 14,
  keyCheckNonce: 30,
  keyCheck: 42,
  payloadNonce: 66,
};

export type BackupHeader = {
  /** The ciphertext and its tag. */
  payloadByteCount: number;
  salt: Bytes;
  keyCheckNonce: Bytes;
  /** MAGIC_BYTES, encrypted. It distinguishes a wrong passphrase from a damaged payload. */
  keyCheck: Bytes;
  payloadNonce: Bytes;
};

export const encodeBackupHeader = (header: BackupHeader): Bytes => {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC_BYTES);
  view.setUint16(OFFSETS.version, BACKUP_FORMAT_VERSION);
  view.setUint32(OFFSETS.payloadByteCount, header.payloadByteCount);
  bytes.set(header.salt, OFFSETS.salt);
  bytes.set(header.keyCheckNonce, OFFSETS.keyCheckNonce);
  bytes.set(header.keyCheck, OFFSETS.keyCheck);
  bytes.set(header.payloadNonce, OFFSETS.payloadNonce);
  return bytes;
};

/** Makes every check that needs no passphrase. Throws BackupError. */
export const parseBackupHeader = (file: Bytes): BackupHeader => {
  if (file.length > MAX_BACKUP_BYTE_COUNT)
    throw new BackupError('tooLarge', `file has ${file.length} bytes`);
  if (MAGIC_BYTES.some((byte, index) => file[index] !== byte))
    throw new BackupError('notBackup', 'magic bytes do not match');
  if (file.length < HEADER_BYTE_COUNT)
    throw new BackupError('damaged', `header has ${file.length} bytes`);

  const view = new DataView(file.buffer, file.byteOffset);
  const version = view.getUint16(OFFSETS.version);
  if (version > BACKUP_FORMAT_VERSION)
    throw new BackupError('newerFormat', `format version is ${version}`);
  const payloadByteCount = view.getUint32(OFFSETS.payloadByteCount);
  const expectedByteCount = HEADER_BYTE_COUNT + payloadByteCount;
  if (file.length !== expectedByteCount)
    throw new BackupError(
      'damaged',
      `file has ${file.length} bytes, expected ${expectedByteCount}`,
    );

  return {
    payloadByteCount,
    salt: file.slice(OFFSETS.salt, OFFSETS.keyCheckNonce),
    keyCheckNonce: file.slice(OFFSETS.keyCheckNonce, OFFSETS.keyCheck),
    keyCheck: file.slice(OFFSETS.keyCheck, OFFSETS.payloadNonce),
    payloadNonce: file.slice(OFFSETS.payloadNonce, HEADER_BYTE_COUNT),
  };
};
