import { describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const NEW_PASSWORD = 'a new password';

const changePassword = ({ api, password }: TestPlayer, overrides = {}) =>
  api.put('/users/me/password').send({ password, newPassword: NEW_PASSWORD, ...overrides });

describe('PUT /users/me/password', () => {
  it('replaces the password', async () => {
    const player = await createPlayer(server);

    await changePassword(player);

    const response = await server.guest
      .post('/auth/login')
      .send({ email: player.email, password: NEW_PASSWORD });
    expect(response.status).toBe(200);
  });

  it('keeps the calling session', async () => {
    const player = await createPlayer(server);

    await changePassword(player);

    expect((await player.api.get('/users/me')).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const player = await createPlayer(server);

    await changePassword(player);

    expect((await server.createClient(player.tokens.accessToken).get('/users/me')).status).toBe(401);
  });

  it.each([
    ['password', 'wrong password'],
    ['newPassword', 'short'],
  ])('reports an invalid %s on its field', async (fieldName, value) => {
    const response = await changePassword(await createPlayer(server), { [fieldName]: value });

    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });
});
