import { randomUUID } from 'node:crypto';

import type { AuthResult, Credentials, SessionTokens, User, UserUpdate } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import { LONDON } from './regions';
import { getSuccessBody } from './responses';

export type TestPlayer = User & {
  password: string;
  /** The tokens that registration returned. They expire on the test clock as usual. */
  tokens: SessionTokens;
  /** The token that `api` sends. It stays valid when a test advances the clock. */
  accessToken: string;
  api: ReturnType<TestServer['createClient']>;
};

/** Registers a user and completes their profile. */
export async function createPlayer(server: TestServer, update: UserUpdate = {}): Promise<TestPlayer> {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
  const { user, ...tokens } = await getSuccessBody<AuthResult>(
    server.guest.post('/auth/register').send(credentials),
  );
  const accessToken = await server.createLongLivedToken(user.id);
  const api = server.createClient(accessToken);
  const profile = { nickname: 'Player', positions: ['MF'], homeRegion: LONDON.id, ...update };

  const updatedUser = await getSuccessBody<User>(api.patch('/users/me').send(profile));
  return { ...updatedUser, password: credentials.password, tokens, accessToken, api };
}

export function sendSignIn(server: TestServer, { email, password }: Credentials) {
  return server.guest.post('/auth/login').send({ email, password });
}

export function sendAccountDeletion({ api, password }: TestPlayer) {
  return api.delete('/users/me').send({ password });
}

export function deleteAccount(player: TestPlayer) {
  return sendAccountDeletion(player).expect(204);
}

export function blockPlayer(blocker: TestPlayer, player: TestPlayer) {
  return blocker.api.put(`/blocks/${player.id}`).expect(204);
}
