import { expect, it } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { createLogger } from '../../logger';

const lines = [];
const server = await setUpTestServer({ logger: createLogger('info', { write: (line) => lines.push(line) }) });

it('logs the method, path and status', async () => {
  await server.guest.get('/health?secret=1');

  expect(JSON.parse(lines.at(-1))).toMatchObject({ method: 'GET', path: '/health', status: 200 });
});

it('logs no email, password or token', async () => {
  const { email, password, accessToken, tokens } = await createPlayer(server);

  const loggedSecrets = [email, password, accessToken, tokens.refreshToken].filter((secret) =>
    lines.join().includes(secret),
  );

  expect(loggedSecrets).toEqual([]);
});
