import pg from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { getTestCredentials } from '../../../dev/server/demo/testLogins';
import { runScript } from '../../testing/entryPoints';
import { startServerProcess } from '../../testing/serverProcess';
import { createTestDatabase } from '../../testing/testDatabase';

const database = await createTestDatabase();
const REQUIRED_VARIABLES = { DATABASE_URL: database.url, JWT_SECRET: 's'.repeat(32) };

const [server, configuredServer] = await Promise.all([
  startServerProcess(REQUIRED_VARIABLES),
  // No test makes this server connect to the provider or the mail server.
  startServerProcess({
    ...REQUIRED_VARIABLES,
    PUBLIC_URL: 'https://api.invalid',
    OIDC_ISSUER: 'https://provider.invalid',
    OIDC_CLIENT_ID: 'client-id',
    OIDC_CLIENT_SECRET: 'client-secret',
    SMTP_URL: 'smtps://mail.invalid',
  }),
]);
afterAll(async () => {
  await Promise.all([server.stop(), configuredServer.stop()]);
  await database.drop();
});

describe('npm start on an empty database', () => {
  it('serves /health', async () => {
    expect((await server.guest.get('/health')).status).toBe(200);
  });

  it('seeds no account', async () => {
    const pool = new pg.Pool({ connectionString: database.url });
    onTestFinished(() => pool.end());

    expect((await pool.query('SELECT FROM users')).rowCount).toBe(0);
  });

  it('refuses a development test login', async () => {
    expect((await server.guest.post('/auth/login').send(getTestCredentials('Alex'))).status).toBe(401);
  });

  it.each(['/dev', '/authorize', '/.well-known/openid-configuration'])('has no route %s', async (path) => {
    expect((await server.guest.get(path)).status).toBe(404);
  });

  it('sends no CORS header', async () => {
    const response = await server.guest.get('/health').set('Origin', 'http://localhost:8081');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('optional configuration', () => {
  it('disables social sign-in and password reset by default', async () => {
    const response = await server.guest.get('/auth/options');

    expect(response.body).toEqual({ socialProviderName: null, isPasswordResetAvailable: false });
  });

  it('enables both with OIDC_* and SMTP_URL', async () => {
    const response = await configuredServer.guest.get('/auth/options');

    expect(response.body).toEqual({ socialProviderName: 'Google', isPasswordResetAvailable: true });
  });

  it.each(['exp://127.0.0.1:8081/--/auth/callback', 'http://localhost:8081/auth/callback'])(
    'rejects the development redirectUri %s',
    async (redirectUri) => {
      const response = await configuredServer.guest
        .post('/auth/social/start')
        .send({ redirectUri, codeChallenge: 'c'.repeat(43) });

      expect(response.body.error.fields).toHaveProperty('redirectUri');
    },
  );
});

describe('invalid configuration', () => {
  it('exits with status 1 and names each missing variable', async () => {
    expect(await runScript('start', {})).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Invalid configuration:.*DATABASE_URL.*JWT_SECRET/s),
    });
  });

  it('refuses an incomplete set of OIDC variables', async () => {
    const { stderr } = await runScript('start', { ...REQUIRED_VARIABLES, OIDC_CLIENT_ID: 'client-id' });

    expect(stderr).toContain('Social sign-in requires all of');
  });
});
