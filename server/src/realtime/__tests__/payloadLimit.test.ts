import { MAX_MESSAGE_LENGTH, MAX_SLOT_COUNT, MAX_TEAM_MEMBER_COUNT } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { sendMessage } from '../../../testing/factories/chat';
import { createTeamMatchWithOpponent } from '../../../testing/factories/matches';
import { createNotification } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { connectClient, connectToRoom, waitUntil } from './clients';

const server = await setUpTestServer();
const MAX_PARTICIPANT_COUNT = 2 * MAX_TEAM_MEMBER_COUNT + MAX_SLOT_COUNT;
const FOUR_BYTE_CHARACTER = '🥅';

/** Joins one socket per reader. The sender has an avatar and the longest nickname. */
async function joinLargestRoom() {
  const { homeLeader: sender, homeTeam, match } = await createTeamMatchWithOpponent(server);
  await server.pool.query(
    `WITH image AS (INSERT INTO images (content, created_at) VALUES ('', now()) RETURNING id)
     UPDATE users SET nickname = $2, avatar_image_id = (SELECT id FROM image) WHERE id = $1`,
    [sender.id, FOUR_BYTE_CHARACTER.repeat(30)],
  );
  const { rows: readers } = await server.pool.query(
    `WITH members AS (
       INSERT INTO users (email, created_at) SELECT index || '@example.com', now() FROM generate_series(1, $2) index
       RETURNING id)
     INSERT INTO team_members (team_id, user_id, sport, joined_at) SELECT $1, id, 'soccer', now() FROM members
     RETURNING user_id AS id`,
    [homeTeam.id, MAX_PARTICIPANT_COUNT],
  );
  const clients = await Promise.all(
    readers.map(async ({ id }) =>
      connectToRoom(server, { accessToken: await server.createLongLivedToken(id) }, match.id),
    ),
  );
  return { sender, match, clients };
}

describe('the 8,000-byte limit of a NOTIFY payload', () => {
  it.each([
    ['four-byte', FOUR_BYTE_CHARACTER.repeat(MAX_MESSAGE_LENGTH)],
    ['escaped', '"\n\t\\'.repeat(MAX_MESSAGE_LENGTH / 4)],
  ])('lets 1,000 %s characters reach everyone in the largest room once', async (_description, body) => {
    const { sender, match, clients } = await joinLargestRoom();

    await sendMessage(server, sender, match.id, body);
    await sendMessage(server, sender, match.id, 'Marker');

    await waitUntil(() => clients.every((client) => client.getBodies().includes('Marker')));
    for (const client of clients) expect(client.getBodies()).toEqual([body, 'Marker']);
  });

  it('truncates the text of a pushed notification that would exceed it', async () => {
    const player = await createPlayer(server);
    const client = await connectClient(server, player.accessToken);
    const text = FOUR_BYTE_CHARACTER.repeat(2000);

    await createNotification(server, player, { title: text, body: text });

    await waitUntil(() => client.notifications.length > 0);
    expect(client.notifications).toMatchObject([
      { title: FOUR_BYTE_CHARACTER.repeat(250), body: FOUR_BYTE_CHARACTER.repeat(1000) },
    ]);
  });
});
