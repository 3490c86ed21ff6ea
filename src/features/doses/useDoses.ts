import type { UseQueryResult } from '@tanstack/react-query';
import {
  getCycleDoseRange,
  listCycleCourses,
  type CycleCourse,
} from '../../domain/doses/cycleCourses';
import type { Dose } from '../../domain/doses/doses';
import type { Cycle } from '../../domain/records/cycle';
import { shiftDate } from '../../shared/dates/localDate';
import { useToday } from '../clock/useClock';
import { useStoredQuery } from '../data/useStoredQuery';
import {
  DOSE_TABLES,
  readDose,
  readDoseHistory,
  readDoses,
  readUpcomingDoses,
  type DoseHistory,
} from './readDoses';

/** The doses of yesterday and today. */
export const useRecentDoses = (): UseQueryResult<Dose[]> => {
  const today = useToday();
  return useStoredQuery({
    key: ['recentDoses', today],
    tables: DOSE_TABLES,
    read: tables =>
      readDoses(tables, { from: shiftDate(today, -1), to: today }),
  });
};

export const useDose = (doseId: string): UseQueryResult<Dose | null> =>
  useStoredQuery({
    key: ['dose', doseId],
    tables: DOSE_TABLES,
    read: tables => readDose(tables, doseId),
  });

export const useUpcomingDoses = (): UseQueryResult<Dose[]> => {
  const today = useToday();
  return useStoredQuery({
    key: ['upcomingDoses', today],
    tables: DOSE_TABLES,
    read: tables => readUpcomingDoses(tables, today),
    keepPrevious: true,
  });
};

export const useDoseHistory = (
  minDoseCount: number,
): UseQueryResult<DoseHistory> => {
  const today = useToday();
  return useStoredQuery({
    key: ['doseHistory', today, minDoseCount],
    tables: DOSE_TABLES,
    read: tables => readDoseHistory(tables, today, minDoseCount),
    keepPrevious: true,
  });
};

export const useCycleCourses = (
  cycle: Cycle,
): UseQueryResult<CycleCourse[]> => {
  const range = getCycleDoseRange(cycle, useToday());
  return useStoredQuery({
    key: ['cycleCourses', range],
    tables: DOSE_TABLES,
    read: async tables =>
      listCycleCourses(cycle, await readDoses(tables, range)),
  });
};
