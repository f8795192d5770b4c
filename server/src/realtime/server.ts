import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';

import { Server } from 'socket.io';

import type { ServiceContext } from '../context';
import { requireAuthentication } from './authentication';
import { handleChatRequests } from './chatRequests';
import { applyDatabaseEvent } from './databaseEvents';
import { DatabaseListener } from './databaseListener';
import { scheduleEviction } from './eviction';
import type { SocketServer } from './rooms';

const MAX_PACKET_BYTES = 100_000;

type Realtime = {
  /** Disconnects every socket and releases the database connection that carries events. */
  close(): Promise<void>;
};

/**
 * Serves Socket.IO. Each process emits to its own sockets what PostgreSQL publishes to all processes.
 * A socket is connected only while its process receives every event, so a connected client misses none.
 */
export async function attachRealtime(context: ServiceContext, httpServer: HttpServer): Promise<Realtime> {
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    allowRequest: (_request, respond) => respond(null, listener.isListening),
  });
  const listener = new DatabaseListener(context.config.DATABASE_URL, context.logger, {
    onEvent: async (json) => applyDatabaseEvent(context, io, JSON.parse(json)),
    // Closing the transport, unlike disconnect(), makes a client reconnect and catch up by itself.
    onInterruption: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
  });
  io.on('connection', (socket) => {
    // The interruption can have begun during this socket's handshake.
    if (!listener.isListening) socket.conn.close();
  });
  requireAuthentication(context, io);
  handleChatRequests(context, io);

  const upgradedConnections = new Set<Duplex>();
  httpServer.on('upgrade', (_request, connection) => {
    upgradedConnections.add(connection);
    connection.once('close', () => upgradedConnections.delete(connection));
  });

  await listener.connect();
  const evictionInterval = scheduleEviction(context, io);
  return {
    async close() {
      clearInterval(evictionInterval);
      // A WebSocket's closing handshake would wait 30 seconds for a phone that has lost its signal.
      for (const connection of upgradedConnections) connection.destroy();
      await Promise.all([listener.close(), io.close()]);
    },
  };
}
