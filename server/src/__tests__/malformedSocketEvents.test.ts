import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { connectChatClient, createChatRoom } from '../../testing/factories/chat';
import { setUpTestServer } from '../../testing/setUpTestServer';
import { describeField, listMalformedFields, replaceField, VALUES_OF_EACH_TYPE } from './malformedValues';

const server = await setUpTestServer();

async function connectPlayer() {
  const { player, match } = await createChatRoom(server);
  const client = await connectChatClient(server, player.accessToken);
  onTestFinished(() => void client.socket.close());
  return { ...client, matchId: match.id };
}

it('refuses a malformed token as unauthenticated', async () => {
  const refusalCodes = new Set<string>();

  for (const { value: token } of listMalformedFields({ token: 'header.payload.signature' })) {
    refusalCodes.add(await connectChatClient(server, token).catch((error) => error.data.code));
  }

  expect(refusalCodes).toEqual(new Set(['unauthenticated']));
});

describe.each(['match:join', 'match:leave', 'message:send'])('%s', (eventName) => {
  it('yields no internal_error for a malformed payload or field', async () => {
    const { socket, matchId } = await connectPlayer();
    const buildEvent = () => ({ payload: { id: randomUUID(), matchId, body: 'Hello' } });
    const internalErrors: string[] = [];

    for (const field of listMalformedFields(buildEvent())) {
      const response = await socket.emitWithAck(eventName, replaceField(buildEvent(), field).payload);
      if (response?.error?.code === 'internal_error') internalErrors.push(describeField(field));
    }

    expect(internalErrors).toEqual([]);
  });

  it('leaves the socket usable after a missing, binary or surplus argument', async () => {
    const { socket, matchId, joinRoom } = await connectPlayer();

    socket.emit(eventName);
    socket.emit(eventName, Buffer.from([0]));
    for (const value of VALUES_OF_EACH_TYPE) socket.emit(eventName, { matchId }, value);

    expect(await joinRoom(matchId)).toEqual({ matchId });
  });
});

it.each(['error', 'message:new', '__proto__'])('ignores the event %s from a client', async (eventName) => {
  const { socket, matchId, joinRoom } = await connectPlayer();

  socket.emit(eventName, { matchId });

  expect(await joinRoom(matchId)).toEqual({ matchId });
});
