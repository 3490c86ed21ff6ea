import { createWasmDriver } from '../standIns/sqliteDriver';
import { createTestServices } from '../support/testDevice';

/** Whether the write at `index` fails, given the index of the fault. */
export const FAULT_MODES = {
  'one write fails': (index, faultIndex) => index === faultIndex,
  'the process is killed': (index, faultIndex) => index >= faultIndex,
};

/**
 * Returns services that number every write to any store: each SQL statement of a batch, VACUUM,
 * and each call that changes encrypted storage, notifications or files.
 */
export const createFaultInjector = device => {
  const services = createTestServices(device);
  let writeCount = 0;
  let shouldFailAtIndex = () => false;
  const shouldFailWrite = () => shouldFailAtIndex(writeCount++);

  const injectFaults = (service, methodNames) => ({
    ...service,
    ...Object.fromEntries(
      methodNames.map(methodName => [
        methodName,
        async (...args) => {
          if (shouldFailWrite())
            throw new Error(`Injected failure of ${methodName}`);
          return service[methodName](...args);
        },
      ]),
    ),
  });

  const database = createWasmDriver(device.database, shouldFailWrite);
  const { execute: executeWrite } = injectFaults(database, ['execute']);

  return {
    services: {
      database: {
        ...database,
        execute: (query, params) =>
          query === 'VACUUM'
            ? executeWrite(query)
            : database.execute(query, params),
      },
      secureStore: injectFaults(services.secureStore, ['write', 'remove']),
      files: injectFaults(services.files, ['removeTemporaryFiles']),
      reminders: injectFaults(services.reminders, [
        'replaceScheduled',
        'cancelDisplayed',
        'cancelAll',
      ]),
    },
    /** Numbers writes from 0 again, and fails each one whose index satisfies `predicate`. */
    setFault: predicate => {
      writeCount = 0;
      shouldFailAtIndex = predicate;
    },
    getWriteCount: () => writeCount,
  };
};
