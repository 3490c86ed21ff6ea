import type { FileService } from './files/fileService';
import type { ReminderService } from './reminders/reminderService';
import type { Authenticator, Cryptography } from './security/security';
import type { ShareService } from './sharing/shareService';
import type { SecureStore } from './storage/secureStore';
import type { SqlDriver } from './storage/sqlDriver';

export type Clock = {
  getNow: () => Date;
  /** The system's IANA zone. Hermes' Date can lag behind it until the app restarts. */
  getTimeZone: () => string;
};

export type LifecycleState = 'active' | 'inactive' | 'background';

export type Lifecycle = {
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
};

/** Everything the app needs from its platform. Each entry point builds one. */
export type Services = {
  database: SqlDriver;
  secureStore: SecureStore;
  reminders: ReminderService;
  sharing: ShareService;
  files: FileService;
  authenticator: Authenticator;
  /** A function, so that the native crypto module is not evaluated at launch. */
  loadCryptography: () => Cryptography;
  clock: Clock;
  lifecycle: Lifecycle;
  createId: () => string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => readonly string[];
};
