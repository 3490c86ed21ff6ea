import {
  DEFAULT_SECURE_SETTINGS,
  secureSettingsSchema,
  type SecureSettings,
} from '../../domain/records/settings';
import type { SecureStore } from '../../services/storage/secureStore';
import type { Action } from '../data/action';

/** An unset, unreadable or malformed value reads as the defaults. */
export const readSecureSettings = async (
  secureStore: SecureStore,
): Promise<SecureSettings> => {
  try {
    const json = await secureStore.read();
    return json === null
      ? DEFAULT_SECURE_SETTINGS
      : secureSettingsSchema.parse(JSON.parse(json));
  } catch {
    return DEFAULT_SECURE_SETTINGS;
  }
};

export const saveSecureSettings: Action<Partial<SecureSettings>> = async (
  { services: { secureStore } },
  values,
) => {
  const current = await readSecureSettings(secureStore);
  await secureStore.write(
    JSON.stringify(secureSettingsSchema.parse({ ...current, ...values })),
  );
};
