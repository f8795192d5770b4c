import type { AuthResult, User } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { type CachePersistence, startCachePersistence } from '@/api/cachePersistence';
import { type AccessTokenSource, createHttpClient, type HttpClient } from '@/api/httpClient';
import { createQueryClient } from '@/api/queryClient';
import { buildStorageKey } from '@/lib/storageKeys';
import { showErrorToast } from '@/lib/toasts';
import type { Services } from '@/services';

import { ActiveSession } from './activeSession';

const GUEST_CHOICE_KEY = buildStorageKey(null, 'isBrowsingAsGuest');

/** `guest` chose to browse without an account; `signedOut` and `expired` have not chosen yet. */
export type SessionStatus = 'signedIn' | 'guest' | 'signedOut' | 'expired';

/** Each sign-in has its own HTTP client and query cache, so a late response cannot reach another account. */
export type SessionState = {
  status: SessionStatus;
  user: User | null;
  api: HttpClient;
  queryClient: QueryClient;
  tokenSource: AccessTokenSource | null;
};

export class SessionManager {
  /** Holds null until `restoreSession` has finished. */
  readonly store = createStore<SessionState | null>(() => null);
  private session: ActiveSession | null = null;
  private cachePersistence: CachePersistence | null = null;
  private isSigningIn = false;

  constructor(private readonly services: Pick<Services, 'apiUrl' | 'tokenStore'>) {}

  async restoreSession(): Promise<void> {
    // The keystore can become unreadable, for example after a device transfer; the user then signs in again.
    const stored = await this.services.tokenStore.loadSession().catch(() => null);
    if (stored) return this.openSession('signedIn', stored);
    return this.openSession((await AsyncStorage.getItem(GUEST_CHOICE_KEY)) ? 'guest' : 'signedOut', null);
  }

  /** Keeps the first of overlapping sign-ins, because mounted screens stay subscribed to its query cache. */
  async signIn(authResult: AuthResult): Promise<void> {
    if (this.isSigningIn || this.session) return;
    this.isSigningIn = true;
    try {
      await this.services.tokenStore.saveSession(authResult);
      await AsyncStorage.removeItem(GUEST_CHOICE_KEY);
      this.closeSession();
      await this.openSession('signedIn', authResult);
    } finally {
      this.isSigningIn = false;
    }
  }

  async signOut(): Promise<void> {
    void this.session?.revokeTokens();
    await this.discardSession('signedOut');
  }

  async browseAsGuest(): Promise<void> {
    this.store.setState({ status: 'guest' });
    await AsyncStorage.setItem(GUEST_CHOICE_KEY, 'true');
  }

  /** Replaces the signed-in user's profile. Ignores a `user` who is not the signed-in one. */
  async setUser(user: User): Promise<void> {
    const currentUser = this.store.getState()?.user;
    const isUnchanged = replaceEqualDeep(currentUser, user) === currentUser;
    if (currentUser?.id !== user.id || isUnchanged) return;
    this.store.setState({ user });
    await this.session?.saveUser(user);
  }

  /** Stops the current session's requests and storage writes, and keeps what it has stored. */
  closeSession(): void {
    this.session?.close();
    this.cachePersistence?.stopSaving();
  }

  /** Deletes the tokens and the cache. Drafts and records stay, for the user's next sign-in. */
  private async discardSession(status: 'signedOut' | 'expired'): Promise<void> {
    this.closeSession();
    // A storage failure must not leave the app on a closed session, whose every request fails.
    await Promise.all([this.services.tokenStore.clearSession(), this.cachePersistence?.deleteCache()]).catch(
      () => showErrorToast('Couldn’t remove your saved data from this phone.'),
    );
    await this.openSession(status, null);
  }

  private async openSession(status: SessionStatus, stored: AuthResult | null): Promise<void> {
    const { apiUrl, tokenStore } = this.services;
    const guestApi = createHttpClient(apiUrl, null);
    const user = stored?.user ?? null;
    const queryClient = createQueryClient();
    const session =
      stored &&
      new ActiveSession(stored, {
        guestApi,
        tokenStore,
        onExpire: () => void this.discardSession('expired'),
      });

    this.session = session;
    this.cachePersistence = await startCachePersistence(queryClient, user?.id ?? null);
    this.store.setState({
      status,
      user,
      queryClient,
      api: createHttpClient(apiUrl, session),
      tokenSource: session,
    });
  }
}
