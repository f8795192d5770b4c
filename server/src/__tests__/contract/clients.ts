import { randomUUID } from 'node:crypto';

import type { TestServer } from '../../../testing/testServer';

/** Registers a user who, unlike `createPlayer`'s, has no profile and sends the token that the API returned. */
export async function registerUser(server: TestServer) {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
  const { body: registration } = await server.guest.post('/auth/register').send(credentials).expect(201);
  return {
    id: registration.user.id,
    api: server.createClient(registration.accessToken),
    credentials,
    registration,
  };
}
