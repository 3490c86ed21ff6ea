import type { Store } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import {
  createMinuteTicker,
  type MinuteTicker,
} from '../features/clock/minuteTicker';
import {
  createActionQueue,
  type ActionQueue,
} from '../features/data/actionQueue';
import {
  createQueryClient,
  findAffectedQueries,
  refreshQueries,
  type DataSource,
} from '../features/data/queryCache';
import { setReminderProblem } from '../features/reminders/reminderSlice';
import { replanReminders } from '../features/reminders/replanReminders';
import { finishPendingOperations } from '../features/settings/pendingOperations';
import { createUiStore, type RootState } from '../features/store/store';
import type { Services } from '../services/services';
import { prepareDatabase } from '../services/storage/prepareDatabase';
import type { Repository } from '../services/storage/repository';
import { createSqlRepository } from '../services/storage/sqlRepository';

/** Everything that the screens and the notification handler share. It needs no React tree. */
export type Runtime = {
  services: Services;
  repository: Repository;
  actionQueue: ActionQueue;
  queryClient: QueryClient;
  store: Store<RootState>;
  minuteTicker: MinuteTicker;
  enqueueReplan: () => void;
  /** Opens and migrates the database once. After a rejection, the next call tries again. */
  initialize: () => Promise<void>;
};

const isDraftOnlyChange = (sources: ReadonlySet<DataSource>): boolean =>
  sources.size === 1 && sources.has('drafts');

export const createRuntime = (services: Services): Runtime => {
  const queryClient = createQueryClient();
  const store = createUiStore();
  let initialization: Promise<void> | null = null;
  let isInitialized = false;

  const enqueueReplan = (): void => {
    actionQueue
      .runAction(replanReminders, undefined)
      .then(problem => store.dispatch(setReminderProblem(problem)));
  };

  const actionQueue = createActionQueue({
    services,
    onDataChanged: async (sources, action) => {
      // Queries wait for initialization, so refreshing them during it would deadlock.
      if (!isInitialized) return;
      const { hidden, others } = findAffectedQueries(queryClient, sources);
      // Queued behind the action, like the re-plan, so that its result does not wait for them.
      actionQueue.runAction(
        () => refreshQueries(queryClient, hidden),
        undefined,
      );
      if (action !== replanReminders && !isDraftOnlyChange(sources))
        enqueueReplan();
      await refreshQueries(queryClient, others);
    },
  });

  const openStorage = async (): Promise<void> => {
    await prepareDatabase(services.database);
    await actionQueue.runAction(finishPendingOperations, undefined);
    isInitialized = true;
    enqueueReplan();
    services.lifecycle.subscribe(state => {
      if (state === 'active') enqueueReplan();
    });
  };

  return {
    services,
    repository: createSqlRepository(services.database),
    actionQueue,
    queryClient,
    store,
    minuteTicker: createMinuteTicker(services),
    enqueueReplan,
    initialize: () =>
      (initialization ??= openStorage().catch((error: unknown) => {
        initialization = null;
        throw error;
      })),
  };
};
