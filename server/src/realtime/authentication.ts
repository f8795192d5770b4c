import type { ServiceContext } from '../context';
import { UnauthenticatedError } from '../http/errors';
import { authenticateToken, type Identity } from '../sessions';
import { convertToRefusal } from './errors';
import { getSessionRoom, getUserRoom, type SocketServer, type UserSocket } from './rooms';

async function authenticateSocket(context: ServiceContext, socket: UserSocket): Promise<Identity> {
  const { token } = socket.handshake.auth;
  if (typeof token !== 'string') throw new UnauthenticatedError();
  return authenticateToken(context, token);
}

/** Admits only sockets with a valid access token. A socket then lasts as long as its session, not its token. */
export function requireAuthentication(context: ServiceContext, io: SocketServer): void {
  io.use(async (socket, next) => {
    try {
      socket.data = await authenticateSocket(context, socket);
      next();
    } catch (error) {
      const refusal = convertToRefusal(context.logger, error);
      next(Object.assign(new Error(refusal.message), { data: refusal }));
    }
  });

  io.on('connection', (socket) => {
    void socket.join([getSessionRoom(socket.data.sessionId), getUserRoom(socket.data.userId)]);
    // The session can have ended after the first check, before the socket was in the session's room.
    authenticateSocket(context, socket).catch(() => socket.disconnect(true));
  });
}
