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

function convertRefusal({ error }: ErrorBody): ApiError {
  return new ApiError(error.code, error.message);
}

export async function joinRoom(socket: AppSocket, matchId: string): Promise<void> {
  const response = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck('match:join', { matchId });
  if ('error' in response) throw convertRefusal(response);
}

export async function sendMessage(socket: AppSocket, message: NewChatMessage): Promise<ChatMessage> {
  // Socket.IO would buffer the message until it reconnects.
  if (!socket.connected) throw new ApiError('offline', OFFLINE_MESSAGE);
  const response = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck('message:send', message);
  if ('error' in response) throw convertRefusal(response);
  return response;
}
