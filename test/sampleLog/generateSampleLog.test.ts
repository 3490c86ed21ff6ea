import { describe, expect, test } from '@jest/globals';
import { generateSampleLog } from '../../dev/sampleLog/generateSampleLog';
import { findCycleByDate, getCycleDay } from '../../src/domain/cycles/cycleDay';
import { listScheduledDoses } from '../../src/domain/doses/schedule';
import { RECORD_SCHEMAS, TABLE_NAMES } from '../../src/domain/records/tables';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-04-20';

const generateLog = (options = {}) =>
  generateSampleLog({
    now: new Date(`${TODAY}T12:00`),
    seed: 1,
    monthCount: 18,
    language: 'en',
    ...options,
  });

describe.each([
  { monthCount: 18, seed: 1, language: 'en' },
  { monthCount: 4, seed: 7, language: 'ja' },
  { monthCount: 180, seed: 42, language: 'ja' },
])('$monthCount months from seed $seed in $language', options => {
  const log = generateLog(options);

  test('every row passes its record schema', () => {
    const invalidRows = TABLE_NAMES.flatMap(table => {
      const schema = RECORD_SCHEMAS[table].strict();
      return log[table].filter(row => !schema.safeParse(row).success);
    });
    expect(invalidRows).toEqual([]);
  });

  test('every row is stored under the key constraints', async () => {
    const { repository } = await createTestApp({ records: log });
    for (const table of TABLE_NAMES.filter(name => name !== 'preferences'))
      expect(await repository[table].count()).toBe(log[table].length);
  });

  test('cycles are numbered in order and never overlap', () => {
    log.cycles.slice(1).forEach((cycle, previousIndex) => {
      expect(cycle.number).toBe(previousIndex + 2);
      expect(cycle.startDate > log.cycles[previousIndex].endDate).toBe(true);
    });
  });

  test('visits and expenses belong to the cycle containing their date', () => {
    const misplacedRows = [...log.visits, ...log.expenses].filter(
      ({ date, cycleId }) => findCycleByDate(log.cycles, date)?.id !== cycleId,
    );
    expect(misplacedRows).toEqual([]);
  });

  test('no frozen entry supplies more embryos than it holds', () => {
    const overdrawnEntries = log.embryoEntries.filter(
      ({ id, count }) =>
        log.embryoEntries.filter(entry => entry.sourceEntryId === id).length >
        count,
    );
    expect(overdrawnEntries).toEqual([]);
  });

  test('every dose log belongs to a scheduled dose', () => {
    const range = { from: log.cycles[0].startDate, to: TODAY };
    const doseIds = new Set(
      log.medications
        .flatMap(medication => listScheduledDoses(medication, range))
        .map(({ id }) => id),
    );
    expect(log.doseLogs.filter(({ id }) => !doseIds.has(id))).toEqual([]);
  });

  test('today is DAY 9', () => {
    expect(getCycleDay(log.cycles.at(-1), TODAY)).toBe(9);
  });

  test('the only future row is an appointment tomorrow', () => {
    const futureRows = Object.values(log)
      .flat()
      .filter(({ date }) => date > TODAY);
    expect(futureRows).toMatchObject([
      { date: '2027-04-21', isAppointment: true },
    ]);
  });
});

test.each([
  ['07:00', []],
  ['08:00', ['08:00']],
  ['23:00', ['08:00']],
])('at %s, the doses logged today are %j', (time, expectedTimes) => {
  const { doseLogs } = generateLog({ now: new Date(`${TODAY}T${time}`) });
  const todayLogs = doseLogs.filter(({ date }) => date === TODAY);
  expect(todayLogs.map(doseLog => doseLog.time)).toEqual(expectedTimes);
});

test('the seed determines the log', () => {
  expect(generateLog({ seed: 2 })).toEqual(generateLog({ seed: 2 }));
  expect(generateLog({ seed: 2 })).not.toEqual(generateLog({ seed: 3 }));
});

test('180 months hold about ten times the rows of 18', () => {
  const countRows = monthCount =>
    Object.values(generateLog({ monthCount })).flat().length;
  expect(countRows(180) / countRows(18)).toBeCloseTo(10, 0);
});
