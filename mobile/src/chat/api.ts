import type {
  ChatMessage,
  ChatMessagePage,
  ChatMessageQuery,
  ErrorBody,
  NewChatMessage,
} from '@nearpost/domain';

import { ApiError, OFFLINE_MESSAGE } from '@/api/errors';
import { type HttpClient, REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import type { AppSocket } from '@/services';

export function fetchMessages(
  api: HttpClient,
  matchId: string,
  params: ChatMessageQuery,
): Promise<ChatMessagePage> {
  return api.get(`/matches/${matchId}/messages`, { params });
}

export function markRoomRead(api: HttpClient, matchId: string): Promise<void> {
  return api.post(`/matches/${matchId}/messages/read`);
}

/** Throws a refusal as an `ApiError`, and reconnects after a timeout. */
async function readAcknowledgement<Result extends object>(
  socket: AppSocket,
  acknowledgement: Promise<Result | ErrorBody>,
): Promise<Result> {
  const response = await acknowledgement.catch((error: unknown) => {
    // A change of network leaves the connection half-open, and Socket.IO's ping takes 45 s to detect that.
    if (socket.connected) socket.io.engine.close();
    throw error;
  });
  if ('error' in response) throw new ApiError(response.error.code, response.error.message);
  return response;
}

export async function joinRoom(socket: AppSocket, matchId: string): Promise<void> {
  await readAcknowledgement(
    socket,
    socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck('match:join', { matchId }),
  );
}

export async function sendMessage(socket: AppSocket, message: NewChatMessage): Promise<ChatMessage> {
  // Socket.IO would buffer the message until it reconnects.
  if (!socket.connected) throw new ApiError('offline', OFFLINE_MESSAGE);
  return readAcknowledgement(socket, socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck('message:send', message));
}
