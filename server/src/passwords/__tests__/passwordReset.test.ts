import { HOUR_MS, MINUTE_MS } from '@nearpost/domain';
import { describe, expect, it, vi } from 'vitest';

import { getLatestResetCode } from '../../../testing/factories/passwords';
import { createPlayer, sendSignIn } from '../../../testing/factories/players';
import { signInWithProvider } from '../../../testing/factories/socialAuth';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { purgeExpiredResetCodes } from '../index';

const server = await setUpTestServer({ hasIdentityProvider: true });
const NEW_PASSWORD = 'a new password';
const UNKNOWN_EMAIL = 'unknown@example.com';
const WRONG_CODE = '00000000';

const requestReset = (email: string) => server.guest.post('/auth/password-reset').send({ email });
const confirmReset = (email: string, code: string) =>
  server.guest.post('/auth/password-reset/confirm').send({ email, code, newPassword: NEW_PASSWORD });
const signIn = (email: string, password: string) => sendSignIn(server, { email, password });

async function createPlayerWithCode() {
  const player = await createPlayer(server);
  await requestReset(player.email);
  return { ...player, code: getLatestResetCode(server) };
}

async function submitWrongCodes(email: string, attemptCount: number) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => confirmReset(email, WRONG_CODE)),
  );
  return responses.map((response) => response.status).sort();
}

describe('POST /auth/password-reset', () => {
  it('responds equally to a registered and an unknown address', async () => {
    const { email } = await createPlayer(server);

    const responses = [await requestReset(email), await requestReset(UNKNOWN_EMAIL)];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [202, ''],
      [202, ''],
    ]);
  });

  it('sends no email to an unknown address', async () => {
    await requestReset(UNKNOWN_EMAIL);

    expect(server.sentEmails).toEqual([]);
  });

  it('responds without waiting for delivery', async () => {
    const { email } = await createPlayer(server);
    vi.spyOn(server.context.mailer!, 'sendEmail').mockReturnValueOnce(new Promise(() => undefined));

    expect((await requestReset(email)).status).toBe(202);
  });

  it('emails a social account its sign-in method instead of a code', async () => {
    const { user } = await signInWithProvider(server);

    await requestReset(user.email);

    expect(server.sentEmails.map((email) => email.subject)).toEqual(['How to sign in to Nearpost']);
  });

  it('sends at most five emails per address and hour', async () => {
    const { email } = await createPlayer(server);

    await Promise.all(Array.from({ length: 7 }, () => requestReset(email)));

    expect(server.sentEmails).toHaveLength(5);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('replaces the password', async () => {
    const { email, password, code } = await createPlayerWithCode();

    await confirmReset(email, code);

    const responses = [await signIn(email, password), await signIn(email, NEW_PASSWORD)];
    expect(responses.map((response) => response.status)).toEqual([401, 200]);
  });

  it('returns a new session', async () => {
    const { email, code } = await createPlayerWithCode();

    const { body } = await confirmReset(email, code);

    expect((await server.createClient(body.accessToken).get('/users/me')).body.email).toBe(email);
  });

  it('ends the existing sessions', async () => {
    const { email, code, api } = await createPlayerWithCode();

    await confirmReset(email, code);

    expect((await api.get('/users/me')).status).toBe(401);
  });

  it('ignores spaces in the code', async () => {
    const { email, code } = await createPlayerWithCode();

    expect((await confirmReset(email, ` ${code.slice(0, 4)} ${code.slice(4)} `)).status).toBe(200);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const { email, code } = await createPlayerWithCode();

    const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('rejects a code after 15 minutes', async () => {
    const { email, code } = await createPlayerWithCode();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await confirmReset(email, code)).body.error.fields).toHaveProperty('code');
  });

  it('rejects a superseded code', async () => {
    const { email, code } = await createPlayerWithCode();
    await requestReset(email);

    expect((await confirmReset(email, code)).status).toBe(400);
  });

  it('rejects the code of another address', async () => {
    const { email } = await createPlayerWithCode();
    const { code: otherCode } = await createPlayerWithCode();

    expect((await confirmReset(email, otherCode)).status).toBe(400);
  });

  it('rejects the correct code after five wrong attempts across two codes', async () => {
    const { email } = await createPlayerWithCode();
    await submitWrongCodes(email, 3);
    await requestReset(email);
    await submitWrongCodes(email, 2);

    const response = await confirmReset(email, getLatestResetCode(server));

    expect(response.body.error.code).toBe('reset_limited');
  });

  it('applies the attempt limit to an unknown address', async () => {
    await requestReset(UNKNOWN_EMAIL);

    expect(await submitWrongCodes(UNKNOWN_EMAIL, 7)).toEqual([400, 400, 400, 400, 400, 429, 429]);
  });

  it('accepts a new code an hour after the limit was reached', async () => {
    const { email } = await createPlayerWithCode();
    await submitWrongCodes(email, 5);
    server.clock.advanceTime(HOUR_MS);
    await requestReset(email);

    expect((await confirmReset(email, getLatestResetCode(server))).status).toBe(200);
  });
});

describe('purgeExpiredResetCodes', () => {
  it.each([
    [59, 1],
    [60, 0],
  ])('after %i minutes leaves %i rows', async (elapsedMinutes, expectedRowCount) => {
    await requestReset(UNKNOWN_EMAIL);
    server.clock.advanceTime(elapsedMinutes * MINUTE_MS);

    await purgeExpiredResetCodes(server.context);

    expect((await server.pool.query('SELECT FROM password_resets')).rowCount).toBe(expectedRowCount);
  });
});
