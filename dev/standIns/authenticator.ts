import type {
  AuthenticationResult,
  Authenticator,
} from '../../src/services/security/security';

/** In sessionStorage, so that the lock at launch can be tried with a reload. */
const STORAGE_KEY = 'koyori.unlockResult';

export const getUnlockResult = (): AuthenticationResult =>
  (sessionStorage.getItem(STORAGE_KEY) ??
    'authenticated') as AuthenticationResult;

export const setUnlockResult = (result: AuthenticationResult): void =>
  sessionStorage.setItem(STORAGE_KEY, result);

export const previewAuthenticator: Authenticator = {
  authenticate: async () => getUnlockResult(),
};
