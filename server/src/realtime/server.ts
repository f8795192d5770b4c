import type { Server } from 'node:http';

import type { ServiceContext } from '../context';

export type Realtime = {
  /** Disconnects every socket and releases the database connections that carry events. */
  close(): Promise<void>;
};

export async function attachRealtime(_context: ServiceContext, _httpServer: Server): Promise<Realtime> {
  return { close: async () => undefined };
}
