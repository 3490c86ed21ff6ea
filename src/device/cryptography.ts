import type QuickCrypto from 'react-native-quick-crypto';
import type { Cryptography } from '../services/security/security';

export const loadCryptography = (): Cryptography => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- defers evaluation until a backup or restore
  const quickCrypto: typeof QuickCrypto = require('react-native-quick-crypto');
  return {
    // The library implements Web Crypto, but declares its own key and algorithm types.
    subtle: quickCrypto.subtle as unknown as Cryptography['subtle'],
    getRandomBytes: byteCount =>
      Uint8Array.from(quickCrypto.randomBytes(byteCount)),
    decodeUtf8: ({ buffer, byteOffset, byteLength }) =>
      quickCrypto.ab2str(buffer, 'utf8', byteOffset, byteOffset + byteLength),
  };
};
