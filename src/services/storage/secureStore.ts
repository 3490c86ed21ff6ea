/** One string in the platform's encrypted storage. */
export type SecureStore = {
  /** Resolves to null when unset. Can reject on iOS while the phone is locked. */
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  /** Also resolves when no value is set. */
  remove: () => Promise<void>;
};
