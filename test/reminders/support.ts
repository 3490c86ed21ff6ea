import { createReminderEventHandler } from '../../src/app/reminderEventHandler';
import { registerNotifeeHandlers } from '../../src/services/reminders/notifeeEvents';
import { toLocalDateTime } from '../../src/shared/dates/localDate';
import { buildMedication, createSeedChanges } from '../support/records';
import { createAppProcess } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

export const MEDICATION_X = buildMedication({
  id: 'x',
  name: 'X',
  times: ['21:00'],
});
export const MEDICATION_Y = { ...MEDICATION_X, id: 'y', name: 'Y' };

/** Does what index.js does. As in a background launch, nothing is initialized until an event arrives. */
export const startProcess = (device, serviceOverrides = {}) => {
  const app = createAppProcess(device, serviceOverrides);
  registerNotifeeHandlers(
    device.notifications.platform,
    createReminderEventHandler(app),
  );
  return { ...app, notifications: device.notifications };
};

export const bringToForeground = async app => {
  app.services.lifecycle.emitState('active');
  await app.initialize();
  await app.actionQueue.waitUntilIdle();
};

export const saveRecords = (app, records) =>
  app.runAction(({ repository }) =>
    repository.commit(createSeedChanges(records)),
  );

/** `settings` are those of the notifee stand-in. The other options are tables of initial rows. */
export const createReminderApp = async ({
  now,
  os,
  settings,
  ...records
} = {}) => {
  const app = startProcess(await createTestDevice({ now, os }));
  Object.assign(
    app.notifications.settings,
    { isAppInForeground: false },
    settings,
  );
  await bringToForeground(app);
  await saveRecords(app, records);
  return app;
};

export const buildOneOff = (dateTime, fields = {}) => {
  const [date, time] = dateTime.split('T');
  return buildMedication({
    id: 'trigger',
    name: 'Ovidrel',
    dose: 250,
    unit: 'µg',
    frequency: 'once',
    times: [time],
    startDate: date,
    endDate: date,
    onceAt: new Date(dateTime).toISOString(),
    ...fields,
  });
};

/** Runs the clock forward to a local date-time, and returns each ring with its local `time`. */
export const advanceTo = async ({ device, notifications }, dateTime) => {
  const endTime = new Date(dateTime);
  const rings = [];
  while (notifications.getNextFireTime() <= endTime) {
    device.now = new Date(notifications.getNextFireTime());
    const time = toLocalDateTime(device.now);
    rings.push(
      ...(await notifications.deliverDue()).map(ring => ({ ...ring, time })),
    );
  }
  device.now = endTime;
  return rings;
};

export const listRingTimes = async (app, dateTime) =>
  (await advanceTo(app, dateTime)).map(({ time }) => time);

export const listBodies = entries => entries.map(({ body }) => body);
