import type { UseQueryResult } from '@tanstack/react-query';
import type { Cycle } from '../../domain/records/cycle';
import type { Reimbursement, Repayment } from '../../domain/records/money';
import { useStoredQuery } from '../data/useStoredQuery';
import { readSettlement } from './readSettlement';

export type PaymentHistory = {
  repayments: Repayment[];
  reimbursements: (Reimbursement & { cycle: Cycle | undefined })[];
  outstanding: number;
};

const NEWEST_FIRST = { orderBy: ['date'], descending: true } as const;

export const usePaymentHistory = (): UseQueryResult<PaymentHistory> =>
  useStoredQuery({
    key: ['paymentHistory'],
    tables: ['cycles', 'expenses', 'repayments', 'reimbursements'],
    read: async tables => {
      const [repayments, reimbursements, cycles, { outstanding }] =
        await Promise.all([
          tables.repayments.list(NEWEST_FIRST),
          tables.reimbursements.list(NEWEST_FIRST),
          tables.cycles.list(),
          readSettlement(tables),
        ]);
      return {
        repayments,
        reimbursements: reimbursements.map(row => ({
          ...row,
          cycle: cycles.find(({ id }) => id === row.cycleId),
        })),
        outstanding,
      };
    },
  });
