import AsyncStorage from '@react-native-async-storage/async-storage';

import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { useAppQuery } from '@/api/useAppQuery';
import { buildStorageKey } from '@/lib/storageKeys';
import { showErrorToast } from '@/lib/toasts';

import { sessionKeys } from './queryKeys';
import { useSession } from './sessionContext';

export type StoredValue<Value> = {
  isLoaded: boolean;
  value: Value | null;
  /** Null deletes the stored value. */
  saveValue(value: Value | null): void;
  /** For event handlers: the last saved value, which is newer than `value` until the next render. */
  getLatestValue(): Value | null;
  /** Applies `update` to the latest value. Does nothing without one. */
  updateValue(update: (value: Value) => Value): void;
};

/** A draft or preference of the current user. It survives a restart, sign-out and an expired session. */
export function useStoredValue<Value>(name: string): StoredValue<Value> {
  const { user, queryClient } = useSession();
  const storageKey = buildStorageKey(user?.id ?? null, name);
  const queryKey = sessionKeys.storedValue(name);

  const { data, isPending } = useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey,
    staleTime: 'static',
    queryFn: async (): Promise<Value | null> =>
      JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null'),
  });

  function getLatestValue(): Value | null {
    return queryClient.getQueryData<Value>(queryKey) ?? null;
  }

  function saveValue(value: Value | null): void {
    queryClient.setQueryData(queryKey, value);
    const write =
      value === null
        ? AsyncStorage.removeItem(storageKey)
        : AsyncStorage.setItem(storageKey, JSON.stringify(value));
    write.catch(() => showErrorToast('Couldn’t save on this phone. Free up some storage.'));
  }

  return {
    isLoaded: !isPending,
    value: data ?? null,
    saveValue,
    getLatestValue,
    updateValue(update) {
      const latestValue = getLatestValue();
      if (latestValue !== null) saveValue(update(latestValue));
    },
  };
}
