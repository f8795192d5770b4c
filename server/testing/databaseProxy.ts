import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Forwards TCP connections to the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let isReachable = true;

  const proxy = createServer((clientSocket) => {
    if (!isReachable) return void clientSocket.resetAndDestroy();
    const databaseSocket = connect(target);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    sockets.push(clientSocket, databaseSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Stops forwarding on the open connections without closing them. New connections work. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    /** Closes the open connections, and resets new ones until `endOutage`. */
    startOutage() {
      isReachable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isReachable = true;
    },
    stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
