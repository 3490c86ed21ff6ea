import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import type { Repository } from '../../services/storage/repository';
import { useDataAccess } from './DataContext';

/** Reads once for each opening of a form. No commit refreshes it, so a save does not wait for it. */
export const useFormSnapshot = <Data>(
  key: QueryKey,
  read: (repository: Repository) => Promise<Data>,
): UseQueryResult<Data> => {
  const { repository } = useDataAccess();
  return useQuery({
    queryKey: [...key, useId()],
    queryFn: () => read(repository),
    meta: { sources: [] },
    gcTime: 0,
  });
};
