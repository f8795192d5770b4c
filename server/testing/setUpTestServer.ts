import { afterAll, beforeEach } from 'vitest';

import { startTestServer, type TestServerOptions } from './testServer';

/** Starts one server for a Vitest file, and empties its database before each test. */
export async function setUpTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
