import {
  DEFAULT_SECURE_SETTINGS,
  secureSettingsSchema,
  type SecureSettings,
} from '../../domain/records/settings';
import type { Tables } from '../../services/storage/repository';
import type { SecureStore } from '../../services/storage/secureStore';
import type { Action } from '../data/action';
import {
  createMarkerChange,
  finishPendingOperations,
  SECURE_SETTINGS_MARKER_ID,
} from './pendingOperations';

/** An unset, unreadable or malformed value reads as the defaults. */
export const readSecureSettings = async (
  { pendingOperations }: Tables<'pendingOperations'>,
  secureStore: SecureStore,
): Promise<SecureSettings> => {
  // While a replacement is pending, the stored value is stale.
  const marker = await pendingOperations.get(SECURE_SETTINGS_MARKER_ID);
  try {
    const value: unknown = marker
      ? marker.value
      : JSON.parse((await secureStore.read()) ?? 'null');
    return secureSettingsSchema.parse(value ?? DEFAULT_SECURE_SETTINGS);
  } catch {
    return DEFAULT_SECURE_SETTINGS;
  }
};

export const saveSecureSettings: Action<Partial<SecureSettings>> = async (
  context,
  values,
) => {
  const { repository, services } = context;
  const current = await readSecureSettings(repository, services.secureStore);
  const settings = secureSettingsSchema.parse({ ...current, ...values });
  if (await repository.pendingOperations.get(SECURE_SETTINGS_MARKER_ID)) {
    // The pending replacement would overwrite a direct write at the next launch.
    await repository.commit([
      createMarkerChange(SECURE_SETTINGS_MARKER_ID, settings),
    ]);
    await finishPendingOperations(context);
  } else {
    await services.secureStore.write(JSON.stringify(settings));
  }
};
