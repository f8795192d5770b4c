import type { WatchContext, WatchMatch } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildStorageKey } from '@/lib/storageKeys';

/** Not scoped to a user, so that the context of a sign-out overwrites their schedule. */
const LAST_CONTEXT_KEY = buildStorageKey(null, 'lastWatchContext');

export function saveLastContext(context: WatchContext): Promise<void> {
  return AsyncStorage.setItem(LAST_CONTEXT_KEY, JSON.stringify(context));
}

/** Returns an empty schedule unless the last context was that of `userId`. */
export async function loadLastSchedule(userId: string): Promise<WatchMatch[]> {
  const context: WatchContext | null = JSON.parse((await AsyncStorage.getItem(LAST_CONTEXT_KEY)) ?? 'null');
  return context?.user?.id === userId ? context.schedule : [];
}
