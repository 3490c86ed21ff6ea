import type { Action } from '../data/action';

/** Brings the stores outside SQLite in line with a committed marker, then removes the marker. */
export const finishPendingOperations: Action = async ({
  repository,
  services,
}) => {
  if ((await repository.pendingOperations.get('erase')) === null) return;
  await services.secureStore.remove();
  await services.files.removeTemporaryFiles();
  await repository.pendingOperations.delete('erase');
};
