import type { Authenticator } from '../../src/services/security/security';

export const previewAuthenticator: Authenticator = {
  authenticate: async () => 'authenticated',
};
