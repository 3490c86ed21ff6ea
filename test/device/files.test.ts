import {
  afterAll,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CachesDirectoryPath, readFile } from '@dr.pogodin/react-native-fs';
import {
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { files } from '../../src/device/files';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, mkdtempSync, promises } = jest.requireActual('node:fs');
  const { tmpdir } = jest.requireActual('node:os');
  return {
    ...promises,
    CachesDirectoryPath: `${mkdtempSync(`${tmpdir()}/koyori-`)}/caches`,
    exists: async target => existsSync(target),
    mkdir: target => promises.mkdir(target, { recursive: true }),
    unlink: target => promises.rm(target, { recursive: true }),
    readFile: jest.fn(promises.readFile),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: text => Uint8Array.from(Buffer.from(text, 'base64')),
}));

const ROOT_DIRECTORY = path.dirname(CachesDirectoryPath);
const BYTES = Uint8Array.of(0, 127, 128, 255);
const OUTPUT_FILE = {
  fileName: '医療費 #1.csv',
  mimeType: 'text/csv',
  bytes: BYTES,
};
const CANCELLATION = { code: 'OPERATION_CANCELED' };

const listTemporaryFiles = () =>
  fs
    .readdirSync(CachesDirectoryPath, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile());

/** Makes the picker return a file holding BYTES, and returns its URI. */
const stubPickedFile = reportedSize => {
  const sourcePath = path.join(ROOT_DIRECTORY, '記録 100%.koyori');
  fs.writeFileSync(sourcePath, BYTES);
  const uri = pathToFileURL(sourcePath).href;
  pick.mockResolvedValue([{ uri, size: reportedSize }]);
  return uri;
};

beforeEach(() => {
  jest.clearAllMocks();
});
afterAll(() => fs.rmSync(ROOT_DIRECTORY, { recursive: true }));

describe('saveFile', () => {
  test('passes the bytes to the save dialog', async () => {
    let savedBytes;
    saveDocuments.mockImplementation(async ({ sourceUris }) => {
      savedBytes = fs.readFileSync(fileURLToPath(sourceUris[0]));
      return [{ error: null }];
    });
    expect(await files.saveFile(OUTPUT_FILE)).toBe('saved');
    expect(Uint8Array.from(savedBytes)).toEqual(BYTES);
  });

  test('reports a cancelled dialog', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await files.saveFile(OUTPUT_FILE)).toBe('cancelled');
  });

  test('rejects when the result carries a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
    await expect(files.saveFile(OUTPUT_FILE)).rejects.toThrow('No data');
  });

  test.each([
    ['success', async () => [{ error: null }]],
    ['cancellation', () => Promise.reject(CANCELLATION)],
    ['failure', () => Promise.reject(new Error('ENOSPC'))],
  ])('leaves no copy after %s', async (_outcome, showDialog) => {
    saveDocuments.mockImplementation(showDialog);
    await Promise.allSettled([files.saveFile(OUTPUT_FILE)]);
    expect(listTemporaryFiles()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('reads a file of exactly maxByteCount', async () => {
    stubPickedFile(4);
    expect(await files.pickFile(4)).toEqual({ status: 'picked', bytes: BYTES });
  });

  test.each([4, null])(
    'never reads an oversized file whose reported size is %s',
    async size => {
      stubPickedFile(size);
      expect(await files.pickFile(3)).toEqual({ status: 'tooLarge' });
      expect(readFile).not.toHaveBeenCalled();
    },
  );

  test('reports a cancelled dialog', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await files.pickFile(4)).toEqual({ status: 'cancelled' });
  });

  test('retains neither a copy nor access to the source', async () => {
    const uri = stubPickedFile(4);
    await files.pickFile(4);
    expect(listTemporaryFiles()).toEqual([]);
    expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
  });
});

describe('removeTemporaryFiles', () => {
  test('removes the copy of an interrupted save', async () => {
    await new Promise(resolve => {
      saveDocuments.mockImplementation(() => new Promise(() => resolve()));
      files.saveFile(OUTPUT_FILE);
    });
    expect(listTemporaryFiles()).toHaveLength(1);
    await files.removeTemporaryFiles();
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('resolves when there is nothing to remove', async () => {
    await files.removeTemporaryFiles();
    await expect(files.removeTemporaryFiles()).resolves.toBeUndefined();
  });
});
