import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const CREDENTIALS = { email: 'mina@example.com', password: 'pâssword-123' };

const registerAccount = (overrides = {}) =>
  server.guest.post('/auth/register').send({ ...CREDENTIALS, ...overrides });
const signIn = (overrides = {}) => server.guest.post('/auth/login').send({ ...CREDENTIALS, ...overrides });

describe('POST /auth/register', () => {
  it('returns an access token for the new user', async () => {
    const { body } = await registerAccount();

    const response = await server.createClient(body.accessToken).get('/users/me');

    expect(response.body.email).toBe(CREDENTIALS.email);
  });

  it('creates the user without health consent', async () => {
    expect((await registerAccount()).body.user.healthSyncConsent).toBe(false);
  });

  it('stores an argon2id hash', async () => {
    await registerAccount();

    const { rows } = await server.pool.query('SELECT password_hash FROM users');

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('rejects a registered email in another case', async () => {
    await registerAccount();

    expect((await registerAccount({ email: 'MINA@example.com' })).body.error.code).toBe('email_taken');
  });

  it('reports a short password on its field', async () => {
    const response = await registerAccount({ password: 'short' });

    expect(response.body.error.fields).toEqual({ password: 'Use at least 8 characters.' });
  });
});

describe('POST /auth/login', () => {
  it('ignores case and surrounding spaces in the email', async () => {
    await registerAccount();

    expect((await signIn({ email: ' Mina@Example.COM ' })).status).toBe(200);
  });

  it('accepts the password in another Unicode normalization form', async () => {
    await registerAccount();

    expect((await signIn({ password: CREDENTIALS.password.normalize('NFD') })).status).toBe(200);
  });

  it.each([{ password: 'wrong-password' }, { email: 'unknown@example.com' }])(
    'responds invalid_credentials to %j',
    async (overrides) => {
      await registerAccount();

      const response = await signIn(overrides);

      expect([response.status, response.body.error.code]).toEqual([401, 'invalid_credentials']);
    },
  );
});
