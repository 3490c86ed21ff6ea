import {
  calculateOutstanding,
  type Settlement,
} from '../../domain/costs/settlement';
import { sumByPayer } from '../../domain/costs/totals';
import type { Tables } from '../../services/storage/repository';

export const readSettlement = async ({
  expenses,
  reimbursements,
  repayments,
}: Tables<
  'expenses' | 'reimbursements' | 'repayments'
>): Promise<Settlement> => {
  const [paid, received, repaid, [lastRepayment]] = await Promise.all([
    expenses.aggregate({ groupColumns: ['payer'], sumColumn: 'amount' }),
    reimbursements.aggregate({
      groupColumns: ['recipient'],
      sumColumn: 'amount',
    }),
    repayments.aggregate({ groupColumns: ['payer'], sumColumn: 'amount' }),
    repayments.list({ orderBy: ['date'], descending: true, limit: 1 }),
  ]);
  return {
    outstanding: calculateOutstanding({
      paid: sumByPayer(paid.map(row => ({ ...row, amount: row.total }))),
      received: sumByPayer(
        received.map(row => ({ payer: row.recipient, amount: row.total })),
      ),
      repaid: sumByPayer(repaid.map(row => ({ ...row, amount: row.total }))),
    }),
    lastRepaymentDate: lastRepayment?.date ?? null,
  };
};
