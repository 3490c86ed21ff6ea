import { expect, jest, test } from '@jest/globals';
import EncryptedStorage from 'react-native-encrypted-storage';
import { secureStore } from '../../src/device/secureStore';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  removeItem: jest.fn(),
}));

test('an unset value reads as null', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);
  expect(await secureStore.read()).toBeNull();
});

test('removing an unset value resolves', async () => {
  EncryptedStorage.removeItem.mockRejectedValue({ code: '-25300' });
  await expect(secureStore.remove()).resolves.toBeUndefined();
});

test('removing from a locked Keychain rejects', async () => {
  EncryptedStorage.removeItem.mockRejectedValue({ code: '-25308' });
  await expect(secureStore.remove()).rejects.toEqual({ code: '-25308' });
});
