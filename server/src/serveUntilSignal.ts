import type { RequestListener } from 'node:http';

import type { ServiceContext } from './context';
import { assertDatabaseMigrated } from './db/migrationStatus';
import { exitWithError } from './exitWithError';
import { scheduleJobs } from './jobs';
import { startServer } from './startServer';

/** The listeners stay, because a signal to the process group arrives twice: npm forwards it too. */
function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Runs the server and its jobs until SIGTERM or SIGINT, then shuts both down gracefully. */
export async function serveUntilSignal(context: ServiceContext, app: RequestListener): Promise<void> {
  await assertDatabaseMigrated(context.config.DATABASE_URL).catch(exitWithError);
  const server = await startServer(context, app).catch(exitWithError);
  const jobs = scheduleJobs(context);
  const signal = waitForSignal();
  context.logger.info({ host: context.config.HOST, port: server.port }, 'listening');

  await signal;
  context.logger.info('shutting down');
  await Promise.all([server.stop(), jobs.stop()]);
  await context.pool.end();
}
