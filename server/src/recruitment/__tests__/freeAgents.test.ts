import { DAY_MS, type FreeAgent, type Page, PAGE_SIZE, type Team, type UserUpdate } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { sendOffer } from '../../../testing/factories/recruitment';
import { SEOUL } from '../../../testing/factories/regions';
import { getSuccessBody } from '../../../testing/factories/responses';
import { createTeam, createTeamWithLeader, insertFreeAgents } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
let leader: TestPlayer;
let team: Team;

beforeEach(async () => {
  ({ leader, team } = await createTeamWithLeader(server));
});

function createFreeAgent(profile: UserUpdate = {}) {
  return createPlayer(server, { nickname: 'Theo', isFreeAgent: true, ...profile });
}

function getFreeAgentPage(query: object = {}) {
  return getSuccessBody<Page<FreeAgent>>(leader.api.get(`/teams/${team.id}/free-agents`).query(query));
}

async function getNicknames(query?: object) {
  return (await getFreeAgentPage(query)).items.map((freeAgent) => freeAgent.nickname);
}

describe('GET /teams/:id/free-agents', () => {
  it("lists the free agents of the team's region by default", async () => {
    await createFreeAgent();
    await createFreeAgent({ nickname: 'Jun', homeRegion: SEOUL.id });
    await createPlayer(server);

    expect(await getNicknames()).toEqual(['Theo']);
  });

  it('filters by region', async () => {
    await createFreeAgent();
    await createFreeAgent({ nickname: 'Jun', homeRegion: SEOUL.id });

    expect(await getNicknames({ region: SEOUL.id })).toEqual(['Jun']);
  });

  it("filters by any of a player's positions", async () => {
    await createFreeAgent({ positions: ['GK', 'FW'] });
    await createFreeAgent({ nickname: 'Jun', positions: ['MF'] });

    expect(await getNicknames({ position: 'FW' })).toEqual(['Theo']);
  });

  it('omits a free agent who has a team in the same sport', async () => {
    await createTeam(await createFreeAgent({ nickname: 'Jun' }), { sport: 'soccer' });
    await createTeam(await createFreeAgent(), { sport: 'futsal' });

    expect(await getNicknames()).toEqual(['Theo']);
  });

  it('omits both directions of a block', async () => {
    await (await createFreeAgent()).api.put(`/blocks/${leader.id}`);
    await leader.api.put(`/blocks/${(await createFreeAgent()).id}`);

    expect(await getNicknames()).toEqual([]);
  });

  it.each([
    ['suspended', 'suspended_at = now()'],
    ['deleted', 'deleted_at = now(), email = NULL'],
  ])('omits a %s account', async (_state, assignments) => {
    const { id } = await createFreeAgent();
    await server.pool.query(`UPDATE users SET ${assignments} WHERE id = $1`, [id]);

    expect(await getNicknames()).toEqual([]);
  });

  it.each([
    [0, true],
    [7, false],
  ])('%i days after an offer, reports hasActiveOffer as %s', async (dayCount, hasActiveOffer) => {
    await sendOffer(leader, team, await createFreeAgent());
    server.clock.advanceTime(dayCount * DAY_MS);

    expect((await getFreeAgentPage()).items).toMatchObject([{ hasActiveOffer }]);
  });

  it('pages through accounts with equal timestamps', async () => {
    const expectedIds = await insertFreeAgents(server, PAGE_SIZE + 5);

    const firstPage = await getFreeAgentPage();
    const secondPage = await getFreeAgentPage({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });
});
