import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services';

const SESSION_KEY = 'nearpost.v1.session';
// A refresh can finish while the phone is locked, when the default keychain class is not writable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
