import type { NewTeam, Team, TeamDetail } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import type { TestPlayer } from './players';
import { LONDON } from './regions';
import { getSuccessBody } from './responses';

/** Creates a team, by default an open soccer team in London. */
export function createTeam(leader: TestPlayer, overrides: Partial<NewTeam> = {}) {
  const input: NewTeam = { name: 'Marsh Rovers', sport: 'soccer', region: LONDON.id, isOpen: true };
  return getSuccessBody<TeamDetail>(leader.api.post('/teams').send({ ...input, ...overrides }));
}

/** Writes the membership directly, so that it causes no notification. */
export async function addTeamMember(server: TestServer, team: Team, player: TestPlayer) {
  await server.pool.query(
    'INSERT INTO team_members (team_id, user_id, sport, joined_at) VALUES ($1, $2, $3, $4)',
    [team.id, player.id, team.sport, server.clock.now()],
  );
}

export function getTeamDetail(viewer: TestPlayer, team: Team) {
  return getSuccessBody<TeamDetail>(viewer.api.get(`/teams/${team.id}`));
}

/** In the order of joining. */
export async function getTeamMemberIds(viewer: TestPlayer, team: Team) {
  return (await getTeamDetail(viewer, team)).members.map((member) => member.userId);
}
