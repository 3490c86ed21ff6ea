import { expect, test } from '@jest/globals';
import {
  buildResultSeries,
  summarizeResults,
} from '../../src/domain/results/resultSeries';
import { formatReadingValue } from '../../src/features/results/formatReading';
import { shiftDate } from '../../src/shared/dates/localDate';
import { buildVisit } from '../support/records';

const buildDailyVisits = (...texts) =>
  texts.map((results, index) =>
    buildVisit({ date: shiftDate('2027-04-12', index), results }),
  );

const listHormoneLines = visits =>
  buildResultSeries(visits).hormones.map(({ readings }) =>
    readings.map(({ value }) => value),
  );

test('values in different units never share a line', () => {
  const visits = buildDailyVisits(
    'E2 38 pg/mL',
    'E2 2200 pmol/L',
    'E2 1480 pg/mL',
  );
  expect(listHormoneLines(visits)).toEqual([[38, 1480], [2200]]);
});

test('a value without a unit does not join a line that has one', () => {
  expect(listHormoneLines(buildDailyVisits('E2 38 pg/mL', 'E2 2200'))).toEqual([
    [38],
    [2200],
  ]);
});

test('IU/L and mIU/mL are one unit', () => {
  expect(
    listHormoneLines(buildDailyVisits('LH 4 IU/L', 'LH 2 mIU/mL')),
  ).toEqual([[4, 2]]);
});

test('peak E2 is reported for each unit', () => {
  const visits = buildDailyVisits(
    'E2 1480 pg/mL',
    'E2 900 pg/mL',
    'E2 2200 pmol/L',
  );
  expect(
    summarizeResults(visits).peakE2Readings.map(formatReadingValue),
  ).toEqual(['1,480 pg/mL', '2,200 pmol/L']);
});

test('the latest lining goes by date, not by size or input order', () => {
  const visits = buildDailyVisits('EM 11', 'EM 9.5', 'E2 300').reverse();
  expect(summarizeResults(visits).latestLining.value).toBe(9.5);
});

test('visits without results have an empty summary', () => {
  expect(summarizeResults([buildVisit()])).toEqual({
    peakE2Readings: [],
    latestLining: null,
  });
});
