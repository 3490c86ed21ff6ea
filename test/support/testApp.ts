import { createRuntime } from '../../src/app/createRuntime';
import { createSeedChanges } from './records';
import { createTestDevice, createTestServices } from './testDevice';

/** An app process on `device`, without a React tree and not yet initialized. */
export const createAppProcess = (device, serviceOverrides = {}) => {
  const runtime = createRuntime({
    ...createTestServices(device),
    ...serviceOverrides,
  });

  /** Runs `action` and waits for the reminder re-plan that follows it. */
  const runAction = (action, input) =>
    runtime.actionQueue
      .runAction(action, input)
      .finally(runtime.actionQueue.waitUntilIdle);

  return { ...runtime, device, runAction };
};

/** Calling it again on the same `device` simulates a restart. */
export const launchApp = async (device, serviceOverrides = {}) => {
  const app = createAppProcess(device, serviceOverrides);
  await app.initialize();
  await app.actionQueue.waitUntilIdle();
  return app;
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
