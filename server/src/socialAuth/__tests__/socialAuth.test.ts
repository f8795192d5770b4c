import { MINUTE_MS } from '@nearpost/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import {
  APP_REDIRECT_URI,
  chooseAccount,
  completeInBrowser,
  createSocialGrant,
  getRedirectLocation,
  signInWithProvider,
  startSocialSignIn,
} from '../../../testing/factories/socialAuth';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { startTestServer, type TestServerOptions } from '../../../testing/testServer';
import { createLogger } from '../../logger';
import { createOidcProvider, purgeExpiredSocialSignIns } from '../index';

const server = await setUpTestServer({ hasIdentityProvider: true });
const START_BODY = { redirectUri: APP_REDIRECT_URI, codeChallenge: 'c'.repeat(43) };

const exchangeGrant = (grant: object) => server.guest.post('/auth/social/exchange').send(grant);

async function createCallbackUrl() {
  const { authorizationUrl } = await startSocialSignIn(server);
  return new URL(await chooseAccount(authorizationUrl));
}

async function startSecondServer(options: TestServerOptions) {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, ...options });
  onTestFinished(() => secondServer.stop());
  return secondServer;
}

describe('POST /auth/social/start', () => {
  it.each(['otherapp://auth/callback', `${APP_REDIRECT_URI}/extra`, 'https://example.com/auth/callback'])(
    'rejects the unlisted redirectUri %s',
    async (redirectUri) => {
      const response = await server.guest.post('/auth/social/start').send({ ...START_BODY, redirectUri });

      expect(response.body.error.fields).toHaveProperty('redirectUri');
    },
  );

  it('responds 404 without an identity provider', async () => {
    const secondServer = await startSecondServer({ identityProvider: null });

    expect((await secondServer.guest.post('/auth/social/start').send(START_BODY)).status).toBe(404);
  });

  it('responds provider_error when discovery fails', async () => {
    const identityProvider = createOidcProvider({
      name: 'Google',
      isAllowedRedirectUri: () => true,
      discoverConfiguration: () => Promise.reject(new Error('connection refused')),
    });
    const secondServer = await startSecondServer({ identityProvider, logger: createLogger('silent') });

    const response = await secondServer.guest.post('/auth/social/start').send(START_BODY);

    expect(response.body.error.code).toBe('provider_error');
  });
});

describe('GET /auth/social/callback', () => {
  it('redirects to the app with a code and no other parameter', async () => {
    const deepLink = await getRedirectLocation((await createCallbackUrl()).href);

    expect(deepLink).toMatch(/^nearpost:\/\/auth\/callback\?code=[\w-]{43}$/);
  });

  it('completes a sign-in that another process started', async () => {
    const secondServer = await startSecondServer({ identityProvider: server.context.identityProvider });
    const { pathname, search } = await createCallbackUrl();

    const response = await secondServer.guest.get(pathname + search);

    expect(response.headers.location).toContain('?code=');
  });

  it.each(['A'.repeat(43), '', '\u0000'])('rejects the unknown state %j', async (state) => {
    const callbackUrl = await createCallbackUrl();
    callbackUrl.searchParams.set('state', state);

    expect((await server.guest.get(callbackUrl.pathname + callbackUrl.search)).status).toBe(400);
  });

  it('rejects a used state', async () => {
    const { pathname, search } = await createCallbackUrl();
    await server.guest.get(pathname + search);

    expect((await server.guest.get(pathname + search)).status).toBe(400);
  });

  it('rejects a state after 15 minutes', async () => {
    const { pathname, search } = await createCallbackUrl();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await server.guest.get(pathname + search)).status).toBe(400);
  });

  it('rejects an authorization code that was issued for another state', async () => {
    const [callbackUrl, otherCallbackUrl] = [await createCallbackUrl(), await createCallbackUrl()];
    callbackUrl.searchParams.set('code', otherCallbackUrl.searchParams.get('code')!);

    expect(await getRedirectLocation(callbackUrl.href)).toBe(`${APP_REDIRECT_URI}?error=provider_error`);
  });

  it.each([
    ['access_denied', 'cancelled'],
    ['server_error', 'provider_error'],
    ['unverified', 'email_unverified'],
  ] as const)('maps the provider outcome %s to the error %s', async (outcome, expectedError) => {
    const { authorizationUrl } = await startSocialSignIn(server);

    const deepLink = await completeInBrowser(authorizationUrl, { outcome });

    expect(deepLink).toBe(`${APP_REDIRECT_URI}?error=${expectedError}`);
  });
});

describe('POST /auth/social/exchange', () => {
  it('creates an account without a password or home region', async () => {
    const { accessToken } = await signInWithProvider(server, { email: 'Mina@Example.com' });

    const response = await server.createClient(accessToken).get('/users/me');

    expect(response.body).toMatchObject({ email: 'mina@example.com', hasPassword: false, homeRegion: null });
  });

  it('returns the same account for the same subject', async () => {
    const { user } = await signInWithProvider(server);

    expect((await signInWithProvider(server)).user.id).toBe(user.id);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const grant = await createSocialGrant(server);

    const responses = await Promise.all([exchangeGrant(grant), exchangeGrant(grant)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('rejects a wrong codeVerifier', async () => {
    const grant = await createSocialGrant(server);

    const response = await exchangeGrant({ ...grant, codeVerifier: 'v'.repeat(43) });

    expect(response.body.error.code).toBe('invalid_grant');
  });

  it('rejects a code after 2 minutes', async () => {
    const grant = await createSocialGrant(server);
    server.clock.advanceTime(2 * MINUTE_MS);

    expect((await exchangeGrant(grant)).body.error.code).toBe('invalid_grant');
  });

  it('refuses the email of a password account, and names the sign-in method', async () => {
    const { email } = await createPlayer(server);

    const response = await exchangeGrant(await createSocialGrant(server, { email }));

    expect([response.status, response.body.error.message]).toEqual([
      409,
      expect.stringContaining('Sign in with your email and password'),
    ]);
  });

  it('refuses a suspended account', async () => {
    await signInWithProvider(server);
    await server.pool.query('UPDATE users SET suspended_at = now()');

    const response = await exchangeGrant(await createSocialGrant(server));

    expect(response.body.error.code).toBe('account_suspended');
  });
});

describe('purgeExpiredSocialSignIns', () => {
  it('deletes expired authorizations and grants', async () => {
    await startSocialSignIn(server);
    await createSocialGrant(server);
    server.clock.advanceTime(15 * MINUTE_MS);

    await purgeExpiredSocialSignIns(server.context);

    const result = await server.pool.query(
      'SELECT FROM social_authorizations UNION ALL SELECT FROM social_grants',
    );
    expect(result.rowCount).toBe(0);
  });
});
