import { expect, it, onTestFinished, vi } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function hasBlockedStatement() {
  const { rowCount } = await server.pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount === 1;
}

it.each([
  ['password reset', `UPDATE users SET password_hash = 'replaced'`, 'invalid_credentials'],
  ['suspension', 'UPDATE users SET suspended_at = now()', 'account_suspended'],
])('refuses a sign-in when a %s commits after password verification', async (_name, sql, expectedCode) => {
  const { email, password } = await createPlayer(server);
  const client = await server.pool.connect();
  onTestFinished(() => client.release());
  await client.query(`BEGIN; ${sql}`);

  const [response] = await Promise.all([
    server.guest.post('/auth/login').send({ email, password }),
    vi.waitUntil(hasBlockedStatement, 30_000).finally(() => client.query('COMMIT')),
  ]);

  expect(response.body.error.code).toBe(expectedCode);
});
