import { describe, expect, jest, test } from '@jest/globals';
import { logDose, undoDose } from '../../src/features/doses/doseActions';
import {
  deleteMedication,
  stopMedications,
} from '../../src/features/medications/medicationActions';
import { savePreferences } from '../../src/features/settings/preferences';
import { buildCycle, buildMedication, buildVisit } from '../support/records';
import {
  advanceTo,
  bringToForeground,
  buildOneOff,
  createReminderApp,
  listBodies,
  listRingTimes,
  saveRecords,
  MEDICATION_X,
  MEDICATION_Y,
} from './support';

const TONIGHTS_DOSE_ID = 'x/2027-04-20/slot-0';
const APPOINTMENT_RECORDS = {
  cycles: [buildCycle()],
  visits: [
    buildVisit({ date: '2027-04-22', time: '09:15', isAppointment: true }),
  ],
};

describe.each(['ios', 'android'])('on %s', os => {
  test('a one-off rings before, at and after its time, on its own day only', async () => {
    const app = await createReminderApp({
      os,
      now: '2027-05-10T12:00',
      medications: [buildOneOff('2027-05-11T21:30')],
    });
    expect(await advanceTo(app, '2027-05-20T00:00')).toMatchObject([
      {
        time: '2027-05-11T21:00',
        title: 'Not yet. Wait until 21:30',
        actions: [],
      },
      {
        time: '2027-05-11T21:30',
        body: 'Ovidrel · 250 µg · 21:30 · Tue, 11 May',
        actions: [{ title: 'Taken' }, { title: 'Remind me in 10 minutes' }],
      },
      { time: '2027-05-11T21:40', title: 'Still not recorded' },
    ]);
  });

  test('a dose logged early is silent tonight and rings tomorrow', async () => {
    const app = await createReminderApp({
      os,
      now: '2027-04-20T20:40',
      medications: [MEDICATION_X],
    });
    await app.runAction(logDose, { doseId: TONIGHTS_DOSE_ID, status: 'taken' });
    expect(await listRingTimes(app, '2027-04-22T00:00')).toEqual([
      '2027-04-21T21:00',
    ]);
  });

  test('Undo restores the reminder', async () => {
    const app = await createReminderApp({ os, medications: [MEDICATION_X] });
    await app.runAction(logDose, { doseId: TONIGHTS_DOSE_ID, status: 'taken' });
    await app.runAction(undoDose, TONIGHTS_DOSE_ID);
    expect(await listRingTimes(app, '2027-04-21T00:00')).toEqual([
      '2027-04-20T21:00',
    ]);
  });

  test('a medication added after its time first rings tomorrow', async () => {
    const app = await createReminderApp({
      os,
      now: '2027-04-20T21:05',
      medications: [MEDICATION_X],
    });
    await bringToForeground(app);
    expect(await listRingTimes(app, '2027-04-22T00:00')).toEqual([
      '2027-04-21T21:00',
    ]);
  });

  test.each([
    [
      'renaming',
      app =>
        saveRecords(app, { medications: [{ ...MEDICATION_X, name: 'Z' }] }),
    ],
    ['stopping', app => app.runAction(stopMedications, ['x'])],
    ['deleting', app => app.runAction(deleteMedication, 'x')],
  ])(
    '%s clears only that medication from the display',
    async (_, editMedication) => {
      const app = await createReminderApp({
        os,
        medications: [MEDICATION_X, MEDICATION_Y],
      });
      await advanceTo(app, '2027-04-20T21:05');
      await editMedication(app);
      expect(listBodies(app.notifications.listDelivered())).toEqual([
        'Y · 150 IU · 21:00',
      ]);
    },
  );

  test('deleting one medication leaves the other ringing', async () => {
    const app = await createReminderApp({
      os,
      medications: [MEDICATION_X, MEDICATION_Y],
    });
    await app.runAction(deleteMedication, 'x');
    expect(listBodies(await advanceTo(app, '2027-04-21T00:00'))).toEqual([
      'Y · 150 IU · 21:00',
    ]);
  });

  test('the sound switch changes only the sound', async () => {
    const app = await createReminderApp({ os, medications: [MEDICATION_X] });
    const [audibleTrigger] = app.notifications.listScheduled();
    await app.runAction(savePreferences, { soundEnabled: false });
    expect(audibleTrigger.hasSound).toBe(true);
    expect(app.notifications.listScheduled()).toEqual([
      { ...audibleTrigger, hasSound: false },
    ]);
  });

  test('a name that looks like HTML is shown as typed', async () => {
    const app = await createReminderApp({
      os,
      medications: [{ ...MEDICATION_X, name: '<b>A</b> &lt; B' }],
    });
    expect(listBodies(app.notifications.listScheduled())).toEqual([
      '<b>A</b> &lt; B · 150 IU · 21:00',
    ]);
  });

  test('a repeat that has an end states it', async () => {
    const app = await createReminderApp({
      os,
      medications: [{ ...MEDICATION_X, endDate: '2027-08-25' }],
    });
    expect(listBodies(app.notifications.listScheduled())).toEqual([
      'X · 150 IU · 21:00 · until 25 Aug',
      'Open Koyori to keep your reminders right',
    ]);
  });

  test('with names hidden, nothing handed to the system names a medication, route or clinic', async () => {
    const app = await createReminderApp({
      os,
      ...APPOINTMENT_RECORDS,
      medications: [buildMedication(), buildOneOff('2027-04-21T21:30')],
    });
    await advanceTo(app, '2027-04-21T09:00');
    await app.runAction(savePreferences, { hideMedicationNames: true });
    const { notifee } = app.notifications.platform;
    const notifications = [
      ...(await notifee.getTriggerNotifications()),
      ...(await notifee.getDisplayedNotifications()),
    ];
    expect(notifications).toHaveLength(5);
    expect(JSON.stringify(notifications)).not.toMatch(
      /Gonal|Ovidrel|IU|µg|injection|Aoba|monitoring/,
    );
  });

  test('a planned visit rings the evening before', async () => {
    const app = await createReminderApp({ os, ...APPOINTMENT_RECORDS });
    expect(await advanceTo(app, '2027-04-30T00:00')).toMatchObject([
      {
        time: '2027-04-21T19:00',
        title: 'Appointment tomorrow',
        body: 'Thu, 22 Apr · 09:15',
        actions: [],
      },
    ]);
  });

  test('cancelAll leaves nothing scheduled or displayed', async () => {
    const app = await createReminderApp({ os, medications: [MEDICATION_X] });
    await advanceTo(app, '2027-04-20T21:05');
    await app.services.reminders.cancelAll();
    expect([
      ...app.notifications.listScheduled(),
      ...app.notifications.listDelivered(),
    ]).toEqual([]);
  });
});

test('notifications follow the language setting', async () => {
  const app = await createReminderApp({ medications: [MEDICATION_X] });
  await app.runAction(savePreferences, { language: 'ja' });
  expect(app.notifications.listScheduled()).toMatchObject([
    { title: 'お薬の時間です', actions: [{}, { title: '10分後に再通知' }] },
  ]);
});

describe('notificationIds', () => {
  test('lists the triggers of the medication', async () => {
    const app = await createReminderApp({
      medications: [MEDICATION_X, MEDICATION_Y],
    });
    expect(await app.repository.medications.get('x')).toMatchObject({
      notificationIds: [app.notifications.listScheduled()[0].id],
    });
  });

  test('is emptied for a course that ended while the app was closed', async () => {
    const app = await createReminderApp({
      medications: [{ ...MEDICATION_X, endDate: '2027-04-22' }],
    });
    await advanceTo(app, '2027-05-20T12:00');
    await bringToForeground(app);
    expect(await app.repository.medications.get('x')).toMatchObject({
      notificationIds: [],
    });
  });

  test('is not written by a re-plan that changes nothing', async () => {
    const app = await createReminderApp({ medications: [MEDICATION_X] });
    app.device.shouldFailWrite = jest.fn();
    await bringToForeground(app);
    expect(app.device.shouldFailWrite).not.toHaveBeenCalled();
  });
});
