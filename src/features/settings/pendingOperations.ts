import { createSaveChange, type Change } from '../../domain/records/changes';
import type { SecureSettings } from '../../domain/records/settings';
import type { Action } from '../data/action';

/** Work that cannot join a SQL transaction, in the order in which it runs. Each must be idempotent. */
const OPERATIONS = {
  replaceSecureSettings: ({ services: { secureStore } }, settings) =>
    settings === null
      ? secureStore.remove()
      : secureStore.write(JSON.stringify(settings)),
  cancelReminders: ({ services }) => services.reminders.cancelAll(),
  removeTemporaryFiles: ({ services }) => services.files.removeTemporaryFiles(),
  vacuumDatabase: ({ services }) => services.database.execute('VACUUM'),
} satisfies Record<string, Action<unknown, unknown>>;

type OperationId = keyof typeof OPERATIONS;

export const SECURE_SETTINGS_MARKER_ID: OperationId = 'replaceSecureSettings';

/** `value` is the new content of encrypted storage, for `replaceSecureSettings`. */
export const createMarkerChange = (
  id: OperationId,
  value: SecureSettings | null = null,
): Change => createSaveChange('pendingOperations', { id, value });

/** Runs the operation of each committed marker, then removes the marker. */
export const finishPendingOperations: Action = async context => {
  const { pendingOperations } = context.repository;
  const markers = await pendingOperations.list();
  for (const [id, runOperation] of Object.entries(OPERATIONS)) {
    const marker = markers.find(candidate => candidate.id === id);
    if (marker === undefined) continue;
    try {
      await runOperation(context, marker.value);
      await pendingOperations.delete(id);
    } catch {
      // The marker stays for the next launch. An unavailable store must not block start-up or the other operations.
    }
  }
};
