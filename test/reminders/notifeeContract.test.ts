// notifee's own validators check what the adapter sends, independently of the stand-in.
import { expect, jest, test } from '@jest/globals';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIosCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateIosNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_SMALL_ICON } from '../../src/services/reminders/notifeeMapping';
import { buildCycle, buildMedication, buildVisit } from '../support/records';
import { buildOneOff, createReminderApp, saveRecords } from './support';

const CONTRACTS = {
  ios: {
    setupMethod: 'setNotificationCategories',
    validateSetup: validateIosCategory,
    validateOptions: validateIosNotification,
  },
  android: {
    setupMethod: 'createChannels',
    validateSetup: validateAndroidChannel,
    validateOptions: validateAndroidNotification,
  },
};

test.each([
  ['ios', true],
  ['ios', false],
  ['android', true],
  ['android', false],
])(
  'notifee accepts each kind of reminder on %s with soundEnabled %s',
  async (os, soundEnabled) => {
    const { setupMethod, validateSetup, validateOptions } = CONTRACTS[os];
    // validateTrigger compares timestamps with the real clock.
    const app = await createReminderApp({ os, now: '2099-04-20T12:00' });
    const { notifee } = app.notifications.platform;
    const setupSpy = jest.spyOn(notifee, setupMethod);
    await saveRecords(app, {
      preferences: [{ id: 'soundEnabled', value: soundEnabled }],
      medications: [
        buildMedication({ endDate: '2099-12-01' }),
        buildOneOff('2099-04-21T21:30'),
      ],
      cycles: [buildCycle()],
      visits: [buildVisit({ date: '2099-04-23' })],
    });

    const triggers = await notifee.getTriggerNotifications();
    expect(triggers).toHaveLength(6);
    expect(() => {
      setupSpy.mock.lastCall[0].forEach(validateSetup);
      for (const { notification, trigger } of triggers) {
        validateOptions(notification[os]);
        validateTrigger(trigger);
      }
    }).not.toThrow();
  },
);

test('the Android project ships the small icon', () => {
  const resourceNames = readdirSync(
    path.join(__dirname, '../../android/app/src/main/res'),
    { recursive: true },
  ).map(fileName => path.parse(fileName).name);
  expect(resourceNames).toContain(ANDROID_SMALL_ICON);
});
