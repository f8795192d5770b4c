import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ServiceContext } from './context';
import { attachRealtime } from './realtime';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the idle timeout of common proxies, so that a proxy never reuses a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 80_000;

export type RunningServer = {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have been answered. */
  stop(): Promise<void>;
};

/** Serves `app` and Socket.IO on the configured host and port. */
export async function startServer(context: ServiceContext, app: RequestListener): Promise<RunningServer> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const realtime = await attachRealtime(context, httpServer);
  const { HOST, PORT } = context.config;
  await once(httpServer.listen(PORT, HOST), 'listening').catch(async (cause: Error) => {
    await realtime.close();
    throw new Error(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${cause.message}`, { cause });
  });

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      // close() ends only the connections that are idle when it is called.
      const idleInterval = setInterval(() => httpServer.closeIdleConnections(), 50);
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), 'close'), realtime.close()]);
      clearInterval(idleInterval);
      clearTimeout(timeout);
    },
  };
}
