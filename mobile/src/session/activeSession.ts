import type { AuthResult, SessionTokens, User } from '@nearpost/domain';

import { ApiError, hasErrorCode } from '@/api/errors';
import type { AccessTokenSource, HttpClient } from '@/api/httpClient';
import type { TokenStore } from '@/services';

type Dependencies = {
  guestApi: HttpClient;
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token. A timeout or network error does not call it. */
  onExpire(): void;
};

/** The tokens of one sign-in. After `close`, it neither returns nor stores a token. */
export class ActiveSession implements AccessTokenSource {
  private isClosed = false;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private stored: AuthResult,
    private readonly dependencies: Dependencies,
  ) {}

  getAccessToken(): string {
    if (this.isClosed) throw new ApiError('unauthenticated', 'Sign in to continue.');
    return this.stored.accessToken;
  }

  async renewAccessToken(rejectedToken: string): Promise<string> {
    if (this.getAccessToken() === rejectedToken) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return this.getAccessToken();
  }

  saveUser(user: User): Promise<void> {
    return this.saveChanges({ user });
  }

  /** Ends the session on the server. When the request fails, the session expires there unused. */
  async revokeTokens(): Promise<void> {
    const { refreshToken } = this.stored;
    await this.dependencies.guestApi.post('/auth/logout', { refreshToken }).catch(() => undefined);
  }

  close(): void {
    this.isClosed = true;
  }

  private async refreshTokens(): Promise<void> {
    const { guestApi, onExpire } = this.dependencies;
    const { refreshToken } = this.stored;
    try {
      await this.saveChanges(await guestApi.post<SessionTokens>('/auth/refresh', { refreshToken }));
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && !this.isClosed) onExpire();
      throw error;
    }
  }

  private async saveChanges(changes: Partial<AuthResult>): Promise<void> {
    if (this.isClosed) return;
    this.stored = { ...this.stored, ...changes };
    await this.dependencies.tokenStore.saveSession(this.stored);
  }
}
