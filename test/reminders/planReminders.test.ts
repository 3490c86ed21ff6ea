import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { planReminders } from '../../src/domain/reminders/planReminders';
import { shiftDate, toLocalDateTime } from '../../src/shared/dates/localDate';
import { buildMedication, buildVisit } from '../support/records';
import { buildOneOff } from './support';

const listTimes = timeCount =>
  Array.from({ length: timeCount }, (_, index) => `${index + 10}:30`);

/** Each reminder as "kind local-date-time". */
const describePlan = (medications, plannedVisits = []) =>
  planReminders(
    { medications, doseLogs: [], plannedVisits },
    new Date('2027-04-20T12:00'),
  ).map(({ kind, dueAt }) => `${kind} ${toLocalDateTime(new Date(dueAt))}`);

test('an ordinary daily medication is one repeat for each time', () => {
  expect(
    describePlan([buildMedication({ times: ['08:00', '21:00'] })]),
  ).toEqual(['daily 2027-04-20T21:00', 'daily 2027-04-21T08:00']);
});

test('a course that starts later has no repeat', () => {
  const plan = describePlan([buildMedication({ startDate: '2027-04-23' })]);
  expect(plan[0]).toBe('due 2027-04-23T08:00');
  expect(plan.join()).not.toContain('daily');
});

test('a course whose remaining doses fit is all one-shots, with no notice', () => {
  const plan = describePlan([buildMedication({ endDate: '2027-04-30' })]);
  expect(plan).toHaveLength(10);
  expect(plan.at(-1)).toBe('due 2027-04-30T08:00');
});

test('a long course stays a repeat, with the notice after its last ring', () => {
  expect(describePlan([buildMedication({ endDate: '2027-08-25' })])).toEqual([
    'daily 2027-04-21T08:00',
    'expiry 2027-08-25T08:01',
  ]);
});

test('the course that ends soonest is expanded first', () => {
  const plan = describePlan([
    buildMedication({ id: 'later', times: ['09:00'], endDate: '2027-05-25' }),
    buildMedication({ id: 'sooner', endDate: '2027-05-20' }),
  ]);
  expect(plan.filter(entry => entry.startsWith('daily'))).toEqual([
    'daily 2027-04-21T09:00',
  ]);
});

test('the notice follows the last one-shot that fits', () => {
  const plan = describePlan([
    buildMedication({ frequency: 'interval', intervalDays: 2 }),
  ]);
  expect(plan).toHaveLength(50);
  expect(plan.slice(-2)).toEqual([
    'due 2027-07-27T08:00',
    'expiry 2027-07-27T08:01',
  ]);
});

test('a sparse course that outlasts the planning horizon ends with the notice', () => {
  const plan = describePlan([
    buildMedication({ frequency: 'interval', intervalDays: 90 }),
  ]);
  expect(plan.slice(-2)).toEqual([
    'due 2028-04-06T08:00',
    'expiry 2028-04-06T08:01',
  ]);
});

test('a later one-off and appointment take priority over later recurring doses', () => {
  const plan = describePlan(
    [
      buildMedication({ startDate: '2027-04-22', times: listTimes(8) }),
      buildOneOff('2027-05-11T21:30'),
    ],
    [buildVisit({ date: '2027-05-13' })],
  );
  expect(plan.slice(-4)).toEqual([
    'advance 2027-05-11T21:00',
    'due 2027-05-11T21:30',
    'followUp 2027-05-11T21:40',
    'appointment 2027-05-12T19:00',
  ]);
});

test('a planned dose change prevents a repeat, which would announce the old amount', () => {
  const pastRegimens = [{ ...buildMedication(), untilDate: '2027-04-30' }];
  expect(
    describePlan([buildMedication({ dose: 225, pastRegimens })]).join(),
  ).not.toContain('daily');
});

test('more repeats than triggers still leave room for the notice', () => {
  const medications = ['a', 'b', 'c', 'd', 'e'].map(id =>
    buildMedication({ id, times: listTimes(12) }),
  );
  const plan = describePlan(medications);
  expect(plan).toHaveLength(50);
  expect(plan).toContain('expiry 2027-04-20T21:30');
});

test('a plan has at most 50 triggers, all in the future', () => {
  const courseArbitrary = fc.record({
    frequency: fc.constantFrom('daily', 'interval'),
    intervalDays: fc.integer({ min: 1, max: 9 }),
    times: fc.integer({ min: 1, max: 12 }).map(listTimes),
    startDate: fc.nat(20).map(days => shiftDate('2027-04-10', days)),
    endDate: fc.option(fc.nat(80).map(days => shiftDate('2027-04-30', days))),
  });
  fc.assert(
    fc.property(fc.array(courseArbitrary, { maxLength: 7 }), courses => {
      const plan = describePlan(
        courses.map((course, index) =>
          buildMedication({ ...course, id: `${index}` }),
        ),
      );
      expect(plan.length).toBeLessThanOrEqual(50);
      expect(
        plan.filter(entry => entry.split(' ')[1] <= '2027-04-20T12:00'),
      ).toEqual([]);
    }),
    { numRuns: 40 },
  );
});
