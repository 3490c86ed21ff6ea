import { describe, expect, test } from '@jest/globals';
import { isDateTimeZoneStale } from '../../src/features/reminders/timeZone';
import { readPreferences } from '../../src/features/settings/preferences';
import { buildMedication } from '../support/records';
import { setTimeZone } from '../support/timeZone';
import {
  advanceTo,
  bringToForeground,
  buildOneOff,
  createReminderApp,
  listRingTimes,
} from './support';

describe.each(['ios', 'android'])('on %s', os => {
  test.each([
    ['02:30', '2027-03-13', ['2027-03-14T03:30', '2027-03-15T02:30']],
    ['01:30', '2027-11-06', ['2027-11-07T01:30', '2027-11-08T01:30']],
    ['21:00', '2027-03-13', ['2027-03-13T21:00', '2027-03-14T21:00']],
    ['21:00', '2027-11-06', ['2027-11-06T21:00', '2027-11-07T21:00']],
  ])(
    '%s rings once a day across the New York clock change after %s',
    async (time, date, expectedTimes) => {
      setTimeZone('America/New_York');
      const medications = [
        buildMedication({ times: [time], startDate: '2027-03-01' }),
      ];
      const app = await createReminderApp({
        os,
        now: `${date}T12:00`,
        medications,
      });
      expect(await listRingTimes(app, expectedTimes.at(-1))).toEqual(
        expectedTimes,
      );
    },
  );

  const travelToHonolulu = async medications => {
    const app = await createReminderApp({ os, medications });
    setTimeZone('Pacific/Honolulu');
    await bringToForeground(app);
    return app;
  };

  test('a daily dose follows the local clock in a new zone', async () => {
    const app = await travelToHonolulu([buildMedication()]);
    expect(await listRingTimes(app, '2027-04-21T00:00')).toEqual([
      '2027-04-20T08:00',
    ]);
  });

  test('a one-off keeps its instant in a new zone', async () => {
    const app = await travelToHonolulu([buildOneOff('2027-04-21T21:30')]);
    const [, dueRing] = await advanceTo(app, '2027-04-23T00:00');
    expect(dueRing).toMatchObject({
      time: '2027-04-21T02:30',
      body: 'Ovidrel · 250 µg · 02:30 · Wed, 21 Apr',
    });
  });

  test('the previous zone is stored for the notice', async () => {
    const app = await travelToHonolulu([buildMedication()]);
    expect(await readPreferences(app.repository)).toMatchObject({
      timeZone: 'Pacific/Honolulu',
      previousTimeZone: 'Asia/Tokyo',
    });
  });
});

test('a one-off that causes the first re-plan in a new zone stays on display', async () => {
  const app = await createReminderApp({
    os: 'android',
    now: '2027-04-21T21:10',
    medications: [buildOneOff('2027-04-21T21:30')],
  });
  setTimeZone('Pacific/Honolulu');
  await advanceTo(app, '2027-04-21T02:31');
  expect(app.notifications.listDelivered()).toHaveLength(1);
});

test.each([
  ['Asia/Tokyo', false],
  ['Asia/Seoul', false],
  ['Pacific/Honolulu', true],
])(
  'with Date in Tokyo and the system in %s, stale is %s',
  (systemTimeZone, expected) => {
    expect(
      isDateTimeZoneStale(new Date('2027-04-20T00:05'), systemTimeZone),
    ).toBe(expected);
  },
);
