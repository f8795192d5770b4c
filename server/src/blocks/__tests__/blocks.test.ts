import { randomUUID } from 'node:crypto';

import { PAGE_SIZE } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
let blocker: TestPlayer;
let player: TestPlayer;

beforeEach(async () => {
  [blocker, player] = await Promise.all([createPlayer(server), createPlayer(server)]);
});

async function getBlockedIds({ api }: TestPlayer) {
  return (await api.get('/blocks')).body.items.map(({ id }) => id);
}

describe('PUT /blocks/:id', () => {
  it('stores one block for a repeated request', async () => {
    await blocker.api.put(`/blocks/${player.id}`).expect(204);
    await blocker.api.put(`/blocks/${player.id}`).expect(204);

    expect(await getBlockedIds(blocker)).toEqual([player.id]);
  });

  it('refuses the id of the caller', async () => {
    expect((await blocker.api.put(`/blocks/${blocker.id}`)).body.error.code).toBe('self_block');
  });

  it('responds 404 for an unknown player', async () => {
    expect((await blocker.api.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe('DELETE /blocks/:id', () => {
  beforeEach(async () => {
    await blocker.api.put(`/blocks/${player.id}`);
  });

  it('removes the block', async () => {
    await blocker.api.delete(`/blocks/${player.id}`);

    expect(await getBlockedIds(blocker)).toEqual([]);
  });

  it('keeps the block when the blocked player calls it', async () => {
    await player.api.delete(`/blocks/${blocker.id}`);

    expect(await getBlockedIds(blocker)).toEqual([player.id]);
  });
});

describe('GET /blocks', () => {
  it('pages through blocks with equal timestamps', async () => {
    await server.pool.query(
      `WITH players AS (
         INSERT INTO users (email, created_at) SELECT n || '@example.com', $3 FROM generate_series(0, $2) n RETURNING id
       ) INSERT INTO blocks SELECT $1, id, $3 FROM players`,
      [blocker.id, PAGE_SIZE, server.clock.now()],
    );

    const { body: firstPage } = await blocker.api.get('/blocks');
    const { body: lastPage } = await blocker.api.get('/blocks').query({ cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });
});
