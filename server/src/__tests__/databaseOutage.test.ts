import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { startDatabaseProxy } from '../../testing/databaseProxy';
import { createPlayer } from '../../testing/factories/players';
import { describeRefusal } from '../../testing/factories/refusals';
import { createTestDatabase } from '../../testing/testDatabase';
import { startTestServer } from '../../testing/testServer';
import { createLogger } from '../logger';

const database = await createTestDatabase();
const proxy = await startDatabaseProxy(database.url);
const server = await startTestServer({ databaseUrl: proxy.url, logger: createLogger('silent') });
const { api, email, password, tokens } = await createPlayer(server);

afterEach(proxy.endOutage);
afterAll(async () => {
  await server.stop();
  proxy.stop();
  await database.drop();
});

// Each reaches the database by another path: query, session check, rate limiter and transaction.
describe.each([
  ['GET /health', () => server.guest.get('/health')],
  ['GET /users/me', () => api.get('/users/me')],
  ['POST /auth/login', () => server.guest.post('/auth/login').send({ email, password })],
  ['POST /auth/refresh', () => server.guest.post('/auth/refresh').send(tokens)],
])('%s', (_route, sendRequest) => {
  it('responds 503 while the database is unreachable', async () => {
    proxy.startOutage();

    expect(describeRefusal(await sendRequest())).toBe('503 database_unavailable');
  });

  it('responds 200 once the database is reachable again', async () => {
    proxy.startOutage();
    await sendRequest();
    proxy.endOutage();

    expect((await sendRequest()).status).toBe(200);
  });
});
