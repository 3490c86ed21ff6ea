import { createRandom } from '../../../dev/sampleLog/random';
import { createTestDevice } from '../../support/testDevice';
import { setTimeZone } from '../../support/timeZone';
import {
  DAY_MS,
  DOSE_TIMES,
  formatDate,
  HOUR_MS,
  MINUTE_MS,
  setDoseLogged,
} from './courseModel';
import { createOracle } from './oracle';
import { addCourse, editCourse } from './userEdits';

export const PHONES = {
  iOS: { os: 'ios', maxDelayMs: 0 },
  Android: { os: 'android', maxDelayMs: 0 },
  'Android with inexact alarms': { os: 'android', maxDelayMs: 55 * MINUTE_MS },
};

/** All but Tokyo have a clock change within the following three weeks. */
const START_POINTS = [
  { timeZone: 'America/New_York', firstDate: '2027-02-22' },
  { timeZone: 'America/New_York', firstDate: '2027-10-18' },
  { timeZone: 'Europe/London', firstDate: '2027-03-08' },
  { timeZone: 'Europe/London', firstDate: '2027-10-11' },
  { timeZone: 'Asia/Tokyo', firstDate: '2027-12-12' },
];

const ATTENDED_MS = 14 * DAY_MS;
const MAX_OPEN_INTERVAL_MS = 72 * HOUR_MS;

/** Half of the openings fall within 40 minutes of a dose time, where the races are. */
const pickNextOpenTime = (random, now) => {
  const intervalMinutes = random.getInteger(
    1,
    60 * random.pickItem([1, 6, 12, 24, 72, 96]),
  );
  const openTime = now + intervalMinutes * MINUTE_MS;
  const doseTime = new Date(
    `${formatDate(openTime)}T${random.pickItem(DOSE_TIMES)}`,
  ).getTime();
  const nearDoseTime =
    doseTime + random.getInteger(-40 * MINUTE_MS, 40 * MINUTE_MS);
  return Math.min(
    random.getBoolean(0.5) && nearDoseTime > now ? nearDoseTime : openTime,
    now + MAX_OPEN_INTERVAL_MS,
  );
};

/**
 * One user on one phone. For two weeks the app is opened at least every 72 hours.
 * Then it stays closed for up to 30 days, or until the notice that asks for it to be opened.
 */
export const runScenario = async ({
  seed,
  phone: { os, maxDelayMs },
  createDriver,
}) => {
  // Separate generators give every driver the same courses, edits and openings.
  const [random, responseRandom, alarmRandom] = [1, 2, 3].map(stream =>
    createRandom(Math.imul(3 * seed + stream, 0x9e3779b1)),
  );
  const { timeZone, firstDate } = random.pickItem(START_POINTS);
  setTimeZone(timeZone);
  const startTime = Date.parse(firstDate) + random.getInteger(0, 19 * DAY_MS);
  // Android re-plans at each delivery, so a longer absence there would test nothing new.
  const endTime = startTime + ATTENDED_MS + (os === 'ios' ? 30 : 5) * DAY_MS;

  const device = await createTestDevice({ now: startTime, os });
  const { notifications } = device;
  Object.assign(notifications.settings, {
    isAppInForeground: false,
    hasExactAlarms: maxDelayMs === 0,
    getInexactDelayMs: () => alarmRandom.getInteger(0, maxDelayMs),
  });
  const app = createDriver(device);
  const courses = [];
  const failures = [];
  let responses = [];
  let now = startTime;
  let lastOpenTime = startTime;
  let nextOpenTime = startTime;
  let hasNoticeRung = false;

  const isAttended = () => now - lastOpenTime <= MAX_OPEN_INTERVAL_MS;
  const recordFailure = (type, detail) =>
    failures.push({
      type,
      isAttended: isAttended(),
      detail: `seed ${seed}, ${device.now}: ${detail}`,
    });

  const oracle = createOracle({
    courses,
    startTime,
    // An edit re-creates an overdue alarm, which can then be late a second time.
    maxDelayMs: maxDelayMs && 2 * HOUR_MS,
    expectedKinds: app.ringKinds,
    onFailure: recordFailure,
  });

  const openAndEdit = async () => {
    await app.openApp();
    const context = { app, random, courses, now, today: formatDate(now) };
    const stepCount = random.getInteger(0, 4);
    for (let step = 0; step < stepCount; step++) {
      await (random.getBoolean(0.45)
        ? addCourse(context)
        : editCourse(context));
      oracle.advanceTo(now);
    }
    if (random.getBoolean(0.4)) app.restartProcess();
    lastOpenTime = now;
    nextOpenTime =
      now < startTime + ATTENDED_MS ? pickNextOpenTime(random, now) : Infinity;
  };

  const handleRing = ring => {
    if (ring.body.startsWith('Open Koyori')) {
      if (isAttended()) recordFailure('notDue', ring.body);
      else hasNoticeRung = true;
      return;
    }
    const dose = oracle.checkRing(ring, now);
    const isAway = nextOpenTime - lastOpenTime > DAY_MS;
    const action = responseRandom.pickItem([
      'ignore',
      'dismiss',
      'default',
      ...ring.actions.map(({ id }) => id),
    ]);
    responses = responses.filter(({ id }) => id !== ring.id);
    if (dose && !isAway && action !== 'ignore')
      responses.push({
        id: ring.id,
        dose,
        action,
        time: now + responseRandom.getInteger(2, 2400) * 1000 - (now % 1000),
      });
  };

  const respondToRing = async ({ id, dose, action }) => {
    if (!notifications.listDelivered().some(entry => entry.id === id)) return;
    if (action === 'dismiss') return notifications.dismissNotification(id);
    if (action === 'taken') setDoseLogged(dose, true);
    if (action === 'snooze' && app.canSnooze)
      dose.snoozedUntil = now + 10 * MINUTE_MS;
    await notifications.pressNotification(id, action);
    oracle.advanceTo(now);
  };

  while (now < endTime && !hasNoticeRung) {
    now = Math.min(
      endTime,
      nextOpenTime,
      notifications.getNextFireTime(),
      ...responses.map(({ time }) => time),
    );
    device.now = new Date(now);
    oracle.advanceTo(now);
    (await notifications.deliverDue()).forEach(handleRing);
    for (const response of responses.filter(({ time }) => time === now))
      await respondToRing(response);
    responses = responses.filter(({ time }) => time > now);
    if (now === nextOpenTime) await openAndEdit();
  }

  device.database.close();
  return {
    courseCount: courses.length,
    dueCount: oracle.getDueCount(),
    failures,
  };
};
