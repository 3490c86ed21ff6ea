import { normalizePassphrase } from '../../domain/backup/passphrase';
import type { Cryptography } from '../security/security';
import { BackupError } from './backupError';
import {
  encodeBackupHeader,
  HEADER_BYTE_COUNT,
  MAGIC_BYTES,
  NONCE_BYTE_COUNT,
  parseBackupHeader,
  SALT_BYTE_COUNT,
  TAG_BYTE_COUNT,
  type Bytes,
} from './backupHeader';

/** Fixed by the format version, so that a file cannot request an unbounded derivation. */
const PBKDF2_ITERATION_COUNT = 600_000;
const KEY_BIT_COUNT = 256;

const encodeUtf8 = (text: string): Bytes => new TextEncoder().encode(text);

const deriveKey = async (
  { subtle }: Cryptography,
  passphrase: string,
  salt: Bytes,
): Promise<CryptoKey> => {
  const passphraseKey = await subtle.importKey(
    'raw',
    encodeUtf8(normalizePassphrase(passphrase)),
    { name: 'PBKDF2' },
    false,
    ['deriveBits'],
  );
  const keyBits = await subtle.deriveBits(
    {
      name: 'PBKDF2',
      hash: 'SHA-256',
      iterations: PBKDF2_ITERATION_COUNT,
      salt,
    },
    passphraseKey,
    KEY_BIT_COUNT,
  );
  return subtle.importKey('raw', keyBits, { name: 'AES-GCM' }, false, [
    'encrypt',
    'decrypt',
  ]);
};

/** Returns the whole file: the header, then the encrypted `plaintext`. */
export const encryptBackup = async (
  cryptography: Cryptography,
  plaintext: string,
  passphrase: string,
): Promise<Bytes> => {
  const { subtle, getRandomBytes } = cryptography;
  const salt = getRandomBytes(SALT_BYTE_COUNT);
  const keyCheckNonce = getRandomBytes(NONCE_BYTE_COUNT);
  const payloadNonce = getRandomBytes(NONCE_BYTE_COUNT);
  const key = await deriveKey(cryptography, passphrase, salt);
  const keyCheck = await subtle.encrypt(
    { name: 'AES-GCM', iv: keyCheckNonce },
    key,
    MAGIC_BYTES,
  );

  const plaintextBytes = encodeUtf8(plaintext);
  const header = encodeBackupHeader({
    payloadByteCount: plaintextBytes.length + TAG_BYTE_COUNT,
    salt,
    keyCheckNonce,
    keyCheck: new Uint8Array(keyCheck),
    payloadNonce,
  });
  const payload = await subtle.encrypt(
    { name: 'AES-GCM', iv: payloadNonce, additionalData: header },
    key,
    plaintextBytes,
  );

  const file = new Uint8Array(HEADER_BYTE_COUNT + payload.byteLength);
  file.set(header);
  file.set(new Uint8Array(payload), HEADER_BYTE_COUNT);
  return file;
};

/** Rejects with BackupError when `file` or `passphrase` is at fault. */
export const decryptBackup = async (
  cryptography: Cryptography,
  file: Bytes,
  passphrase: string,
): Promise<string> => {
  const { subtle, decodeUtf8 } = cryptography;
  const { salt, keyCheckNonce, keyCheck, payloadNonce } =
    parseBackupHeader(file);
  const key = await deriveKey(cryptography, passphrase, salt);
  await subtle
    .decrypt({ name: 'AES-GCM', iv: keyCheckNonce }, key, keyCheck)
    .catch(() => {
      throw new BackupError('wrongPassphrase', 'key check tag does not match');
    });

  const additionalData = file.slice(0, HEADER_BYTE_COUNT);
  const plaintextBytes = await subtle
    .decrypt(
      { name: 'AES-GCM', iv: payloadNonce, additionalData },
      key,
      file.slice(HEADER_BYTE_COUNT),
    )
    .catch(() => {
      throw new BackupError('damaged', 'payload tag does not match');
    });
  return decodeUtf8(new Uint8Array(plaintextBytes));
};
