import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { findCycleByDate, getCycleDay } from '../../src/domain/cycles/cycleDay';
import { toLocalDate } from '../../src/shared/dates/localDate';
import { setTimeZone } from '../support/timeZone';
import { CYCLES, MARCH_CYCLE, OPEN_CYCLE } from './fixtures';

test('28 March is DAY 28 of a cycle that starts on 1 March', () => {
  expect(getCycleDay(MARCH_CYCLE, '2027-03-28')).toBe(28);
});

test('a daylight-saving change does not shift DAY', () => {
  setTimeZone('America/New_York');
  expect(getCycleDay({ startDate: '2027-03-05' }, '2027-03-15')).toBe(11);
});

test('DAY is one more than the local days elapsed, in any zone and at any hour', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        'Asia/Tokyo',
        'America/New_York',
        'America/Santiago',
        'Australia/Lord_Howe',
        'Pacific/Honolulu',
      ),
      fc.nat(5000),
      fc.nat(400),
      fc.nat(23),
      (timeZone, startOffset, elapsedDays, hour) => {
        setTimeZone(timeZone);
        const startDate = toLocalDate(new Date(2020, 0, startOffset, 12));
        const date = toLocalDate(
          new Date(2020, 0, startOffset + elapsedDays, hour),
        );
        expect(getCycleDay({ startDate }, date)).toBe(elapsedDays + 1);
      },
    ),
  );
});

test.each([
  ['2027-02-28', undefined],
  ['2027-03-01', MARCH_CYCLE.id],
  ['2027-03-28', MARCH_CYCLE.id],
  ['2027-04-07', undefined],
  ['2028-01-01', OPEN_CYCLE.id],
])('the cycle containing %s is %s', (date, expectedId) => {
  expect(findCycleByDate(CYCLES, date)?.id).toBe(expectedId);
});
