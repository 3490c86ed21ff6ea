export type OutputFile = {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
};

export type PickFileResult =
  | { status: 'picked'; bytes: Uint8Array<ArrayBuffer> }
  | { status: 'cancelled' }
  | { status: 'tooLarge' };

/** Methods reject on I/O failure, and remove their temporary copies on every path. */
export type FileService = {
  /** Opens the system save dialog. */
  saveFile: (file: OutputFile) => Promise<'saved' | 'cancelled'>;
  /** Opens the system picker for any file type. A file over `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
  /** Removes copies left by an interrupted saveFile or pickFile. */
  removeTemporaryFiles: () => Promise<void>;
};
