import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import supertest from 'supertest';

import { startLocalIdentityProvider } from '../../dev/server/localIdentityProvider';
import { type Config, configSchema } from '../src/config';
import type { Email, ServiceContext } from '../src/context';
import { createApp } from '../src/createApp';
import { createPool } from '../src/db/pool';
import { runInTransaction } from '../src/db/transaction';
import { runJobs } from '../src/jobs';
import { createLogger } from '../src/logger';
import { startSession } from '../src/sessions';
import { startServer } from '../src/startServer';
import { createTestClock } from './testClock';
import { createTestDatabase, deleteAllRows } from './testDatabase';

export type TestServerOptions = Partial<Omit<ServiceContext, 'config' | 'pool' | 'clock'>> & {
  config?: Partial<Config>;
  /** Joins an existing database, as a second process would, instead of creating one. */
  databaseUrl?: string;
  /** Starts the local OpenID provider, and configures social sign-in with it. */
  hasIdentityProvider?: boolean;
  buildApp?: (context: ServiceContext) => RequestListener;
};

/** Runs before the app. It delays, fails or drops a request, or calls `next` to let it through. */
export type Interceptor = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free port, with its own database and a test clock. Jobs run only on request. */
export async function startTestServer({
  config,
  databaseUrl,
  hasIdentityProvider,
  buildApp = createApp,
  ...dependencies
}: TestServerOptions = {}) {
  const database = databaseUrl
    ? { url: databaseUrl, drop: async () => undefined }
    : await createTestDatabase();
  const localProvider = hasIdentityProvider ? await startLocalIdentityProvider('127.0.0.1', 0) : null;
  const logger = createLogger('error');
  const clock = createTestClock();
  const sentEmails: Email[] = [];
  const context: ServiceContext = {
    config: {
      ...configSchema.parse({
        DATABASE_URL: database.url,
        JWT_SECRET: 'test-secret-of-at-least-32-characters',
        PORT: 0,
        AUTH_RATE_LIMIT_PER_MINUTE: 1e9,
        API_RATE_LIMIT_PER_MINUTE: 1e9,
      }),
      ...config,
    },
    pool: createPool(database.url, logger),
    clock,
    logger,
    mailer: { sendEmail: async (email) => void sentEmails.push(email) },
    identityProvider: localProvider?.provider ?? null,
    ...dependencies,
  };

  const requests: string[] = [];
  let interceptor: Interceptor | null = null;

  function startListening() {
    const app = buildApp(context);
    return startServer(context, (request, response) => {
      requests.push(`${request.method} ${request.url}`);
      if (interceptor) interceptor(request, response, () => app(request, response));
      else app(request, response);
    });
  }

  let runningServer = await startListening();
  const url = `http://127.0.0.1:${runningServer.port}`;
  Object.assign(context.config, { PORT: runningServer.port, PUBLIC_URL: url });

  return {
    url,
    context,
    clock,
    sentEmails,
    /** Every request received since the last reset, as "METHOD /path?query". */
    requests,
    setInterceptor(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
    pool: context.pool,
    databaseUrl: database.url,
    /** Sends requests without an access token. */
    guest: supertest(url),
    createClient: (accessToken: string) => supertest.agent(url).auth(accessToken, { type: 'bearer' }),
    /** Starts a session dated 2100, so that neither it nor its token expires during a test. */
    async createLongLivedToken(userId: string) {
      const futureContext = { ...context, clock: { now: () => new Date('2100-01-01') } };
      const tokens = await runInTransaction(context.pool, (client) =>
        startSession(futureContext, client, userId),
      );
      return tokens.accessToken;
    },
    runJobs: () => runJobs(context),
    /** Drops every connection, and listens again on the same port. */
    async restart() {
      await runningServer.stop();
      runningServer = await startListening();
    },
    async reset() {
      clock.setTime(Date.now());
      sentEmails.length = 0;
      requests.length = 0;
      interceptor = null;
      await deleteAllRows(context.pool);
    },
    async stop() {
      // A handler whose client has disconnected can outlive the pool.
      logger.level = 'silent';
      await runningServer.stop();
      await localProvider?.stop();
      await context.pool.end();
      await database.drop();
    },
  };
}
