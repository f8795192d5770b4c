import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildStorageKey } from '@/lib/storageKeys';

const PENDING_DELETION_KEY = buildStorageKey(null, 'pendingAccountDeletion');

/** A deletion that this phone has requested, and whose local data it has not erased yet. */
export type PendingDeletion = { userId: string; shouldKeepRecords: boolean };

export function savePendingDeletion(deletion: PendingDeletion): Promise<void> {
  return AsyncStorage.setItem(PENDING_DELETION_KEY, JSON.stringify(deletion));
}

export async function loadPendingDeletion(): Promise<PendingDeletion | null> {
  return JSON.parse((await AsyncStorage.getItem(PENDING_DELETION_KEY)) ?? 'null');
}

export function clearPendingDeletion(): Promise<void> {
  return AsyncStorage.removeItem(PENDING_DELETION_KEY);
}

/** Erases the user's drafts, preferences and cache. */
export async function eraseUserStorage(userId: string): Promise<void> {
  const keyPrefix = buildStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
