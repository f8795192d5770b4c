import { describe, expect, it, onTestFinished } from 'vitest';

import { applyToMatch, setApplicationStatus } from '../../../testing/factories/applications';
import { createChatRoom, sendMessage } from '../../../testing/factories/chat';
import { createTeamMatchWithOpponent } from '../../../testing/factories/matches';
import { blockPlayer, createPlayer } from '../../../testing/factories/players';
import { addTeamMember, sendMemberRemoval } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { connectClient, connectToRoom, flushEvents, waitUntil } from './clients';

const server = await setUpTestServer();

describe('a pending applicant', () => {
  async function connectApplicant() {
    const { host, match } = await createChatRoom(server);
    const applicant = await createPlayer(server);
    await applyToMatch(applicant, match);
    return { host, match, applicant, client: await connectClient(server, applicant.accessToken) };
  }

  it('cannot join', async () => {
    const { match, client } = await connectApplicant();

    expect(await client.joinRoom(match.id)).toEqual({
      error: { code: 'not_participant', message: 'Available after approval' },
    });
  });

  it('cannot send', async () => {
    const { match, client } = await connectApplicant();

    expect((await client.sendMessage(match.id, 'Hello')).error.code).toBe('not_participant');
  });

  it('receives no message after a refused join', async () => {
    const { host, match, applicant, client } = await connectApplicant();
    await client.joinRoom(match.id);

    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, applicant, client);
    expect(client.messages).toEqual([]);
  });
});

describe('loss of access on an open socket', () => {
  it('evicts a member who is removed from their team', async () => {
    const { awayLeader, awayTeam, match } = await createTeamMatchWithOpponent(server);
    const member = await createPlayer(server);
    await addTeamMember(server, awayTeam, member);
    const client = await connectToRoom(server, member, match.id);

    await sendMemberRemoval(awayLeader, awayTeam, member);

    await waitUntil(() => client.evictedMatchIds.length > 0);
    expect(client.evictedMatchIds).toEqual([match.id]);
  });

  it('evicts an opponent that withdraws', async () => {
    const { awayLeader, teamApplication, match } = await createTeamMatchWithOpponent(server);
    const client = await connectToRoom(server, awayLeader, match.id);

    await setApplicationStatus(awayLeader, teamApplication, 'withdrawn');

    await waitUntil(() => client.evictedMatchIds.length > 0);
    expect(client.evictedMatchIds).toEqual([match.id]);
  });

  it('delivers nothing when the eviction event is missed', async () => {
    const { host, player, match, application } = await createChatRoom(server);
    const client = await connectToRoom(server, player, match.id);
    await server.pool.query('ALTER TABLE slots DISABLE TRIGGER slot_released');
    onTestFinished(
      async () => void (await server.pool.query('ALTER TABLE slots ENABLE TRIGGER slot_released')),
    );
    await setApplicationStatus(player, application, 'withdrawn');

    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, player, client);
    expect(client).toMatchObject({ evictedMatchIds: [], messages: [] });
  });
});

describe('message:new', () => {
  it('skips a user who has blocked the sender', async () => {
    const { host, player, match } = await createChatRoom(server);
    const client = await connectToRoom(server, player, match.id);
    await blockPlayer(player, host);

    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, player, client);
    expect(client.messages).toEqual([]);
  });

  it('skips a socket that has left the room', async () => {
    const { host, player, match } = await createChatRoom(server);
    const client = await connectToRoom(server, player, match.id);
    await client.socket.emitWithAck('match:leave', { matchId: match.id });

    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, player, client);
    expect(client.messages).toEqual([]);
  });
});
