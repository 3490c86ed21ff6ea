import type { Tables } from '../../services/storage/repository';

/** The sum of the expenses for each cycleId. A cycle without expenses has no entry. */
export const readCostsByCycle = async ({
  expenses,
}: Tables<'expenses'>): Promise<Map<string | null, number>> => {
  const groups = await expenses.aggregate({
    groupColumns: ['cycleId'],
    sumColumn: 'amount',
  });
  return new Map(groups.map(({ cycleId, total }) => [cycleId, total]));
};
