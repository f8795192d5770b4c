import { DAY_MS, MINUTE_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

const refreshTokens = ({ refreshToken }) => server.guest.post('/auth/refresh').send({ refreshToken });
const getProfileStatus = async ({ accessToken }) =>
  (await server.createClient(accessToken).get('/users/me')).status;

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const { tokens } = await createPlayer(server);

    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await getProfileStatus(tokens)).toBe(401);
  });

  it('stop working at sign-out', async () => {
    const { tokens } = await createPlayer(server);

    await server.guest.post('/auth/logout').send(tokens);

    expect(await getProfileStatus(tokens)).toBe(401);
  });

  it('are rejected when malformed', async () => {
    expect(await getProfileStatus({ accessToken: 'not.a.token' })).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const { tokens } = await createPlayer(server);
    server.clock.advanceTime(DAY_MS);

    const { body } = await refreshTokens(tokens);

    expect(await getProfileStatus(body)).toBe(200);
  });

  it('rotates the refresh token', async () => {
    const { tokens } = await createPlayer(server);

    const { body } = await refreshTokens(tokens).expect(200);

    expect(body.refreshToken).not.toBe(tokens.refreshToken);
  });

  it('returns the same successor to a retry', async () => {
    const { tokens } = await createPlayer(server);
    const lostResponse = await refreshTokens(tokens).expect(200);

    const retryResponse = await refreshTokens(tokens);

    expect(retryResponse.body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const { tokens } = await createPlayer(server);
    const secondTokens = (await refreshTokens(tokens)).body;
    const thirdTokens = (await refreshTokens(secondTokens)).body;

    await refreshTokens(tokens);

    expect((await refreshTokens(thirdTokens)).status).toBe(401);
  });

  it('rejects a session that was idle for 60 days', async () => {
    const { tokens } = await createPlayer(server);

    server.clock.advanceTime(61 * DAY_MS);

    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  it('stores refresh tokens only as hashes', async () => {
    const { tokens } = await createPlayer(server);

    const { rows } = await server.pool.query('SELECT * FROM refresh_tokens');

    expect(JSON.stringify(rows)).not.toContain(tokens.refreshToken);
  });
});
