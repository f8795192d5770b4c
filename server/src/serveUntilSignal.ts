import { once } from 'node:events';
import type { RequestListener } from 'node:http';

import type { ServiceContext } from './context';
import { scheduleJobs } from './jobs';
import { startServer } from './startServer';

/** Runs the server and its jobs until SIGTERM or SIGINT, then shuts both down gracefully. */
export async function serveUntilSignal(context: ServiceContext, app: RequestListener): Promise<void> {
  const server = await startServer(context, app);
  const jobs = scheduleJobs(context);
  const signal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  context.logger.info({ host: context.config.HOST, port: server.port }, 'listening');

  await signal;
  context.logger.info('shutting down');
  await Promise.all([server.stop(), jobs.stop()]);
  await context.pool.end();
}
