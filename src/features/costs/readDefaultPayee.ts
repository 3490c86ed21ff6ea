import {
  CLINIC_CATEGORIES,
  type ExpenseCategory,
} from '../../domain/records/money';
import type { Tables } from '../../services/storage/repository';

/** Every non-empty payee sorts at or after a space. */
const NON_EMPTY_TEXT = { from: ' ' };

/** `clinic` for a category that the clinic bills, otherwise the latest payee in `category`, or ''. */
export const readDefaultPayee = async (
  { expenses }: Tables<'expenses'>,
  category: ExpenseCategory,
  clinic = '',
): Promise<string> => {
  if (clinic !== '' && CLINIC_CATEGORIES.includes(category)) return clinic;
  const [latestExpense] = await expenses.list({
    where: { category, payee: NON_EMPTY_TEXT },
    orderBy: ['date', 'createdAt'],
    descending: true,
    limit: 1,
  });
  return latestExpense?.payee ?? '';
};
