export type Cryptography = {
  subtle: Pick<
    SubtleCrypto,
    'importKey' | 'deriveBits' | 'encrypt' | 'decrypt'
  >;
  getRandomBytes: (byteCount: number) => Uint8Array<ArrayBuffer>;
  /** Hermes has TextEncoder but no TextDecoder. */
  decodeUtf8: (bytes: Uint8Array<ArrayBuffer>) => string;
};

/** `noPasscode` means that the phone has no screen lock. Cancellation and every other error are `failed`. */
export type AuthenticationResult = 'authenticated' | 'noPasscode' | 'failed';

export type Authenticator = {
  /** Shows the system prompt for biometrics or the device passcode. */
  authenticate: (prompt: {
    title: string;
    cancelLabel: string;
  }) => Promise<AuthenticationResult>;
};
