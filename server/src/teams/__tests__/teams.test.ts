import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { LONDON, SEOUL } from '../../../testing/factories/regions';
import {
  addTeamMember,
  createTeam,
  createTeamWithLeader,
  createTeamWithMember,
  getTeamDetail,
} from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const TEAM_FIELDS = { name: 'Dockside', sport: 'soccer', region: LONDON.id, isOpen: true };

describe('POST /teams', () => {
  it('makes the creator the leader and only member', async () => {
    const player = await createPlayer(server);

    const response = await player.api.post('/teams').send(TEAM_FIELDS);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...TEAM_FIELDS,
      leaderId: player.id,
      members: [{ userId: player.id, role: 'leader' }],
    });
  });

  it('refuses a second team in the same sport', async () => {
    const { member } = await createTeamWithMember(server);

    const response = await member.api.post('/teams').send(TEAM_FIELDS);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'already_in_team' } } });
  });

  it('allows one team in each sport', async () => {
    const { leader } = await createTeamWithLeader(server, { sport: 'futsal' });

    await createTeam(leader, { sport: 'soccer' });

    const response = await leader.api.get('/users/me/teams');
    expect(response.body.items).toMatchObject([{ sport: 'soccer' }, { sport: 'futsal' }]);
  });

  it('creates one team from concurrent requests', async () => {
    const player = await createPlayer(server);

    const responses = await Promise.all([1, 2, 3].map(() => player.api.post('/teams').send(TEAM_FIELDS)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('applies a retry with the same id to the existing team', async () => {
    const { leader, team } = await createTeamWithLeader(server, { id: randomUUID() });

    const retriedTeam = await createTeam(leader, { id: team.id, name: 'Corrected' });

    expect(retriedTeam).toEqual({ ...team, name: 'Corrected' });
  });

  it("refuses the id of another user's team", async () => {
    const { team } = await createTeamWithLeader(server);
    const player = await createPlayer(server);

    const response = await player.api.post('/teams').send({ ...TEAM_FIELDS, id: team.id });

    expect(response.status).toBe(409);
    expect(await getTeamDetail(player, team)).toEqual(team);
  });

  it.each([
    ['name', '   '],
    ['name', 'x'.repeat(31)],
    ['name', 'a\u0000b'],
    ['sport', 'rugby'],
    ['region', '1'],
  ])('reports an invalid %s (%j)', async (fieldName, value) => {
    const player = await createPlayer(server);

    const response = await player.api.post('/teams').send({ ...TEAM_FIELDS, [fieldName]: value });

    expect(response.status).toBe(400);
    expect(response.body.error.fields).toHaveProperty(fieldName);
  });
});

describe('team_members', () => {
  it('rejects a second membership in one sport', async () => {
    const { member } = await createTeamWithMember(server);
    const { team } = await createTeamWithLeader(server);

    await expect(addTeamMember(server, team, member)).rejects.toThrow('one_team_per_sport');
  });
});

describe('GET /teams/:id', () => {
  it('shows the roster, without email addresses, to any signed-in user', async () => {
    const { team } = await createTeamWithMember(server);

    const { members } = await getTeamDetail(await createPlayer(server), team);

    expect(members).toMatchObject([
      { nickname: 'Sam', role: 'leader' },
      { nickname: 'Amara', role: 'member' },
    ]);
    expect(JSON.stringify(members)).not.toContain('@');
  });

  it('requires sign-in', async () => {
    const { team } = await createTeamWithLeader(server);

    expect((await server.guest.get(`/teams/${team.id}`)).status).toBe(401);
  });

  it('responds with 404 for an unknown id', async () => {
    const player = await createPlayer(server);

    expect((await player.api.get(`/teams/${randomUUID()}`)).status).toBe(404);
  });
});

describe('PATCH /teams/:id', () => {
  it('changes only the given fields', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    const response = await leader.api.patch(`/teams/${team.id}`).send({ region: SEOUL.id, isOpen: false });

    expect(response.body).toEqual({ ...team, region: SEOUL.id, isOpen: false });
  });

  it('keeps the sport', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    const response = await leader.api.patch(`/teams/${team.id}`).send({ sport: 'futsal' });

    expect(response.body.sport).toBe('soccer');
  });
});
