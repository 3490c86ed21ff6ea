import { expect, test } from '@jest/globals';
import {
  isBeforeNoon,
  selectCurrentDoses,
  selectNextDoses,
} from '../../src/domain/doses/currentDoses';
import { listCycleCourses } from '../../src/domain/doses/cycleCourses';
import { listDoses } from '../../src/domain/doses/doses';
import { formatCountdown } from '../../src/features/doses/doseWording';
import {
  readDoseHistory,
  readUpcomingDoses,
} from '../../src/features/doses/readDoses';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { createMedicationApp, createSlots } from '../medications/medicationApp';
import { buildCycle, buildDoseLog, buildMedication } from '../support/records';

const RANGE = { from: '2027-04-12', to: '2027-04-13' };
const TWICE_DAILY = buildMedication({ times: ['08:00', '21:00'] });

const listLastNightTimes = (time, logs = []) =>
  selectCurrentDoses(
    listDoses([TWICE_DAILY], logs, RANGE),
    '2027-04-13',
    isBeforeNoon(new Date(`2027-04-13T${time}`)),
  ).lastNight.map(dose => dose.time);

test("last night's unlogged dose is offered until noon", () => {
  expect(listLastNightTimes('11:59')).toEqual(['21:00']);
  expect(listLastNightTimes('12:00')).toEqual([]);
});

test.each([
  ['2027-04-12T21:05', []],
  ['2027-04-13T07:00', ['21:00']],
])(
  "with last night's dose logged at %s, the morning lists %j",
  (loggedAt, expected) => {
    const log = buildDoseLog({
      slotId: 'slot-1',
      time: '21:00',
      loggedAt: new Date(loggedAt).toISOString(),
    });
    expect(listLastNightTimes('07:01', [log])).toEqual(expected);
  },
);

test("a stopped medication's unlogged dose is not offered", () => {
  const medication = buildMedication({
    active: false,
    stoppedAt: '2027-04-13T10:00',
  });
  const doses = listDoses([medication], [], RANGE);
  expect(selectCurrentDoses(doses, '2027-04-13', true).today).toEqual([]);
});

test('two medications at one time are logged apart', () => {
  const medications = [buildMedication(), buildMedication({ id: 'other' })];
  expect(
    listDoses(medications, [buildDoseLog()], RANGE).slice(0, 2),
  ).toMatchObject([
    { medicationId: 'medication', status: 'taken' },
    { medicationId: 'other', status: 'pending' },
  ]);
});

test('a snooze is dropped when its dose moves to a later time', () => {
  const log = buildDoseLog({
    status: 'pending',
    snoozedUntil: new Date('2027-04-12T08:10').toISOString(),
  });
  const [dose] = listDoses(
    [buildMedication({ times: ['11:00'] })],
    [log],
    RANGE,
  );
  expect(dose).toMatchObject({ time: '11:00', snoozedUntil: null });
});

test.each([
  ['07:00', '08:00'],
  ['08:59', '08:00'],
  ['09:00', '21:00'],
])('at %s the countdown shows the %s dose', (now, time) => {
  const doses = listDoses([TWICE_DAILY], [], RANGE);
  expect(selectNextDoses(doses, new Date(`2027-04-12T${now}`))).toMatchObject([
    { time },
  ]);
});

test('the countdown omits a dose that was taken early', async () => {
  const app = await createMedicationApp('2027-04-20T07:40');
  await app.recordDose();
  const doses = await readUpcomingDoses(app.repository, '2027-04-20');
  expect(selectNextDoses(doses, app.device.now)).toMatchObject([
    { date: '2027-04-21' },
  ]);
});

test('upcoming doses include a course that starts months later', async () => {
  const app = await createMedicationApp('2027-04-20T12:00', {
    startDate: '2027-09-01',
  });
  const [dose] = await readUpcomingDoses(app.repository, '2027-04-20');
  expect(dose.date).toBe('2027-09-01');
});

test.each([
  ['en', '2027-04-20T18:50', 'in 2 h 10 min'],
  ['en', '2027-04-20T20:00', 'in 1 h'],
  ['en', '2027-04-19T17:55', 'in 1 day 3 h'],
  ['en', '2027-04-20T21:00', 'Now'],
  ['en', '2027-04-20T21:05', '5 min ago'],
  ['ja', '2027-04-20T18:50', 'あと2時間10分'],
])('the %s countdown to 21:00 at %s reads "%s"', (language, now, expected) => {
  const scheduledAt = new Date('2027-04-20T21:00').toISOString();
  expect(
    formatCountdown(
      createLanguageFormatter(language),
      scheduledAt,
      new Date(now),
    ),
  ).toBe(expected);
});

test('three unopened days at three a day leave nine unrecorded doses', async () => {
  const app = await createMedicationApp('2027-04-20T07:00', {
    slots: createSlots('08:00', '14:00', '20:00'),
  });
  const { doses } = await readDoseHistory(app.repository, '2027-04-22', 30);
  expect(doses.map(({ status }) => status)).toEqual(Array(9).fill('pending'));
});

test('a page of history holds only the latest days, newest first', async () => {
  const app = await createMedicationApp('2027-04-20T12:00', {
    startDate: '2026-01-01',
  });
  const { doses, hasMore } = await readDoseHistory(
    app.repository,
    '2027-04-20',
    10,
  );
  expect([doses[0].date, doses.at(-1).date]).toEqual([
    '2027-04-20',
    '2027-04-07',
  ]);
  expect(hasMore).toBe(true);
});

test('history continues past a year without medication', async () => {
  const app = await createMedicationApp('2026-01-01T07:00', {
    dayCountText: '5',
  });
  const { doses, hasMore } = await readDoseHistory(
    app.repository,
    '2027-04-20',
    30,
  );
  expect(doses).toHaveLength(5);
  expect(hasMore).toBe(false);
});

test("a course's bar separates taken days from scheduled ones", () => {
  const logs = ['2027-04-12', '2027-04-13'].map(date => buildDoseLog({ date }));
  const doses = listDoses([buildMedication()], logs, {
    from: '2027-04-10',
    to: '2027-04-16',
  });
  expect(listCycleCourses(buildCycle(), doses)[0].spans).toEqual([
    { firstDay: 3, lastDay: 4, isTaken: true },
    { firstDay: 5, lastDay: 7, isTaken: false },
  ]);
});
