import { DAY_MS } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { buildStorageKey } from '@/lib/storageKeys';

/** Android's AsyncStorage fails at about 2 MB a value and 6 MB in all. */
const MAX_CACHE_BYTES = 900_000;
const MAX_PAGE_COUNT = 3;
const MAX_CACHE_AGE_MS = 30 * DAY_MS;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function trimPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Bounds a query's data, and drops the error of a failed refetch. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const trimData = query.meta?.trimData ?? trimPages;
  return {
    ...query,
    state: { ...query.state, data: trimData(query.state.data), status: 'success', error: null },
  };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const candidates = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

export type CachePersistence = { stopSaving(): void; deleteCache(): Promise<void> };

/** Restores the cache of `userId` into `queryClient`, then saves it whenever it changes. */
export async function startCachePersistence(
  queryClient: QueryClient,
  userId: string | null,
): Promise<CachePersistence> {
  let isSaving = true;
  const persister = createAsyncStoragePersister({
    key: buildStorageKey(userId, 'queryCache'),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Saves are throttled, so one can still be scheduled when the user signs out.
      setItem: (key, value) => (isSaving ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    // Response types can change between releases.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  // The persister discards a cache that it cannot read, and the app starts without one.
  await restoration.catch(() => undefined);
  await queryClient.invalidateQueries();

  return {
    stopSaving() {
      isSaving = false;
      unsubscribe();
    },
    deleteCache: async () => persister.removeClient(),
  };
}
