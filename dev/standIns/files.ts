import type { FileService } from '../../src/services/files/fileService';
import { getPhoneState } from '../phoneState';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

export const previewFiles: FileService = {
  saveFile: async ({ fileName, mimeType, bytes }) => {
    if (getPhoneState().cancelSaveDialog) return 'cancelled';
    if (getPhoneState().failWrites)
      throw new Error(`Injected failure writing ${fileName}`);
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
    return 'saved';
  },
  pickFile: async maxByteCount => {
    const file = await chooseFile();
    if (file === undefined) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return {
      status: 'picked',
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
  },
  // A browser download makes no temporary copy.
  removeTemporaryFiles: async () => undefined,
};
