import { randomUUID } from 'node:crypto';

import type { ChatMessage, ChatMessagePage, ChatMessageQuery, Notification } from '@nearpost/domain';
import { io } from 'socket.io-client';

import type { TestServer } from '../testServer';
import { addParticipant } from './applications';
import { createMatch } from './matches';
import { createPlayer, type TestPlayer } from './players';
import { getSuccessBody } from './responses';

export type ServerAddress = { url: string };

/** Creates a general match that Priya hosts, with Alex approved. */
export async function createChatRoom(server: TestServer) {
  const host = await createPlayer(server, { nickname: 'Priya' });
  const player = await createPlayer(server, { nickname: 'Alex' });
  const match = await createMatch(server, host);
  const application = await addParticipant(host, player, match);
  return { host, player, match, application, path: `/matches/${match.id}/chat` };
}

export type ChatClient = Awaited<ReturnType<typeof connectChatClient>>;

/** Opens a socket that records what it receives. Rejects with the server's refusal. */
export async function connectChatClient({ url }: ServerAddress, token: unknown) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
  const messages: ChatMessage[] = [];
  const notifications: Notification[] = [];
  const evictedMatchIds: string[] = [];
  socket.on('message:new', (message) => messages.push(message));
  socket.on('notification:new', (notification) => notifications.push(notification));
  socket.on('match:evicted', ({ matchId }) => evictedMatchIds.push(matchId));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
    // A transport that closes during the handshake emits neither of those events.
    socket.once('disconnect', (reason) => reject(new Error(`The handshake ended with "${reason}".`)));
  });

  async function sendRequest(event: string, payload: object) {
    // Socket.IO would buffer the event, and its acknowledgement would never settle.
    if (!socket.connected) throw new Error(`Cannot send ${event}: the socket is disconnected.`);
    return socket.emitWithAck(event, payload);
  }

  return {
    socket,
    messages,
    notifications,
    evictedMatchIds,
    getBodies: () => messages.map((message) => message.body),
    joinRoom: (matchId: string) => sendRequest('match:join', { matchId }),
    sendMessage: (matchId: string, body: string, id: string = randomUUID()) =>
      sendRequest('message:send', { id, matchId, body }),
  };
}

/** Sends `bodies` in order, on a socket that it closes afterwards. */
export async function sendMessages(
  server: ServerAddress,
  player: TestPlayer,
  matchId: string,
  bodies: string[],
) {
  const client = await connectChatClient(server, player.accessToken);
  const responses = await Promise.all(bodies.map((body) => client.sendMessage(matchId, body)));
  client.socket.close();

  const refusal = responses.find((response) => response.error);
  if (refusal) throw new Error(`message:send was refused: ${JSON.stringify(refusal)}`);
  return responses as ChatMessage[];
}

export async function sendMessage(server: ServerAddress, player: TestPlayer, matchId: string, body: string) {
  return (await sendMessages(server, player, matchId, [body]))[0]!;
}

/** Returns "Message 1" to "Message <count>". */
export function buildMessageBodies(count: number) {
  return Array.from({ length: count }, (_element, index) => `Message ${index + 1}`);
}

export function getMessagePage(player: TestPlayer, matchId: string, query: ChatMessageQuery = {}) {
  return getSuccessBody<ChatMessagePage>(player.api.get(`/matches/${matchId}/messages`).query(query));
}

export async function getMessageBodies(player: TestPlayer, matchId: string, query?: ChatMessageQuery) {
  return (await getMessagePage(player, matchId, query)).items.map((message) => message.body);
}
