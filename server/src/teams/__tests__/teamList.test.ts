import { MINUTE_MS, type Page, PAGE_SIZE, type TeamListing } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { applyToTeam, createRecruitPost } from '../../../testing/factories/recruitment';
import { LONDON, SEOUL } from '../../../testing/factories/regions';
import { getSuccessBody } from '../../../testing/factories/responses';
import { createTeamWithLeader, insertFreeAgents, sendTeamDisbanding } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { createTeam } from '../service';

const server = await setUpTestServer();

function getTeamPage(viewer: TestPlayer, query: object = {}) {
  return getSuccessBody<Page<TeamListing>>(viewer.api.get('/teams').query(query));
}

async function getTeamNames(query: object = {}) {
  return (await getTeamPage(await createPlayer(server), query)).items.map((team) => team.name);
}

describe('GET /teams', () => {
  it('filters by region and sport', async () => {
    await createTeamWithLeader(server, { name: 'London soccer' });
    await createTeamWithLeader(server, { name: 'London futsal', sport: 'futsal' });
    await createTeamWithLeader(server, { name: 'Seoul soccer', region: SEOUL.id });

    expect(await getTeamNames({ region: LONDON.id, sport: 'soccer' })).toEqual(['London soccer']);
  });

  it('omits closed teams by default', async () => {
    await createTeamWithLeader(server, { isOpen: false });

    expect(await getTeamNames()).toEqual([]);
  });

  it('lists closed teams with includeClosed', async () => {
    await createTeamWithLeader(server, { isOpen: false });

    expect(await getTeamNames({ includeClosed: true })).toEqual(['Marsh Rovers']);
  });

  it('omits disbanded teams', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await sendTeamDisbanding(leader, team);

    expect(await getTeamNames({ includeClosed: true })).toEqual([]);
  });

  it.each([
    ['  ATLETICO ', 'Atlético Peckham'],
    ['풋살', '한강풋살'],
    ['%', '100% FC'],
  ])('matches the query %j to %j only', async (query, name) => {
    await createTeamWithLeader(server);
    await createTeamWithLeader(server, { name });

    expect(await getTeamNames({ query })).toEqual([name]);
  });

  it('finds a team by its edited name', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await leader.api.patch(`/teams/${team.id}`).send({ name: 'Dockside' });

    expect(await getTeamNames({ query: 'dock' })).toEqual(['Dockside']);
  });

  it('lists the team with the newest recruit post first, with that post', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    server.clock.advanceTime(MINUTE_MS);
    await createTeamWithLeader(server, { name: 'Dockside' });
    server.clock.advanceTime(MINUTE_MS);
    const { positions, message } = await createRecruitPost(leader, team);

    const { items } = await getTeamPage(leader);

    expect(items).toMatchObject([{ id: team.id, latestPost: { positions, message } }, { latestPost: null }]);
  });

  it('reports a pending application to its applicant only', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    const applicant = await createPlayer(server);
    const { id } = await applyToTeam(applicant, team);

    expect((await getTeamPage(applicant)).items).toMatchObject([{ pendingApplicationId: id }]);
    expect((await getTeamPage(leader)).items).toMatchObject([{ pendingApplicationId: null }]);
  });

  it('pages through teams with equal timestamps', async () => {
    const fields = { name: 'Team', sport: 'soccer', region: LONDON.id, isOpen: true } as const;
    for (const leaderId of await insertFreeAgents(server, PAGE_SIZE + 1)) {
      await createTeam(server.context, leaderId, fields);
    }
    const viewer = await createPlayer(server);

    const firstPage = await getTeamPage(viewer);
    const secondPage = await getTeamPage(viewer, { cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ items: [{}], nextCursor: null });
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });
});
