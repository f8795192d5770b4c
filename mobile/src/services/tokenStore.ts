import type { AuthResult } from '@nearpost/domain';

/** Secure storage for the signed-in user and their tokens. */
export type TokenStore = {
  loadSession(): Promise<AuthResult | null>;
  saveSession(session: AuthResult): Promise<void>;
  clearSession(): Promise<void>;
};
