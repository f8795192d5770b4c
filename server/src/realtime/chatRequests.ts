import {
  type ChatMessage,
  type ChatRoomRequest,
  chatRoomRequestSchema,
  type ClientSocketEvents,
  ForbiddenError,
  newChatMessageSchema,
} from '@nearpost/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { authorizeChatAccess, sendMessage } from '../chat';
import type { ServiceContext } from '../context';
import { convertToRefusal } from './errors';
import { evictSockets } from './eviction';
import { getMatchRoom, type SocketServer, type UserSocket } from './rooms';

/** The default `API_RATE_LIMIT_PER_MINUTE` of 1,200 allows a user 60 messages a minute. */
const POINTS_PER_MESSAGE = 20;

type SocketRequest = { context: ServiceContext; io: SocketServer; socket: UserSocket; payload: unknown };
type RequestHandler = (request: SocketRequest) => Promise<unknown>;

async function joinRoom({ context, socket, payload }: SocketRequest): Promise<ChatRoomRequest> {
  const { matchId } = chatRoomRequestSchema.parse(payload);
  await authorizeChatAccess(context, socket.data.userId, matchId);
  await socket.join(getMatchRoom(matchId));
  return { matchId };
}

async function leaveRoom({ socket, payload }: SocketRequest): Promise<void> {
  await socket.leave(getMatchRoom(chatRoomRequestSchema.parse(payload).matchId));
}

async function sendToRoom({ context, io, socket, payload }: SocketRequest): Promise<ChatMessage> {
  const message = newChatMessageSchema.parse(payload);
  try {
    return await sendMessage(context, socket.data.userId, message);
  } catch (error) {
    // The chat can have expired since the last periodic eviction.
    if (error instanceof ForbiddenError) await evictSockets(context, io, [message.matchId]);
    throw error;
  }
}

export function handleChatRequests(context: ServiceContext, io: SocketServer): void {
  const rateLimiter = new RateLimiterMemory({
    points: context.config.API_RATE_LIMIT_PER_MINUTE,
    duration: 60,
  });

  io.on('connection', (socket) => {
    // A socket's requests run one at a time, so that its messages are stored in the order they were sent.
    let previousRequest: Promise<unknown> = Promise.resolve();

    function addHandler(eventName: keyof ClientSocketEvents, handler: RequestHandler, points = 1): void {
      async function runRequest(payload: unknown): Promise<unknown> {
        await rateLimiter.consume(`${eventName}:${socket.data.userId}`, points);
        const request = previousRequest.then(() => handler({ context, io, socket, payload }));
        previousRequest = request.catch(() => undefined);
        return request;
      }

      socket.on(eventName, async (payload, acknowledge) => {
        const response = await runRequest(payload).catch((error: unknown) => ({
          error: convertToRefusal(context.logger, error),
        }));
        if (typeof acknowledge === 'function') acknowledge(response);
      });
    }

    addHandler('match:join', joinRoom);
    addHandler('match:leave', leaveRoom);
    addHandler('message:send', sendToRoom, POINTS_PER_MESSAGE);
  });
}
