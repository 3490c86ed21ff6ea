import type { Expense } from '../records/money';

export const isTaxIncluded = ({ taxIncluded, category }: Expense): boolean =>
  taxIncluded ?? category !== 'other';
