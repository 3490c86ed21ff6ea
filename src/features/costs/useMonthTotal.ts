import type { UseQueryResult } from '@tanstack/react-query';
import {
  getCalendarMonthRange,
  type LocalDate,
} from '../../shared/dates/localDate';
import { useStoredQuery } from '../data/useStoredQuery';

/** The sum of the expenses in the calendar month that contains `date`. */
export const useMonthTotal = (date: LocalDate): UseQueryResult<number> => {
  const range = getCalendarMonthRange(date);
  return useStoredQuery({
    key: ['monthTotal', range],
    tables: ['expenses'],
    read: async ({ expenses }) => {
      const [aggregate] = await expenses.aggregate({
        where: { date: range },
        groupColumns: [],
        sumColumn: 'amount',
      });
      return aggregate?.total ?? 0;
    },
  });
};
