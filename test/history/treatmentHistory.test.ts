import { expect, test } from '@jest/globals';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import {
  buildHistoryShareText,
  formatMeasures,
} from '../../src/features/history/historyWording';
import { readTreatmentHistory } from '../../src/features/history/treatmentHistory';
import { createFormatter } from '../../src/features/localisation/formatter';
import {
  buildCycle,
  buildDoseLog,
  buildEmbryoEntry,
  buildExpense,
  buildMedication,
  buildVisit,
} from '../support/records';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-06-01';

const formatter = createFormatter('en', DEFAULT_SETTINGS);

const RECORDS = {
  cycles: [
    buildCycle({ endDate: '2027-05-07', outcome: 'embryosFrozen' }),
    buildCycle({
      id: 'fet',
      number: 2,
      startDate: '2027-05-08',
      treatmentType: 'FET',
    }),
  ],
  visits: [
    buildVisit({
      id: 'firstScan',
      results: 'E2 1,480',
      follicleResults: 'EM 7.8',
    }),
    buildVisit({
      id: 'secondScan',
      date: '2027-04-18',
      results: 'E2 990',
      follicleResults: 'EM 9.5',
    }),
    buildVisit({
      date: '2027-04-22',
      visitType: 'retrieval',
      eggsRetrieved: 11,
      eggsFertilised: 6,
    }),
    buildVisit({
      id: 'transfer',
      cycleId: 'fet',
      date: '2027-05-26',
      visitType: 'transfer',
    }),
  ],
  embryoEntries: [
    buildEmbryoEntry({ count: 3 }),
    buildEmbryoEntry({
      id: 'thawed',
      visitId: 'transfer',
      status: 'transferred',
      fromStorage: true,
    }),
  ],
  medications: [buildMedication({ endDate: '2027-04-14' })],
  doseLogs: [
    buildDoseLog(),
    buildDoseLog({ date: '2027-04-13', dose: 225 }),
    buildDoseLog({ date: '2027-04-14', status: 'skipped', takenAt: null }),
  ],
  expenses: [buildExpense({ cycleId: 'cycle', amount: 124_820 })],
};

const readHistory = async (today = TODAY, overrides = {}) => {
  const { repository } = await createTestApp({
    records: { ...RECORDS, ...overrides },
  });
  return readTreatmentHistory(repository, today);
};

test('retrievals, transfers and embryos left are counted across cycles', async () => {
  expect((await readHistory()).totals).toEqual({
    retrievals: 1,
    transfers: 1,
    embryosLeft: 2,
  });
});

test('a planned transfer is not counted', async () => {
  expect((await readHistory('2027-05-25')).totals).toMatchObject({
    transfers: 0,
    embryosLeft: 3,
  });
});

test('a cycle that has not started is not counted', async () => {
  expect((await readHistory('2027-05-07')).treatmentCounts).toEqual([
    { treatmentType: 'IVF', count: 1 },
  ]);
});

test("the comparison shows a cycle's own values", async () => {
  const { summaries } = await readHistory();
  expect(formatMeasures(formatter, summaries[1])).toEqual({
    outcome: ['Embryos frozen'],
    eggs: ['Eggs 11', 'Fertilised 6', 'Frozen 3'],
    transferred: [],
    peakE2: ['1,480'],
    lining: ['9.5 mm'],
    medications: ['Gonal-f 375 IU'],
    cost: ['¥124,820'],
  });
});

test('E2 has a separate peak in each unit', async () => {
  const visits = ['E2 900 pg/mL', 'E2 1200 pmol/L', 'E2 400 pg/mL'].map(
    results => buildVisit({ id: results, results }),
  );
  const { summaries } = await readHistory(TODAY, { visits, embryoEntries: [] });
  expect(formatMeasures(formatter, summaries[1]).peakE2).toEqual([
    '900 pg/mL',
    '1,200 pmol/L',
  ]);
});

const buildText = async includeDetails =>
  buildHistoryShareText(formatter, await readHistory(), {
    today: TODAY,
    includeDetails,
  });

test('the share text opens with the totals', async () => {
  expect((await buildText(false)).split('\n', 6)).toEqual([
    'Treatment history',
    'IVF × 1 · FET × 1',
    'Retrievals: 1',
    'Transfers: 1',
    'Embryos left: 2',
    'Day-5 embryo 4AA × 2',
  ]);
});

test('the share text has results only when details are included', async () => {
  expect(await buildText(false)).not.toMatch(/E2|lining/);
  expect(await buildText(true)).toContain(
    'Peak E2: 1,480\nLast lining: 9.5 mm',
  );
});
