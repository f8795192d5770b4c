import type { Match } from '../matches';
import type { Team } from '../teams';
import { checkUpcoming, getManagerActions } from './actions';
import { assertPermitted, refuseByRole, refuseByState, resolvePermission } from './refusals';
import type { InvitationUpdate } from './schemas';
import type { ActionPermission, MatchInvitation, MatchState } from './types';

const MAX_INVITATION_COUNT = 20;

export function assertCanInvite(
  { match, invitations }: MatchState,
  { team, userId }: { team: Team; userId: string },
  now: Date,
): void {
  assertPermitted(getManagerActions(match, userId, now).invite);
  const isAlreadyInvited = invitations.some(({ teamId, status }) => teamId === team.id && status === 'sent');
  assertPermitted(
    resolvePermission([
      team.id === match.homeTeamId && refuseByState('same_team'),
      team.sport !== match.sport && refuseByState('different_sport'),
      isAlreadyInvited && refuseByState('already_invited'),
      invitations.length >= MAX_INVITATION_COUNT && refuseByState('too_many_invitations'),
    ]),
  );
}

type InvitationTransition = InvitationUpdate & { invitation: MatchInvitation; team: Team; userId: string };

/** Decides whether `userId` can move the `invitation` to `team` to `status`. */
export function getInvitationPermission(
  match: Match,
  { invitation, team, status, userId }: InvitationTransition,
): ActionPermission {
  return resolvePermission([
    status === 'withdrawn' && userId !== match.hostUserId && refuseByRole('not_host'),
    status !== 'withdrawn' && userId !== team.leaderId && refuseByRole('not_invited'),
    checkUpcoming(match),
    invitation.status !== 'sent' && refuseByState('invitation_closed'),
  ]);
}
