import { expect } from '@jest/globals';
import { BACKUP_TABLES } from '../../src/domain/backup/backupContents';
import { exportBackup } from '../../src/features/backup/exportBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { encryptBackup } from '../../src/services/backup/backupEncryption';
import { openBackupFile } from '../../src/services/backup/backupFile';
import { loadWebCryptography } from '../standIns/cryptography';

export const PASSPHRASE = 'paper string こより';

const ignoreProgress = () => undefined;

/** Web Crypto with one PBKDF2 iteration, for tests that open hundreds of files. */
const FAST_CRYPTOGRAPHY = {
  ...loadWebCryptography(),
  subtle: {
    importKey: (...args) => crypto.subtle.importKey(...args),
    encrypt: (...args) => crypto.subtle.encrypt(...args),
    decrypt: (...args) => crypto.subtle.decrypt(...args),
    deriveBits: (algorithm, key, bitCount) =>
      crypto.subtle.deriveBits({ ...algorithm, iterations: 1 }, key, bitCount),
  },
};

/** Runs a backup and returns the bytes of the saved file. */
export const saveBackup = async (
  app,
  {
    cryptography = FAST_CRYPTOGRAPHY,
    files = app.services.files,
    ...options
  } = {},
) => {
  await exportBackup({
    services: { ...app.services, files, loadCryptography: () => cryptography },
    actionQueue: app.actionQueue,
    passphrase: PASSPHRASE,
    onProgress: ignoreProgress,
    ...options,
  }).finally(app.actionQueue.waitUntilIdle);
  return app.device.savedFiles.at(-1)?.bytes;
};

export const openBackup = (file, options = {}) =>
  openBackupFile(file, {
    cryptography: FAST_CRYPTOGRAPHY,
    passphrase: PASSPHRASE,
    onProgress: ignoreProgress,
    ...options,
  });

/** A well-formed file around any `plaintext`. */
export const encryptPlaintext = plaintext =>
  encryptBackup(FAST_CRYPTOGRAPHY, plaintext, PASSPHRASE);

export const buildRestoreRequest = (backup, fields = {}) => ({
  backup,
  stoppedMedicationIds: [],
  isUnlockVerified: false,
  ...fields,
});

export const applyBackup = (app, backup, fields) =>
  app.runAction(restoreBackup, buildRestoreRequest(backup, fields));

export const readRecords = async (repository, tables = BACKUP_TABLES) =>
  Object.fromEntries(
    await Promise.all(
      tables.map(async table => [table, await repository[table].list()]),
    ),
  );

/** Expected records after a restore, which schedules its own notifications. */
export const ignoreNotificationIds = records => ({
  ...records,
  medications: records.medications.map(medication => ({
    ...medication,
    notificationIds: expect.any(Array),
  })),
});
