import { groups, sort } from 'd3-array';
import type { LocalDate } from '../../shared/dates/localDate';
import { parseVisitResults, type VisitResults } from './parseResults';
import {
  HORMONES,
  type FollicleReading,
  type Hormone,
  type HormoneReading,
  type HormoneUnit,
  type LiningReading,
} from './reading';

export type Dated<Value> = Value & { date: LocalDate };

/** Readings of one hormone that are comparable because they have one unit. */
export type HormoneSeries = {
  hormone: Hormone;
  unit: HormoneUnit | null;
  readings: Dated<HormoneReading>[];
};

/** Every list of readings is in date order. */
export type ResultSeries = {
  hormones: HormoneSeries[];
  follicles: Dated<FollicleReading>[];
  lining: Dated<LiningReading>[];
};

/** Spellings of the same unit: the number needs no conversion. */
const UNIT_SYNONYMS: Partial<Record<HormoneUnit, HormoneUnit>> = {
  'IU/L': 'mIU/mL',
  'mIU/L': 'µIU/mL',
};

const getCanonicalUnit = (unit: HormoneUnit | null): HormoneUnit | null =>
  unit && (UNIT_SYNONYMS[unit] ?? unit);

/** A missing unit is never assumed to equal a stated one. */
const groupByHormoneAndUnit = (
  readings: Dated<HormoneReading>[],
): HormoneSeries[] =>
  sort(
    groups(
      readings,
      ({ hormone, unit }) => `${hormone} ${getCanonicalUnit(unit)}`,
    ).map(([, seriesReadings]) => {
      const { hormone, unit } = seriesReadings[0]!;
      return { hormone, unit, readings: seriesReadings };
    }),
    ({ hormone }) => HORMONES.indexOf(hormone),
  );

export const buildResultSeries = (
  visits: readonly Dated<VisitResults>[],
): ResultSeries => {
  const readings = sort(visits, visit => visit.date).flatMap(visit =>
    parseVisitResults(visit).map(reading => ({
      ...reading,
      date: visit.date,
    })),
  );
  return {
    hormones: groupByHormoneAndUnit(
      readings.filter(reading => reading.kind === 'hormone'),
    ),
    follicles: readings.filter(reading => reading.kind === 'follicles'),
    lining: readings.filter(reading => reading.kind === 'lining'),
  };
};

export type ResultSummary = {
  /** One peak for each unit in which E2 was recorded; usually one in all. */
  peakE2Readings: HormoneReading[];
  latestLining: LiningReading | null;
};

/** `visits` are those of one cycle, in any order. */
export const summarizeResults = (
  visits: readonly Dated<VisitResults>[],
): ResultSummary => {
  const { hormones, lining } = buildResultSeries(visits);
  return {
    peakE2Readings: hormones
      .filter(({ hormone }) => hormone === 'E2')
      .map(({ readings }) =>
        readings.reduce((peak, reading) =>
          reading.value > peak.value ? reading : peak,
        ),
      ),
    latestLining: lining.at(-1) ?? null,
  };
};
