import EncryptedStorage from 'react-native-encrypted-storage';
import type { SecureStore } from '../services/storage/secureStore';

const STORAGE_KEY = 'koyori.settings';
/** The Keychain's errSecItemNotFound. */
const ITEM_NOT_FOUND_CODE = '-25300';

export const secureStore: SecureStore = {
  // iOS resolves an unset key to undefined, despite the declared type.
  read: async () => (await EncryptedStorage.getItem(STORAGE_KEY)) ?? null,
  write: value => EncryptedStorage.setItem(STORAGE_KEY, value),
  remove: () =>
    EncryptedStorage.removeItem(STORAGE_KEY).catch(
      (error: { code?: string }) => {
        if (error.code !== ITEM_NOT_FOUND_CODE) throw error;
      },
    ),
};
