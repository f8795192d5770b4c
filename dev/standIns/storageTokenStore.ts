import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/services';

const SESSION_STORAGE_KEY = 'nearpost-dev:session';

/** Keeps the session unencrypted, because a browser has no keychain. */
export const storageTokenStore: TokenStore = {
  loadSession: async () => JSON.parse((await AsyncStorage.getItem(SESSION_STORAGE_KEY)) ?? 'null'),
  saveSession: (session) => AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)),
  clearSession: () => AsyncStorage.removeItem(SESSION_STORAGE_KEY),
};
