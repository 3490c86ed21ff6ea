import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  authenticateWithOptions,
  isSensorAvailable,
} from '@sbaiahmed1/react-native-biometrics';
import { Platform } from 'react-native';
import { authenticator } from '../../src/device/authenticator';

jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  authenticateWithOptions: jest.fn(),
  isSensorAvailable: jest.fn(),
}));

const authenticate = () =>
  authenticator.authenticate({ title: 'Unlock', cancelLabel: 'Cancel' });

beforeEach(() => {
  isSensorAvailable.mockResolvedValue({
    available: true,
    isDeviceSecure: true,
  });
  authenticateWithOptions.mockRejectedValue({ code: 'USER_CANCEL' });
});

test('a phone with a passcode and no biometrics can authenticate', async () => {
  isSensorAvailable.mockResolvedValue({
    available: false,
    isDeviceSecure: true,
  });
  authenticateWithOptions.mockImplementation(async options => ({
    success: options.allowDeviceCredentials,
  }));
  expect(await authenticate()).toBe('authenticated');
});

test('a cancelled prompt fails', async () => {
  expect(await authenticate()).toBe('failed');
});

test('a rejected sensor query fails', async () => {
  isSensorAvailable.mockRejectedValue({ code: 'BIOMETRIC_ERROR' });
  expect(await authenticate()).toBe('failed');
});

test.each([
  ['android', 'BiometricErrorNoneEnrolled', 'noPasscode'],
  ['ios', 'PASSCODE_NOT_SET', 'noPasscode'],
  ['ios', 'BIOMETRY_NOT_AVAILABLE', 'failed'],
])(
  'isDeviceSecure false on %s with %s gives %s',
  async (platform, errorCode, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    isSensorAvailable.mockResolvedValue({
      available: false,
      isDeviceSecure: false,
      errorCode,
    });
    expect(await authenticate()).toBe(expected);
  },
);
