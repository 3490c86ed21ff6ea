export type BackupErrorCode =
  'tooLarge' | 'notBackup' | 'newerFormat' | 'wrongPassphrase' | 'damaged';

/** The reason that a file cannot be restored. `detail` must not contain record contents. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.code = code;
  }
}
