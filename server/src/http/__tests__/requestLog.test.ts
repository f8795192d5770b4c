import { expect, it, onTestFinished } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { buildSamples, createRecord, sendSamples } from '../../../testing/factories/records';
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

it('logs no samples when the database refuses their row', async () => {
  const player = await createPlayer(server, { healthSyncConsent: true });
  const samples = buildSamples();
  await server.pool.query('ALTER TABLE record_samples ADD CONSTRAINT refuse_rows CHECK (false)');
  onTestFinished(async () => {
    await server.pool.query('ALTER TABLE record_samples DROP CONSTRAINT refuse_rows');
  });

  await sendSamples(player, await createRecord(player), samples).expect(500);

  expect(lines.join()).toContain('refuse_rows');
  expect(lines.join()).not.toContain(String(samples.latitudes[1]));
});
