import type { Cryptography } from '../../src/services/security/security';

/** The Web Crypto of Node or the browser. */
export const loadWebCryptography = (): Cryptography => ({
  subtle: crypto.subtle,
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  decodeUtf8: bytes => new TextDecoder().decode(bytes),
});
