import type { UseQueryResult } from '@tanstack/react-query';

/** The part of a query that `QueryView` renders. */
export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'errorUpdateCount' | 'isFetching'
> & { refetch(): unknown };

/** Combines the reads of one screen. The result has data once all of them do, and is as old as the oldest. */
export function combineQueries<Data extends object>(queriesByName: {
  [Name in keyof Data]: UseQueryResult<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<UseQueryResult>(queriesByName);
  const queries = entries.map(([, query]) => query);
  const unloadedQueries = queries.filter((query) => query.data === undefined);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.data]));
  return {
    data: unloadedQueries.length === 0 ? (data as Data) : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error ?? null,
    errorUpdateCount: Math.max(0, ...unloadedQueries.map((query) => query.errorUpdateCount)),
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
