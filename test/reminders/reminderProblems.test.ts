import { expect, test } from '@jest/globals';
import { requestReminderOptIn } from '../../src/features/reminders/reminderSlice';
import { buildMedication } from '../support/records';
import {
  bringToForeground,
  createReminderApp,
  listRingTimes,
  startProcess,
} from './support';

const medications = [buildMedication()];
const ASKED = [{ id: 'notificationsEnabled', value: true }];

const getProblem = app => app.store.getState().reminder.problem;

test.each([
  ['ios', { permission: 'notRequested' }, ASKED, 'permissionNotRequested'],
  ['ios', { permission: 'denied' }, [], 'permissionDenied'],
  ['android', { permission: 'notRequested' }, [], 'permissionNotRequested'],
  [
    'android',
    { permission: 'denied', hasExactAlarms: false },
    ASKED,
    'permissionDenied',
  ],
  ['android', { blockedChannelIds: ['reminders'] }, [], 'channelBlocked'],
  ['android', { blockedChannelIds: ['reminders-silent'] }, [], null],
  ['android', { hasExactAlarms: false }, [], 'inexactAlarms'],
])(
  '%s with %j and preferences %j has the problem %s',
  async (os, settings, preferences, expectedProblem) => {
    expect(
      getProblem(
        await createReminderApp({ os, settings, preferences, medications }),
      ),
    ).toBe(expectedProblem);
  },
);

test('permission granted later takes effect on return', async () => {
  const app = await createReminderApp({
    settings: { permission: 'denied' },
    medications,
  });
  expect(app.notifications.listScheduled()).toEqual([]);
  app.notifications.settings.permission = 'granted';
  await bringToForeground(app);
  expect(app.notifications.listScheduled()).toHaveLength(1);
  expect(getProblem(app)).toBeNull();
});

test('reminders ring without the exact alarm permission', async () => {
  const app = await createReminderApp({
    os: 'android',
    settings: { hasExactAlarms: false },
    medications,
  });
  expect(await listRingTimes(app, '2027-04-21T12:00')).toEqual([
    '2027-04-21T08:00',
  ]);
});

test('a scheduling failure has its own problem and keeps the record', async () => {
  const app = await createReminderApp({
    settings: { shouldFailScheduling: true },
    medications,
  });
  expect(getProblem(app)).toBe('schedulingFailed');
  expect(await app.repository.medications.count()).toBe(1);
});

test('a dose that falls due during a re-plan is not a failure', async () => {
  const { device, services } = await createReminderApp({
    now: '2027-04-21T07:59:59.999',
    medications,
  });
  const replaceScheduled = schedule => {
    device.now = new Date('2027-04-21T08:00');
    return services.reminders.replaceScheduled(schedule);
  };
  const app = startProcess(device, {
    reminders: { ...services.reminders, replaceScheduled },
  });
  await bringToForeground(app);
  expect(getProblem(app)).toBeNull();
});

test.each([
  ['notRequested', true],
  ['denied', false],
  ['granted', false],
])(
  'with permission %s, whether a new medication opens the opt-in is %s',
  async (permission, expected) => {
    const { store } = await createReminderApp({ settings: { permission } });
    store.dispatch(requestReminderOptIn());
    expect(store.getState().reminder.isOptInRequested).toBe(expected);
  },
);

test.each([
  ['ios', 'notifications', 'app'],
  ['android', 'notifications', 'notifications'],
  ['android', 'channel', 'reminders'],
  ['android', 'alarms', 'alarms'],
])(
  'on %s, the %s settings open the system page "%s"',
  async (os, page, expectedPage) => {
    const app = await createReminderApp({ os });
    await app.services.reminders.openSettings(page, true);
    expect(app.notifications.openedSettingsPages).toEqual([expectedPage]);
  },
);
