import { createRuntime } from '../../src/app/createRuntime';
import { createSeedChanges } from './records';
import { createTestDevice, createTestServices } from './testDevice';

/** Starts an app process on `device`, without a React tree. Calling it again simulates a restart. */
export const launchApp = async (device, serviceOverrides = {}) => {
  const runtime = createRuntime({
    ...createTestServices(device),
    ...serviceOverrides,
  });
  await runtime.initialize();
  await runtime.actionQueue.waitUntilIdle();

  /** Runs `action` and waits for the reminder re-plan that follows it. */
  const runAction = (action, input) =>
    runtime.actionQueue
      .runAction(action, input)
      .finally(runtime.actionQueue.waitUntilIdle);

  return { ...runtime, device, runAction };
};

/** Launches the app on a new device. `records` maps table names to the rows to store first. */
export const createTestApp = async ({
  records = {},
  ...deviceOptions
} = {}) => {
  const app = await launchApp(await createTestDevice(deviceOptions));
  await app.runAction(({ repository }) =>
    repository.commit(createSeedChanges(records)),
  );
  return app;
};
