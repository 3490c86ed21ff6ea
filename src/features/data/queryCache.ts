import { QueryClient, type Query } from '@tanstack/react-query';
import type { TableName } from '../../domain/records/tables';

export type DataSource = TableName | 'secureStore';

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Data is local: it is available offline and changes only through actions.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });

/** Refetches mounted queries that read `changedSources`, and evicts the unmounted ones. */
export const refreshQueries = async (
  queryClient: QueryClient,
  changedSources: ReadonlySet<DataSource>,
): Promise<void> => {
  const predicate = (query: Query): boolean =>
    (query.meta?.sources as DataSource[]).some(source =>
      changedSources.has(source),
    );
  // A form takes its initial values from the first data it sees, so stale data must not stay cached.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone would reuse a first fetch that started before the commit.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
};
