import { describe, expect, it, onTestFinished } from 'vitest';

import { getLatestResetCode } from '../../../testing/factories/passwords';
import { createPlayer, sendSignIn, type TestPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { startTestServer } from '../../../testing/testServer';

const AUTH_RATE_LIMIT_PER_MINUTE = 2;
const MAX_EMAIL_FAILURE_COUNT = 5 * AUTH_RATE_LIMIT_PER_MINUTE;
const WRONG_PASSWORD = 'wrong password';
const NEW_PASSWORD = 'a new password';
const STRANGER_ADDRESS = '192.0.2.1';

const server = await setUpTestServer({ config: { AUTH_RATE_LIMIT_PER_MINUTE, TRUST_PROXY: 1 } });

let addressCount = 0;

/** Defaults to an unused client address, so that no limit per address applies. */
function buildAddressHeader(clientAddress = `2001:db8::${++addressCount}`) {
  return { 'X-Forwarded-For': clientAddress };
}

function signIn(email: string, password: string, clientAddress?: string) {
  return sendSignIn(server, { email, password }).set(buildAddressHeader(clientAddress));
}

function failSignIns(email: string, attemptCount = MAX_EMAIL_FAILURE_COUNT) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(email, WRONG_PASSWORD)));
}

/** The limiter reads the system clock, so the stored expiry times move instead. */
function advanceLimiterTime(minutes: number) {
  return server.pool.query('UPDATE rate_limits SET expire = expire - $1', [minutes * 60_000]);
}

async function resetPassword({ email }: TestPlayer) {
  await server.guest.post('/auth/password-reset').set(buildAddressHeader()).send({ email }).expect(202);
  await server.guest
    .post('/auth/password-reset/confirm')
    .set(buildAddressHeader())
    .send({ email, code: getLatestResetCode(server), newPassword: NEW_PASSWORD })
    .expect(200);
}

function changePassword({ api }: TestPlayer, password: string) {
  return api
    .put('/users/me/password')
    .set(buildAddressHeader())
    .send({ password, newPassword: NEW_PASSWORD });
}

function deleteAccount({ api }: TestPlayer, password: string) {
  return api.delete('/users/me').set(buildAddressHeader()).send({ password });
}

async function getFailureKeys(): Promise<string[]> {
  const { rows } = await server.pool.query(`SELECT key FROM rate_limits WHERE key NOT LIKE 'auth:%'`);
  return rows.map((row) => row.key);
}

describe('sign-in failure limit', () => {
  it('refuses the correct password after too many failures from different addresses', async () => {
    const { email, password } = await createPlayer(server);
    await failSignIns(email);

    const response = await signIn(email, password);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { error: { code: 'rate_limited' } },
    });
  });

  it('verifies no more concurrent attempts than the limit', async () => {
    const { email } = await createPlayer(server);

    const responses = await failSignIns(email, MAX_EMAIL_FAILURE_COUNT + 5);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(MAX_EMAIL_FAILURE_COUNT);
  });

  it('counts failures by normalized email', async () => {
    await failSignIns(' Mina@Example.COM ');

    expect((await signIn('mina@example.com', WRONG_PASSWORD)).status).toBe(429);
  });

  it('refuses an unknown email with the same response as a registered one', async () => {
    const { email } = await createPlayer(server);
    await failSignIns(email);
    await failSignIns('unknown@example.com');

    const registeredResponse = await signIn(email, WRONG_PASSWORD).expect(429);
    const unknownResponse = await signIn('unknown@example.com', WRONG_PASSWORD).expect(429);

    expect(unknownResponse.body).toEqual(registeredResponse.body);
  });

  it('does not affect another email', async () => {
    const { email, password } = await createPlayer(server);
    await failSignIns('other@example.com');

    expect((await signIn(email, password)).status).toBe(200);
  });

  it('does not count a success', async () => {
    const { email, password } = await createPlayer(server);
    await failSignIns(email, MAX_EMAIL_FAILURE_COUNT - 1);
    await signIn(email, password).expect(200);

    expect((await signIn(email, password)).status).toBe(200);
  });

  it('cannot be exhausted from one address', async () => {
    const { email, password } = await createPlayer(server);
    for (let attemptIndex = 0; attemptIndex < MAX_EMAIL_FAILURE_COUNT; attemptIndex += 1) {
      await signIn(email, WRONG_PASSWORD, STRANGER_ADDRESS);
      await advanceLimiterTime(1);
    }

    expect((await signIn(email, password)).status).toBe(200);
  });

  it('expires after 15 minutes', async () => {
    const { email, password } = await createPlayer(server);
    await failSignIns(email);

    await advanceLimiterTime(15);

    expect((await signIn(email, password)).status).toBe(200);
  });

  it('is cleared by a password reset', async () => {
    const player = await createPlayer(server);
    await failSignIns(player.email);

    await resetPassword(player);

    expect((await signIn(player.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('scales with AUTH_RATE_LIMIT_PER_MINUTE', async () => {
    const player = await createPlayer(server);
    await failSignIns(player.email);
    const config = { AUTH_RATE_LIMIT_PER_MINUTE: 2 * AUTH_RATE_LIMIT_PER_MINUTE };
    const secondServer = await startTestServer({ config, databaseUrl: server.databaseUrl });
    onTestFinished(() => secondServer.stop());

    expect((await sendSignIn(secondServer, player)).status).toBe(200);
  });

  it('stores neither the email nor the address in its keys', async () => {
    await signIn('mina@example.com', WRONG_PASSWORD, STRANGER_ADDRESS);

    const keys = await getFailureKeys();

    expect(keys).not.toEqual([]);
    expect(keys.join()).not.toMatch(/example\.com|192\.0\.2\.1/);
  });

  it('is erased by account deletion', async () => {
    const player = await createPlayer(server);
    await signIn(player.email, WRONG_PASSWORD);

    await deleteAccount(player, player.password).expect(204);

    expect(await getFailureKeys()).toEqual([]);
  });
});

describe.each([
  ['PUT /users/me/password', changePassword],
  ['DELETE /users/me', deleteAccount],
])('reauthentication failure limit of %s', (_route, sendRequest) => {
  it('refuses the correct password after too many failures from different addresses', async () => {
    const player = await createPlayer(server);
    for (let attemptIndex = 0; attemptIndex < AUTH_RATE_LIMIT_PER_MINUTE; attemptIndex += 1) {
      await sendRequest(player, WRONG_PASSWORD).expect(403);
    }

    expect((await sendRequest(player, player.password)).status).toBe(429);
  });

  it('ignores failed sign-ins', async () => {
    const player = await createPlayer(server);
    await failSignIns(player.email);

    expect((await sendRequest(player, player.password)).status).toBe(204);
  });
});
