import { randomUUID } from 'node:crypto';

import type {
  NewOffer,
  Offer,
  Page,
  RecruitPost,
  RecruitPostFields,
  Team,
  TeamApplication,
  TeamRequest,
} from '@nearpost/domain';

import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

export function applyToTeam(player: TestPlayer, team: Team) {
  return getSuccessBody<TeamApplication>(player.api.post('/team-applications').send({ teamId: team.id }));
}

/** Returns the response, whatever its status. */
export function patchTeamApplication(actor: TestPlayer, application: TeamApplication, status: string) {
  return actor.api.patch(`/team-applications/${application.id}`).send({ status });
}

/** Returns the response, whatever its status. */
export function postOffer(
  leader: TestPlayer,
  team: Team,
  player: TestPlayer,
  overrides: Partial<NewOffer> = {},
) {
  const input: NewOffer = { teamId: team.id, userId: player.id, position: 'MF', message: 'Come and play.' };
  return leader.api.post('/offers').send({ ...input, ...overrides });
}

export function sendOffer(leader: TestPlayer, team: Team, player: TestPlayer, overrides?: Partial<NewOffer>) {
  return getSuccessBody<Offer>(postOffer(leader, team, player, overrides));
}

/** Returns the response, whatever its status. */
export function patchOffer(actor: TestPlayer, offer: Offer, status: string) {
  return actor.api.patch(`/offers/${offer.id}`).send({ status });
}

export function createRecruitPost(
  leader: TestPlayer,
  team: Team,
  overrides: Partial<RecruitPostFields> = {},
) {
  const fields = { positions: ['GK'], message: 'Goalkeeper needed.', ...overrides };
  return getSuccessBody<RecruitPost>(leader.api.put(`/teams/${team.id}/posts/${randomUUID()}`).send(fields));
}

export async function getRecruitPosts(viewer: TestPlayer, team: Team) {
  return (await getSuccessBody<Page<RecruitPost>>(viewer.api.get(`/teams/${team.id}/posts`))).items;
}

export async function getTeamRequests(player: TestPlayer) {
  return (await getSuccessBody<Page<TeamRequest>>(player.api.get('/users/me/team-requests'))).items;
}

export async function getTeamRequestStatus(player: TestPlayer, request: TeamRequest) {
  return (await getTeamRequests(player)).find(({ id }) => id === request.id)?.status;
}

/** Applies as `player`, then approves as `leader`. */
export async function joinTeam(leader: TestPlayer, player: TestPlayer, team: Team) {
  const application = await applyToTeam(player, team);
  await getSuccessBody(patchTeamApplication(leader, application, 'approved'));
}
