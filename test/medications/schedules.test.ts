import { expect, test } from '@jest/globals';
import { previewUpcomingDoses } from '../../src/domain/medications/schedulePreview';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import {
  copyScheduleDraft,
  createScheduleDraft,
} from '../../src/features/medications/scheduleDraft';
import { scheduleSchema } from '../../src/features/medications/scheduleSchema';
import { formatSchedule } from '../../src/features/medications/scheduleWording';
import { buildMedication } from '../support/records';
import { createSlots } from './medicationApp';

const TUESDAY = '2027-04-20';

const parseSchedule = fields =>
  scheduleSchema.safeParse({ ...createScheduleDraft(TUESDAY), ...fields });

test.each([
  ['endBeforeStart', { endDate: '2027-04-19' }],
  ['noWeekday', { frequency: 'weekdays' }],
  ['noDoseDay', { frequency: 'weekdays', weekdays: [1], dayCountText: '3' }],
  ['outOfRange:1:90', { frequency: 'interval', intervalText: '0' }],
  ['notInteger', { frequency: 'interval', intervalText: '1.5' }],
  ['outOfRange:1:999', { dayCountText: '0' }],
  ['duplicateTime', { slots: createSlots('08:00', '08:00') }],
])('the error is %s for %j', (message, fields) => {
  expect(parseSchedule(fields).error.issues).toMatchObject([{ message }]);
});

test('a field that the frequency hides is not validated', () => {
  expect(
    parseSchedule({
      frequency: 'once',
      intervalText: '0',
      endDate: '2027-04-01',
    }).success,
  ).toBe(true);
});

test.each([
  ['daily', {}, ['04-20 08:00', '04-21 08:00', '04-22 08:00']],
  ['for ２ days', { dayCountText: '２' }, ['04-20 08:00', '04-21 08:00']],
  [
    'every 90 days',
    { frequency: 'interval', intervalText: '90' },
    ['04-20 08:00', '07-19 08:00', '10-17 08:00'],
  ],
  [
    'Mondays and Fridays',
    { frequency: 'weekdays', weekdays: [1, 5] },
    ['04-23 08:00', '04-26 08:00', '04-30 08:00'],
  ],
  [
    'a later first dose',
    { slots: createSlots('20:00', '08:00'), firstSlotIndex: 1 },
    ['04-20 20:00', '04-21 08:00', '04-21 20:00'],
  ],
  [
    'a one-off',
    { frequency: 'once', startDate: '2027-05-11' },
    ['05-11 08:00'],
  ],
  ['a past one-off', { frequency: 'once', slots: createSlots('00:30') }, []],
])('the preview at 07:00 lists the next doses of %s', (_, fields, expected) => {
  const doses = previewUpcomingDoses(
    parseSchedule(fields).data,
    null,
    new Date(`${TUESDAY}T07:00`),
  );
  expect(doses.map(({ date, time }) => `${date.slice(5)} ${time}`)).toEqual(
    expected,
  );
});

test.each([
  ['Every day at 08:00, from Tue, 20 Apr, with no end date.', {}],
  [
    'Every Fri, Sun at 08:00, from Tue, 20 Apr to Mon, 26 Apr.',
    { frequency: 'weekdays', weekdays: [0, 5], dayCountText: '7' },
  ],
  [
    'Once, on Tue, 20 Apr at 00:30. That is the night of Mon, 19 Apr, after midnight.',
    { frequency: 'once', slots: createSlots('00:30') },
  ],
])('the summary reads "%s"', (expected, fields) => {
  expect(
    formatSchedule(createLanguageFormatter('en'), parseSchedule(fields).data),
  ).toBe(expected);
});

test('a copied schedule starts today and keeps its length', () => {
  const template = buildMedication({
    startDate: '2027-03-03',
    endDate: '2027-03-07',
  });
  expect(
    scheduleSchema.parse(copyScheduleDraft(template, TUESDAY)),
  ).toMatchObject({ startDate: TUESDAY, endDate: '2027-04-24' });
});
