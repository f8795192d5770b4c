import { setTimeout as delay } from 'node:timers/promises';

import { cleanupAsync } from '@testing-library/react-native';

import type { TestServer, TestServerOptions } from '../../server/testing/testServer';

/** Starts the real server for a test file, and empties its database before each test. */
export function setUpServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await globalThis.startTestServer(options)));
  beforeEach(() => server.reset());
  afterEach(cleanupAsync);
  // The delay lets the cache persister's last throttle timer expire, so that Jest's worker can exit.
  afterAll(() => Promise.all([server.stop(), delay(1100)]));
  return server;
}
