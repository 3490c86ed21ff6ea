import { QueryClient, type Query } from '@tanstack/react-query';
import type { TableName } from '../../domain/records/tables';

export type DataSource = TableName | 'secureStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { sources: readonly DataSource[]; isHidden?: () => boolean };
  }
}

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Data is local: it is available offline and changes only through actions.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });

const isQueryHidden = ({ observers }: Query): boolean =>
  observers.length > 0 &&
  observers.every(({ options }) => options.meta?.isHidden?.());

/** The queries that read `changedSources`. Those in `hidden` are mounted only in hidden tabs. */
export const findAffectedQueries = (
  queryClient: QueryClient,
  changedSources: ReadonlySet<DataSource>,
): { hidden: Query[]; others: Query[] } => {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ meta }) =>
      meta!.sources.some(source => changedSources.has(source)),
  });
  return {
    hidden: queries.filter(isQueryHidden),
    others: queries.filter(query => !isQueryHidden(query)),
  };
};

/** Refetches the mounted `queries`, and evicts the unmounted ones. */
export const refreshQueries = async (
  queryClient: QueryClient,
  queries: readonly Query[],
): Promise<void> => {
  const predicate = (query: Query): boolean => queries.includes(query);
  // A form takes its initial values from the first data it sees, so stale data must not stay cached.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone would reuse a first fetch that started before the commit.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
};
