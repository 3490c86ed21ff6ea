import { describe, expect, jest, test } from '@jest/globals';
import { reviseRegimens } from '../../src/domain/medications/regimens';
import { buildMedication } from '../support/records';
import { setTimeZone } from '../support/timeZone';
import {
  advanceTo,
  bringToForeground,
  buildOneOff,
  createReminderApp,
  listBodies,
  listRingTimes,
  saveRecords,
  startProcess,
} from './support';

const MEDICATION_X = buildMedication({ id: 'x', name: 'X', times: ['23:00'] });
const MEDICATION_Y = buildMedication({ id: 'y', name: 'Y', times: ['23:00'] });

const pressLatest = ({ notifications }, actionId) =>
  notifications.pressNotification(
    notifications.listDelivered().at(-1).id,
    actionId,
  );

describe.each(['ios', 'android'])('on %s', os => {
  test('Taken logs its own dose in a new process, without encrypted storage', async () => {
    const app = await createReminderApp({
      os,
      medications: [MEDICATION_X, MEDICATION_Y],
    });
    await advanceTo(app, '2027-04-20T23:04');
    const secureStore = { read: jest.fn() };
    await pressLatest(startProcess(app.device, { secureStore }), 'taken');
    expect(await app.repository.doseLogs.list()).toMatchObject([
      {
        medicationId: 'y',
        status: 'taken',
        takenAt: app.device.now.toISOString(),
      },
    ]);
    expect(listBodies(app.notifications.listDelivered())).toEqual([
      'X · 150 IU · 23:00',
    ]);
    expect(secureStore.read).not.toHaveBeenCalled();
  });

  test.each([{ dose: 225 }, { times: ['23:30'] }])(
    'yesterday’s undated reminder is cleared by a change to %j',
    async changes => {
      const app = await createReminderApp({ os, medications: [MEDICATION_X] });
      await advanceTo(app, '2027-04-21T10:00');
      await saveRecords(app, {
        medications: [reviseRegimens(MEDICATION_X, '2027-04-21', changes)],
      });
      expect(app.notifications.listDelivered()).toEqual([]);
    },
  );

  test('a tap after midnight highlights the previous day’s dose', async () => {
    const app = await createReminderApp({ os, medications: [MEDICATION_X] });
    await advanceTo(app, '2027-04-23T00:10');
    await pressLatest(app);
    expect(app.store.getState().reminder).toMatchObject({
      requestedTab: 'Meds',
      highlightedDose: { id: 'x/2027-04-22/slot-0', date: '2027-04-22' },
    });
  });

  test('a snooze survives a restart', async () => {
    const app = await createReminderApp({
      os,
      medications: [{ ...MEDICATION_X, endDate: '2027-04-20' }],
    });
    await advanceTo(app, '2027-04-20T23:55');
    await pressLatest(app, 'snooze');
    await advanceTo(app, '2027-04-21T00:02');
    await bringToForeground(startProcess(app.device));
    expect(await listRingTimes(app, '2027-04-25T00:00')).toEqual([
      '2027-04-21T00:05',
    ]);
  });

  test.each([
    ['taken', []],
    ['snooze', ['2027-04-20T21:42']],
  ])(
    '%s on a one-off cancels its follow-up',
    async (actionId, expectedTimes) => {
      const app = await createReminderApp({
        os,
        medications: [buildOneOff('2027-04-20T21:30')],
      });
      await advanceTo(app, '2027-04-20T21:32');
      await pressLatest(app, actionId);
      expect(await listRingTimes(app, '2027-04-25T00:00')).toEqual(
        expectedTimes,
      );
    },
  );
});

test('a failed Taken stays on display and is reported', async () => {
  const app = await createReminderApp({
    os: 'android',
    medications: [MEDICATION_X],
  });
  await advanceTo(app, '2027-04-20T23:04');
  app.device.shouldFailWrite = () => true;
  await pressLatest(app, 'taken');
  expect(app.notifications.listDelivered()).toHaveLength(1);
  expect(app.store.getState().reminder.buttonResult).toBe('saveFailed');
});

test('the notification that launched the app navigates and logs nothing', async () => {
  const app = await createReminderApp({
    os: 'android',
    medications: [MEDICATION_X],
  });
  await advanceTo(app, '2027-04-20T23:04');
  const [{ notification }] =
    await app.notifications.platform.notifee.getDisplayedNotifications();
  app.notifications.settings.initialNotification = {
    notification,
    pressAction: { id: 'taken' },
  };
  const relaunchedApp = startProcess(app.device);
  await bringToForeground(relaunchedApp);
  expect(relaunchedApp.store.getState().reminder.requestedTab).toBe('Meds');
  expect(await app.repository.doseLogs.count()).toBe(0);
});

test('Taken logs nothing when iOS rings a one-off early after a flight east', async () => {
  const app = await createReminderApp({
    medications: [buildOneOff('2027-04-21T21:30')],
  });
  setTimeZone('Pacific/Auckland');
  await advanceTo(app, '2027-04-21T21:31');
  await pressLatest(app, 'taken');
  expect(app.store.getState().reminder.buttonResult).toBe('tooEarly');
  expect(await listRingTimes(app, '2027-04-23T00:00')).toContain(
    '2027-04-22T00:30',
  );
});
