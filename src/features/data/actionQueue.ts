import type { Services } from '../../services/services';
import { createSqlRepository } from '../../services/storage/sqlRepository';
import type { SecureStore } from '../../services/storage/secureStore';
import { toLocalDate } from '../../shared/dates/localDate';
import type { Action, ActionContext } from './action';
import type { DataSource } from './queryCache';

export type ActionQueue = {
  /** Settles once the action has run and the queries it affects have been refreshed. */
  runAction: <Input, Result>(
    action: Action<Input, Result>,
    input: Input,
  ) => Promise<Result>;
  /** Resolves once no action is queued, including any that were queued meanwhile. */
  waitUntilIdle: () => Promise<void>;
};

type ActionQueueOptions = {
  services: Services;
  /** Awaited after an action that wrote to `sources`, even if it then failed. */
  onDataChanged: (
    sources: ReadonlySet<DataSource>,
    action: unknown,
  ) => Promise<void>;
};

const observeWrites = (
  store: SecureStore,
  onWrite: () => void,
): SecureStore => ({
  read: () => store.read(),
  write: value => store.write(value).finally(onWrite),
  remove: () => store.remove().finally(onWrite),
});

/** Runs actions one at a time, so that each reads what the previous one committed. */
export const createActionQueue = ({
  services,
  onDataChanged,
}: ActionQueueOptions): ActionQueue => {
  let queueTail: Promise<unknown> = Promise.resolve();

  const executeAction: ActionQueue['runAction'] = async (action, input) => {
    const changedSources = new Set<DataSource>();
    const now = services.clock.getNow();
    const context: ActionContext = {
      repository: createSqlRepository(services.database, tables =>
        tables.forEach(table => changedSources.add(table)),
      ),
      services: {
        ...services,
        secureStore: observeWrites(services.secureStore, () =>
          changedSources.add('secureStore'),
        ),
      },
      now,
      today: toLocalDate(now),
    };
    try {
      return await action(context, input);
    } finally {
      if (changedSources.size > 0) await onDataChanged(changedSources, action);
    }
  };

  return {
    runAction: (action, input) => {
      const result = queueTail.then(() => executeAction(action, input));
      // The caller handles the rejection; the queue only needs to continue.
      queueTail = result.catch(() => undefined);
      return result;
    },
    waitUntilIdle: async () => {
      let awaitedTail;
      while (awaitedTail !== queueTail) {
        awaitedTail = queueTail;
        await awaitedTail;
      }
    },
  };
};
