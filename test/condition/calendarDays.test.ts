import { expect, test } from '@jest/globals';
import {
  buildCalendarDays,
  splitIntoWeeks,
} from '../../src/domain/condition/calendarDays';
import { getCalendarMonthRange } from '../../src/shared/dates/localDate';
import { buildCycle } from '../support/records';

const buildDays = range =>
  buildCalendarDays(range, { cycles: [buildCycle()], logs: [], visits: [] });

test('only dates inside a cycle have a DAY', () => {
  const days = buildDays({ from: '2027-04-09', to: '2027-04-11' });
  expect(days.map(({ cycleDay }) => cycleDay)).toEqual([null, 1, 2]);
});

test.each([
  { date: '2027-02-01', firstWeekday: 1, columnIndex: 0, weekCount: 4 },
  { date: '2027-08-01', firstWeekday: 1, columnIndex: 6, weekCount: 6 },
  { date: '2027-08-01', firstWeekday: 0, columnIndex: 0, weekCount: 5 },
])(
  '$date is in column $columnIndex when weeks start on weekday $firstWeekday',
  ({ date, firstWeekday, columnIndex, weekCount }) => {
    const weeks = splitIntoWeeks(
      buildDays(getCalendarMonthRange(date)),
      firstWeekday,
    );
    expect(weeks[0][columnIndex].date).toBe(date);
    expect(weeks).toHaveLength(weekCount);
  },
);
