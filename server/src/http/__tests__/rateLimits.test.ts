import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../../testing/testServer';

async function startLimitedServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

it('shares the auth limit between servers on one database', async () => {
  const config = { AUTH_RATE_LIMIT_PER_MINUTE: 1 };
  const firstServer = await startLimitedServer({ config });
  const secondServer = await startLimitedServer({ config, databaseUrl: firstServer.databaseUrl });
  await firstServer.guest.post('/auth/login');

  const response = await secondServer.guest.post('/auth/login');

  expect(response.status).toBe(429);
});

it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
  const server = await startLimitedServer({ config: { API_RATE_LIMIT_PER_MINUTE: 1 } });
  await server.guest.get('/regions').set('X-Forwarded-For', '192.0.2.1');

  const response = await server.guest.get('/regions').set('X-Forwarded-For', '192.0.2.2');

  expect(response.status).toBe(429);
});
