import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config';

export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

export type Email = { to: string; subject: string; text: string };
export type Mailer = { sendEmail(email: Email): Promise<void> };

/** The values that bind a provider's callback to the sign-in that caused it. */
export type AuthorizationRequest = {
  state: string;
  nonce: string;
  codeVerifier: string;
  /** The server route to which the provider redirects. */
  callbackUrl: string;
  /** The deep link to which that route redirects. */
  appRedirectUri: string;
};

/** `email` is null unless the provider has verified it. */
export type ProviderIdentity = { issuer: string; subject: string; email: string | null };

export type IdentityProvider = {
  name: string;
  isAllowedRedirectUri(appRedirectUri: string): boolean;
  buildAuthorizationUrl(request: AuthorizationRequest): Promise<URL>;
  /** Exchanges the authorization code in `callbackParameters`, and validates the ID token. */
  fetchIdentity(
    request: AuthorizationRequest,
    callbackParameters: URLSearchParams,
  ): Promise<ProviderIdentity>;
};

/** The dependencies that an entry point passes to every route and service function. */
export type ServiceContext = {
  config: Config;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  /** Null when email is not configured. */
  mailer: Mailer | null;
  /** Null when social sign-in is not configured. */
  identityProvider: IdentityProvider | null;
};
