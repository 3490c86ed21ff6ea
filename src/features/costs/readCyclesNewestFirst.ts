import type { Cycle } from '../../domain/records/cycle';
import type { Tables } from '../../services/storage/repository';

export const readCyclesNewestFirst = ({
  cycles,
}: Tables<'cycles'>): Promise<Cycle[]> =>
  cycles.list({ orderBy: ['startDate'], descending: true });
