import type { NewTeam, Team, TeamDetail } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import { createPlayer, type TestPlayer } from './players';
import { LONDON } from './regions';
import { getSuccessBody } from './responses';

/** Creates a team, by default an open soccer team in London. */
export function createTeam(leader: TestPlayer, overrides: Partial<NewTeam> = {}) {
  const input: NewTeam = { name: 'Marsh Rovers', sport: 'soccer', region: LONDON.id, isOpen: true };
  return getSuccessBody<TeamDetail>(leader.api.post('/teams').send({ ...input, ...overrides }));
}

/** Writes the membership directly, so that it causes no notification. */
export async function addTeamMember(server: TestServer, team: Team, player: { id: string }) {
  await server.pool.query(
    'INSERT INTO team_members (team_id, user_id, sport, joined_at) VALUES ($1, $2, $3, $4)',
    [team.id, player.id, team.sport, server.clock.now()],
  );
}

/** Creates Marsh Rovers, whose only member is its leader, Sam. */
export async function createTeamWithLeader(server: TestServer, overrides?: Partial<NewTeam>) {
  const leader = await createPlayer(server, { nickname: 'Sam' });
  return { leader, team: await createTeam(leader, overrides) };
}

/** Creates Marsh Rovers with its leader, Sam, and one member, Amara. */
export async function createTeamWithMember(server: TestServer) {
  const { leader, team } = await createTeamWithLeader(server);
  const member = await createPlayer(server, { nickname: 'Amara' });
  await addTeamMember(server, team, member);
  return { leader, member, team };
}

/** Inserts London free agents without credentials, which is much faster than registering them. Returns their ids. */
export async function insertFreeAgents(server: TestServer, userCount: number) {
  const { rows } = await server.pool.query<{ id: string }>(
    `INSERT INTO users (email, home_region, is_free_agent, created_at)
     SELECT gen_random_uuid() || '@example.com', $1, true, $2 FROM generate_series(1, $3)
     RETURNING id`,
    [LONDON.id, server.clock.now(), userCount],
  );
  return rows.map((row) => row.id);
}

export function getTeamDetail(viewer: TestPlayer, team: Team) {
  return getSuccessBody<TeamDetail>(viewer.api.get(`/teams/${team.id}`));
}

/** In the order of joining. */
export async function getTeamMemberIds(viewer: TestPlayer, team: Team) {
  return (await getTeamDetail(viewer, team)).members.map((member) => member.userId);
}

export function sendMemberRemoval(actor: TestPlayer, team: Team, member: TestPlayer) {
  return actor.api.delete(`/teams/${team.id}/members/${member.id}`);
}

export function leaveTeam(member: TestPlayer, team: Team) {
  return getSuccessBody(sendMemberRemoval(member, team, member));
}

export function sendLeadershipTransfer(leader: TestPlayer, team: Team, successor: TestPlayer) {
  return leader.api.put(`/teams/${team.id}/leader`).send({ userId: successor.id });
}

export function sendTeamDisbanding(leader: TestPlayer, team: Team) {
  return leader.api.delete(`/teams/${team.id}`);
}
