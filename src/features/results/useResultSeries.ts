import type { UseQueryResult } from '@tanstack/react-query';
import {
  buildResultSeries,
  type ResultSeries,
} from '../../domain/results/resultSeries';
import { useStoredQuery } from '../data/useStoredQuery';

export const useResultSeries = (
  cycleId: string,
): UseQueryResult<ResultSeries> =>
  useStoredQuery({
    key: ['resultSeries', cycleId],
    tables: ['visits'],
    read: async ({ visits }) =>
      buildResultSeries(
        await visits.list({
          where: { cycleId },
          orderBy: ['date', 'time', 'createdAt'],
        }),
      ),
  });
