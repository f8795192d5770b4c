import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

/** Invalidation restarts a request in flight only if its query is enabled and has data. */
function isRestartedByInvalidation(query: Query): boolean {
  return query.isActive() && query.state.data !== undefined;
}

/** Marks the queries that match `filters` stale, and refetches the enabled ones. */
export function refreshQueries(queryClient: QueryClient, filters?: QueryFilters): void {
  // Evaluated once, because cancelling a request reverts the state that `filters` can read.
  const queries = new Set(queryClient.getQueryCache().findAll(filters));
  // A response in flight can predate the change, and would mark its query fresh again.
  void queryClient.cancelQueries({
    predicate: (query) => queries.has(query) && !isRestartedByInvalidation(query),
  });
  void queryClient.invalidateQueries({ predicate: (query) => queries.has(query) });
}
