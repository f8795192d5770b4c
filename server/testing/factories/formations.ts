import { type Formation, type FormationInput, listPlacements, type NewMatch } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import { createTeamMatchWithOpponent } from './matches';
import { createPlayer, type TestPlayer } from './players';
import { getSuccessBody } from './responses';
import { addTeamMember } from './teams';

/** Creates a team match whose home team has Sam (its leader), Amara and Mina. */
export async function createSquadMatch(server: TestServer, overrides?: Partial<NewMatch>) {
  const fixture = await createTeamMatchWithOpponent(server, overrides);
  const member = await createPlayer(server, { nickname: 'Amara', positions: ['FW'] });
  const goalkeeper = await createPlayer(server, { nickname: 'Mina', positions: ['GK'] });
  await addTeamMember(server, fixture.homeTeam, member);
  await addTeamMember(server, fixture.homeTeam, goalkeeper);
  return { ...fixture, member, goalkeeper };
}

/** Places `players` on the first spots of `preset`, starting in goal. */
export function buildFormationInput(players: { id: string }[], preset: FormationInput['preset'] = '4-4-2') {
  return { preset, placements: listPlacements({ preset, userIds: players.map((player) => player.id) }) };
}

export function sendFormation(actor: TestPlayer, match: { id: string }, input: FormationInput) {
  return actor.api.put(`/formations/${match.id}`).send(input);
}

export function saveFormation(leader: TestPlayer, match: { id: string }, input: FormationInput) {
  return getSuccessBody<Formation>(sendFormation(leader, match, input));
}

export function getFormation(viewer: TestPlayer, match: { id: string }) {
  return getSuccessBody<Formation>(viewer.api.get(`/formations/${match.id}`));
}
