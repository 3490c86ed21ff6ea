import { describe, expect, test } from '@jest/globals';
import { readHomeSummary } from '../../src/features/home/homeSummary';
import { buildCycle, buildVisit } from '../support/records';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-04-20';
const ENDED_CYCLE = buildCycle({
  id: 'ended',
  startDate: '2027-03-01',
  endDate: '2027-03-28',
  outcome: 'negative',
});

const readSummary = async records => {
  const app = await createTestApp({
    records: { cycles: [buildCycle()], ...records },
  });
  return readHomeSummary(app.repository, TODAY);
};

test.each([
  ['noCycle', []],
  ['betweenCycles', [ENDED_CYCLE]],
  ['upcoming', [ENDED_CYCLE, buildCycle({ startDate: '2027-04-23' })]],
  [
    'current',
    [
      { ...ENDED_CYCLE, endDate: TODAY },
      buildCycle({ startDate: '2027-04-21' }),
    ],
  ],
])('derives the %s status from the cycles', async (kind, cycles) => {
  expect((await readSummary({ cycles })).cycleStatus.kind).toBe(kind);
});

describe('days since transfer', () => {
  const readDayCount = async (visitFields, cycles = [buildCycle()]) => {
    const visits = [
      buildVisit({ visitType: 'transfer', date: '2027-04-15', ...visitFields }),
    ];
    return (await readSummary({ cycles, visits })).cycleStatus
      .daysSinceTransfer;
  };

  test('count from the transfer date', async () => {
    expect(await readDayCount({ date: '2027-04-15' })).toBe(5);
  });

  test('ignore a planned transfer', async () => {
    expect(await readDayCount({ date: TODAY, isAppointment: true })).toBeNull();
  });

  test('ignore a transfer in an earlier cycle', async () => {
    expect(
      await readDayCount({ cycleId: 'ended', date: '2027-03-18' }, [
        ENDED_CYCLE,
        buildCycle(),
      ]),
    ).toBeNull();
  });

  test.each(['negative', 'pregnancyLoss'])(
    'are hidden once the outcome is %s',
    async outcome => {
      expect(await readDayCount({}, [buildCycle({ outcome })])).toBeNull();
    },
  );
});

describe('the next visit', () => {
  test('is the earliest planned one', async () => {
    const visits = [
      buildVisit({ id: 'later', date: '2027-04-22', time: '08:00' }),
      buildVisit({
        id: 'afternoon',
        date: TODAY,
        time: '15:00',
        isAppointment: true,
      }),
      buildVisit({
        id: 'morning',
        date: TODAY,
        time: '09:15',
        isAppointment: true,
      }),
    ];
    expect((await readSummary({ visits })).nextVisit.id).toBe('morning');
  });

  test('is not a visit already recorded today', async () => {
    expect(
      (await readSummary({ visits: [buildVisit({ date: TODAY })] })).nextVisit,
    ).toBeNull();
  });
});
