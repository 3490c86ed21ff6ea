import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext } from 'react';
import type { TableName } from '../../domain/records/tables';
import type { Tables } from '../../services/storage/repository';
import { useDataAccess } from './DataContext';
import { IsHiddenContext } from './IsHiddenContext';

type StoredQueryOptions<Table extends TableName, Data> = {
  /** A unique name followed by every value that `read` depends on. */
  key: QueryKey;
  /** The query refreshes after any commit to these tables, and `read` can access only them. */
  tables: readonly Table[];
  read: (tables: Tables<NoInfer<Table>>) => Promise<Data>;
  /** Shows the previous key's data while a new key loads. */
  keepPrevious?: boolean;
  /** For data that grows with the whole log, which should not outlive its screen. */
  evictOnUnmount?: boolean;
};

export const useStoredQuery = <Table extends TableName, Data>({
  key,
  tables,
  read,
  keepPrevious,
  evictOnUnmount,
}: StoredQueryOptions<Table, Data>): UseQueryResult<Data> => {
  const { repository } = useDataAccess();
  const isHidden = useContext(IsHiddenContext);
  return useQuery({
    queryKey: key,
    queryFn: () => read(repository),
    meta: { sources: tables, isHidden },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    gcTime: evictOnUnmount ? 0 : undefined,
  });
};
