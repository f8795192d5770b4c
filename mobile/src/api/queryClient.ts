import { SECOND_MS } from '@nearpost/domain';
import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/lib/toasts';

import { ApiError, getErrorMessage } from './errors';
import { refreshQueries } from './refreshQueries';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      isPersisted?: boolean;
      /** Reduces the data to the part that is worth persisting. */
      trimData?(data: unknown): unknown;
    };
    mutationMeta: { hasInlineError?: boolean };
  }
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof ApiError && (error.code === 'offline' || (error.status ?? 0) >= 500);
  return isTransient && failureCount < 1;
}

/**
 * Every successful mutation invalidates every query, so no screen shows data from before a save.
 * A failed mutation shows a toast, unless it sets `meta.hasInlineError`.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Unused results stay available for offline use; cachePersistence.ts bounds what a restart keeps.
      queries: { staleTime: 15 * SECOND_MS, gcTime: Infinity, retry: shouldRetryQuery },
      // An offline write fails at once instead of waiting in a queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: () => refreshQueries(queryClient),
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(getErrorMessage(error));
        // A response, or a timeout after the server committed, means that the screen may be out of date.
        if (error instanceof ApiError && error.code !== 'offline') refreshQueries(queryClient);
      },
    }),
  });
  return queryClient;
}
