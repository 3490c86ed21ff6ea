import {
  authenticateWithOptions,
  isSensorAvailable,
} from '@sbaiahmed1/react-native-biometrics';
import { Platform } from 'react-native';
import type { Authenticator } from '../services/security/security';

const isPasscodeUnset = async (): Promise<boolean> => {
  const { isDeviceSecure, errorCode } = await isSensorAvailable();
  // On iOS, isDeviceSecure is also false after any other LocalAuthentication error.
  return (
    isDeviceSecure === false &&
    (Platform.OS === 'android' || errorCode === 'PASSCODE_NOT_SET')
  );
};

export const authenticator: Authenticator = {
  authenticate: async ({ title, cancelLabel }) => {
    try {
      if (await isPasscodeUnset()) return 'noPasscode';
      const { success } = await authenticateWithOptions({
        title,
        // Android shows an English subtitle when none is given.
        subtitle: '',
        cancelLabel,
        allowDeviceCredentials: true,
      });
      return success ? 'authenticated' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
