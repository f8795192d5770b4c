import { expect, it, onTestFinished, vi } from 'vitest';

import { countBlockedConnections } from '../../../testing/databaseFaults';
import { createPlayer, sendSignIn } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function hasBlockedStatement() {
  return (await countBlockedConnections(server.pool)) === 1;
}

it.each([
  ['password reset', `UPDATE users SET password_hash = 'replaced'`, 'invalid_credentials'],
  ['suspension', 'UPDATE users SET suspended_at = now()', 'account_suspended'],
])('refuses a sign-in when a %s commits after password verification', async (_name, sql, expectedCode) => {
  const player = await createPlayer(server);
  const client = await server.pool.connect();
  onTestFinished(() => client.release());
  await client.query(`BEGIN; ${sql}`);

  const [response] = await Promise.all([
    sendSignIn(server, player),
    vi.waitUntil(hasBlockedStatement, 30_000).finally(() => client.query('COMMIT')),
  ]);

  expect(response.body.error.code).toBe(expectedCode);
});
