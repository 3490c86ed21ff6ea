import { describe, expect, test } from '@jest/globals';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { truncateShareText } from '../../src/domain/sharing/truncateShareText';
import { readCycleDetail } from '../../src/features/cycles/cycleDetail';
import { buildCycleShareText } from '../../src/features/cycles/cycleShareText';
import { createFormatter } from '../../src/features/localisation/formatter';
import {
  buildEmbryoEntry,
  buildExpense,
  buildMedication,
  buildPrescription,
  buildVisit,
} from '../support/records';
import { createTestApp } from '../support/testApp';
import { CYCLES, MARCH_CYCLE, OPEN_CYCLE } from './fixtures';

const TODAY = '2027-04-20';

const readDetail = async (records, cycleId = OPEN_CYCLE.id) => {
  const { repository } = await createTestApp({
    records: { cycles: CYCLES, ...records },
  });
  return readCycleDetail(repository, cycleId, TODAY);
};

describe('timeline', () => {
  test('a medication event on a day without a visit has its own entry', async () => {
    const medications = [
      buildMedication({
        startDate: '2027-02-22',
        active: false,
        stoppedAt: '2027-03-12T09:00',
      }),
    ];
    const { timeline } = await readDetail({ medications }, MARCH_CYCLE.id);
    expect(timeline).toMatchObject([
      {
        date: '2027-03-12',
        visit: null,
        medicationEvents: [{ type: 'stopped' }],
      },
    ]);
  });

  test('a medication event appears once on a day with two visits', async () => {
    const { timeline } = await readDetail({
      visits: [
        buildVisit({ id: 'afternoon', time: '15:00' }),
        buildVisit({ id: 'morning', time: '09:00' }),
      ],
      medications: [buildMedication()],
    });
    expect(timeline).toMatchObject([
      { key: 'morning', medicationEvents: [] },
      { key: 'afternoon', medicationEvents: [{ type: 'started' }] },
    ]);
  });

  test("a visit's cost is the sum of its expenses", async () => {
    const { visits } = await readDetail({
      visits: [buildVisit()],
      expenses: [
        buildExpense({ id: 'bill', visitId: 'visit' }),
        buildExpense({ id: 'fare', visitId: 'visit', amount: 640 }),
      ],
    });
    expect(visits).toMatchObject([{ cost: 5640 }]);
  });
});

describe('egg summary', () => {
  test('sums two retrievals', async () => {
    const { eggs } = await readDetail({
      visits: [
        buildVisit({ eggsRetrieved: 11, eggsMature: 9 }),
        buildVisit({ id: 'second', eggsRetrieved: 4 }),
      ],
      embryoEntries: [buildEmbryoEntry({ count: 3 })],
    });
    expect(eggs).toMatchObject({ retrieved: 15, mature: 9, frozen: 3 });
  });

  test('distinguishes 0 from a blank count', async () => {
    const { eggs } = await readDetail({
      visits: [buildVisit({ eggsRetrieved: 0 })],
    });
    expect(eggs).toMatchObject({ retrieved: 0, mature: null });
  });

  test('ignores a planned visit', async () => {
    const { eggs } = await readDetail({
      visits: [buildVisit({ date: '2027-04-25', eggsRetrieved: 5 })],
      embryoEntries: [buildEmbryoEntry()],
    });
    expect(eggs).toMatchObject({ retrieved: null, frozen: null });
  });
});

describe('share text', () => {
  const formatter = createFormatter('en', DEFAULT_SETTINGS);
  const retrieval = buildVisit({
    date: '2027-04-19',
    visitType: 'retrieval',
    procedures: ['eggRetrieval', 'icsi'],
    eggsRetrieved: 11,
    results: 'E2 1,480',
    note: 'Sore afterwards',
  });
  const buildText = async ({
    includeDetails = false,
    otherVisits = [],
    medication = buildMedication(),
  }) => {
    const detail = await readDetail({
      visits: [retrieval, ...otherVisits],
      embryoEntries: [buildEmbryoEntry({ count: 2 })],
      prescriptions: [
        buildPrescription({ name: 'Cabergoline', dose: 1, unit: 'tablet' }),
      ],
      expenses: [
        buildExpense({
          cycleId: OPEN_CYCLE.id,
          visitId: 'visit',
          amount: 86_400,
        }),
      ],
      medications: [medication],
    });
    return buildCycleShareText(formatter, detail, {
      today: TODAY,
      includeDetails,
    });
  };

  test('lists the cycle without notes or results by default', async () => {
    expect((await buildText({})).split('\n')).toEqual([
      'Cycle 2 · IVF',
      'From 10 Apr 2027 · Ongoing',
      'Cycle total: ¥86,400',
      'Eggs 11 · Frozen 2',
      'Day-5 embryo 4AA × 2 · Frozen',
      'Medications: Gonal-f',
      '',
      'DAY 3 · 12 Apr · Medication',
      'Gonal-f 150 IU started',
      '',
      'DAY 10 · 19 Apr · Egg retrieval · ¥86,400',
      'Egg retrieval, ICSI',
      'Prescribed: Cabergoline 1 tablet',
    ]);
  });

  test('names a prescription once when it starts on the day of its visit', async () => {
    const medication = buildMedication({
      name: 'Cabergoline',
      dose: 1,
      unit: 'tablet',
      startDate: retrieval.date,
    });
    expect(await buildText({ medication })).toMatch(
      /ICSI\nCabergoline 1 tablet started$/,
    );
  });

  test('adds notes and results when details are included', async () => {
    expect(await buildText({ includeDetails: true })).toContain(
      'E2 1,480\nSore afterwards',
    );
  });

  test('a truncated cycle keeps its total and embryos', async () => {
    const otherVisits = Array.from({ length: 90 }, (_, index) =>
      buildVisit({ id: `scan-${index}` }),
    );
    expect(truncateShareText(await buildText({ otherVisits }))).toMatch(
      /Cycle total: ¥86,400.*4AA × 2.*…$/s,
    );
  });
});
