import { beforeAll, describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { isPassphraseLongEnough } from '../../src/domain/backup/passphrase';
import { pickBackupFile } from '../../src/features/backup/pickBackupFile';
import { BackupError } from '../../src/services/backup/backupError';
import {
  HEADER_BYTE_COUNT,
  parseBackupHeader,
} from '../../src/services/backup/backupHeader';
import { openBackup, saveBackup } from '../support/backup';
import { createCompleteApp } from '../support/completeLog';

const VERSION_LOW_BYTE_INDEX = 9;

let app;
let file;

beforeAll(async () => {
  app = await createCompleteApp();
  file = await saveBackup(app);
});

const flipBits = (index, mask = 1) => file.with(index, file[index] ^ mask);

const pickBytes = bytes =>
  pickBackupFile({ pickFile: async () => ({ status: 'picked', bytes }) });

describe('passphrase', () => {
  test.each([
    ['123456789', false],
    ['1234567890', true],
    ['😊'.repeat(9), false],
    ['ｶﾞ'.repeat(9), false],
    [' '.repeat(10), false],
  ])('%j is long enough: %s', (passphrase, expected) => {
    expect(isPassphraseLongEnough(passphrase)).toBe(expected);
  });

  test('opens the file in any width and composition', async () => {
    const saved = await saveBackup(app, { passphrase: 'Ｋｏｙｏｒｉ　ｶﾞｷﾞが' });
    const backup = await openBackup(saved, {
      passphrase: 'Koyori ガギか\u3099',
    });
    expect(backup.records.cycles).toHaveLength(2);
  });

  test('a wrong one is reported as wrong', async () => {
    await expect(
      openBackup(file, { passphrase: 'another passphrase' }),
    ).rejects.toMatchObject({ code: 'wrongPassphrase' });
  });
});

describe('encryption', () => {
  test('the file contains no record text', () => {
    expect(Buffer.from(file).toString()).not.toMatch(/Aoba|Gonal|cycles/);
  });

  test.each(['salt', 'keyCheckNonce', 'payloadNonce'])(
    'each file has its own %s',
    async field => {
      expect(parseBackupHeader(await saveBackup(app))[field]).not.toEqual(
        parseBackupHeader(file)[field],
      );
    },
  );

  test('a change to any header byte is rejected', async () => {
    for (let index = 0; index < HEADER_BYTE_COUNT; index++)
      await expect(openBackup(flipBits(index))).rejects.toThrow(BackupError);
  });

  test('a change to any payload byte is reported as damage', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: HEADER_BYTE_COUNT, max: file.length - 1 }),
        fc.integer({ min: 1, max: 255 }),
        (index, mask) =>
          expect(openBackup(flipBits(index, mask))).rejects.toMatchObject({
            code: 'damaged',
          }),
      ),
    ));
});

describe('before the passphrase is asked for', () => {
  test('a cancelled picker is no error', async () => {
    const pickFile = async () => ({ status: 'cancelled' });
    expect(await pickBackupFile({ pickFile })).toBeNull();
  });

  test('a file over 50 MB is rejected without being read', async () => {
    const pickFile = async maxByteCount => ({
      status: 50_000_001 > maxByteCount ? 'tooLarge' : 'cancelled',
    });
    await expect(pickBackupFile({ pickFile })).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  test("another app's file is rejected", () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), bytes =>
        expect(pickBytes(bytes)).rejects.toMatchObject({ code: 'notBackup' }),
      ),
    ));

  test('a newer format is rejected', async () => {
    await expect(
      pickBytes(file.with(VERSION_LOW_BYTE_INDEX, 255)),
    ).rejects.toMatchObject({ code: 'newerFormat' });
  });

  test('a truncated file is rejected', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 8, max: file.length - 1 }),
        byteCount =>
          expect(pickBytes(file.slice(0, byteCount))).rejects.toMatchObject({
            code: 'damaged',
          }),
      ),
    ));
});
