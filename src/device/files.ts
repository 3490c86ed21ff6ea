import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type {
  FileService,
  PickFileResult,
} from '../services/files/fileService';
import { createId } from './createId';

const getTemporaryRoot = (): string => `${CachesDirectoryPath}/transfers`;

const removeIfExists = async (path: string): Promise<void> => {
  if (await exists(path)) await unlink(path);
};

const runInTemporaryDirectory = async <Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> => {
  const directory = `${getTemporaryRoot()}/${createId()}`;
  await mkdir(directory);
  try {
    return await operation(directory);
  } finally {
    await removeIfExists(directory);
  }
};

/** Resolves to null when the user cancels the system dialog. */
const waitForDocument = async <Document>(
  dialog: Promise<[Document, ...Document[]]>,
): Promise<Document | null> => {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
};

// The picker uses percent-encoded URIs. The file system takes plain paths, or Android content URIs.
const toFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const toFileSystemPath = (uri: string): string =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;

/** Measures a local copy before reading it, because an Android provider may report no size. */
const readDocument = (
  uri: string,
  maxByteCount: number,
): Promise<PickFileResult> =>
  runInTemporaryDirectory(async directory => {
    const path = `${directory}/picked`;
    await copyFile(toFileSystemPath(uri), path);
    if ((await stat(path)).size > maxByteCount) return { status: 'tooLarge' };
    const bytes = toByteArray(await readFile(path, 'base64'));
    return { status: 'picked', bytes: bytes as Uint8Array<ArrayBuffer> };
  });

export const files: FileService = {
  saveFile: ({ fileName, mimeType, bytes }) =>
    runInTemporaryDirectory(async directory => {
      // iOS takes the suggested name from the source file, and Android from `fileName`.
      const path = `${directory}/${fileName}`;
      await writeFile(path, fromByteArray(bytes), 'base64');
      const target = await waitForDocument(
        saveDocuments({
          sourceUris: [toFileUri(path)],
          fileName,
          mimeType,
          copy: true,
        }),
      );
      if (target === null) return 'cancelled';
      // Android reports some write failures in the result instead of rejecting.
      if (target.error) throw new Error(target.error);
      return 'saved';
    }),

  pickFile: async maxByteCount => {
    // The default `import` mode would leave a copy in the app's iOS inbox.
    const source = await waitForDocument(pick({ mode: 'open' }));
    if (source === null) return { status: 'cancelled' };
    try {
      return (source.size ?? 0) > maxByteCount
        ? { status: 'tooLarge' }
        : await readDocument(source.uri, maxByteCount);
    } finally {
      await releaseSecureAccess([source.uri]);
    }
  },

  removeTemporaryFiles: () => removeIfExists(getTemporaryRoot()),
};
