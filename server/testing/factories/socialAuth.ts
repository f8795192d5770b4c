import { createHash, randomBytes } from 'node:crypto';
import { get } from 'node:http';

import type { AuthResult, SocialAuthorization } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import { getSuccessBody } from './responses';

export const APP_REDIRECT_URI = 'nearpost://auth/callback';

/** What the user chooses on the local provider's account page. */
export type AccountChoice = {
  email?: string;
  outcome?: 'verified' | 'unverified' | 'access_denied' | 'server_error';
};

export function getRedirectLocation(url: string) {
  return new Promise<string>((resolve, reject) => {
    get(url, (response) => resolve(response.resume().headers.location!)).on('error', reject);
  });
}

export async function startSocialSignIn(server: TestServer) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const { authorizationUrl } = await getSuccessBody<SocialAuthorization>(
    server.guest.post('/auth/social/start').send({ redirectUri: APP_REDIRECT_URI, codeChallenge }),
  );
  return { authorizationUrl, codeVerifier };
}

/** Returns the server's callback URL to which the provider redirects. */
export function chooseAccount(
  authorizationUrl: string,
  { email = 'social@example.com', outcome = 'verified' }: AccountChoice = {},
) {
  return getRedirectLocation(`${authorizationUrl}&${new URLSearchParams({ email, outcome })}`);
}

/** Follows the redirects as the system browser does, and returns the deep link at their end. */
export async function completeInBrowser(authorizationUrl: string, choice?: AccountChoice) {
  return getRedirectLocation(await chooseAccount(authorizationUrl, choice));
}

export async function createSocialGrant(server: TestServer, choice?: AccountChoice) {
  const { authorizationUrl, codeVerifier } = await startSocialSignIn(server);
  const deepLink = await completeInBrowser(authorizationUrl, choice);
  return { code: new URL(deepLink).searchParams.get('code')!, codeVerifier };
}

export async function signInWithProvider(server: TestServer, choice?: AccountChoice) {
  const grant = await createSocialGrant(server, choice);
  return getSuccessBody<AuthResult>(server.guest.post('/auth/social/exchange').send(grant));
}
