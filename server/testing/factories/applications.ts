import type {
  Application,
  ApplicationUpdate,
  InvitationUpdate,
  Match,
  MatchInvitation,
  NewApplication,
} from '@nearpost/domain';

import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

/** `kind` defaults to that of a player in `match`, and a mercenary's slot to the match's first. */
export function sendApplication(player: TestPlayer, match: Match, overrides: Partial<NewApplication> = {}) {
  const { kind = match.type === 'team' ? 'mercenary' : 'general' } = overrides;
  const slotId = kind === 'mercenary' ? match.slots[0]?.id : undefined;
  return player.api.post('/applications').send({ matchId: match.id, kind, slotId, ...overrides });
}

export function applyToMatch(player: TestPlayer, match: Match, overrides?: Partial<NewApplication>) {
  return getSuccessBody<Application>(sendApplication(player, match, overrides));
}

export function sendApplicationStatus(
  actor: TestPlayer,
  application: { id: string },
  status: ApplicationUpdate['status'],
) {
  return actor.api.patch(`/applications/${application.id}`).send({ status });
}

export function setApplicationStatus(
  actor: TestPlayer,
  application: { id: string },
  status: ApplicationUpdate['status'],
) {
  return getSuccessBody<Application>(sendApplicationStatus(actor, application, status));
}

/** Applies as `player`, approves as `approver`, and returns the approved application. */
export async function addParticipant(
  approver: TestPlayer,
  player: TestPlayer,
  match: Match,
  overrides?: Partial<NewApplication>,
) {
  return setApplicationStatus(approver, await applyToMatch(player, match, overrides), 'approved');
}

export function sendInvitation(host: TestPlayer, match: Match, team: { id: string }) {
  return host.api.post('/match-invitations').send({ matchId: match.id, teamId: team.id });
}

export function inviteTeam(host: TestPlayer, match: Match, team: { id: string }) {
  return getSuccessBody<MatchInvitation>(sendInvitation(host, match, team));
}

export function sendInvitationStatus(
  actor: TestPlayer,
  invitation: { id: string },
  status: InvitationUpdate['status'],
) {
  return actor.api.patch(`/match-invitations/${invitation.id}`).send({ status });
}

export function setInvitationStatus(
  actor: TestPlayer,
  invitation: { id: string },
  status: InvitationUpdate['status'],
) {
  return getSuccessBody<MatchInvitation>(sendInvitationStatus(actor, invitation, status));
}
