import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

it('responds 400 to malformed JSON', async () => {
  const response = await server.guest.post('/auth/login').type('json').send('{"email":');

  expect([response.status, response.body.error.code]).toEqual([400, 'malformed_request']);
});

it('responds 413 to a body over 100 KB', async () => {
  const response = await server.guest.post('/auth/login').send({ email: 'a'.repeat(110_000) });

  expect([response.status, response.body.error.code]).toEqual([413, 'too_large']);
});

it('responds 404 to an unknown path', async () => {
  const response = await server.guest.get('/unknown');

  expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
});
