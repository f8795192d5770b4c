import {
  ForbiddenError,
  type SlotPosition,
  slotPositionSchema,
  RuleViolationError,
  type Sport,
} from '../common';
import type { Team, TeamMember } from './schemas';

export const MAX_TEAM_MEMBER_COUNT = 50;

export function assertIsTeamLeader(team: Team, userId: string): void {
  if (team.leaderId !== userId) {
    throw new ForbiddenError('not_team_leader', 'Only the team leader can do this.');
  }
}

export function createOneTeamPerSportError(sport: Sport): RuleViolationError {
  return new RuleViolationError('already_in_team', `You’re already in a ${sport} team. Leave it first.`);
}

/** Returns the reason why the member cannot leave, or null. */
export function findLeaveTeamRefusal(team: Team, memberId: string): RuleViolationError | null {
  if (memberId !== team.leaderId) return null;
  return new RuleViolationError(
    'leader_cannot_leave',
    team.memberCount > 1
      ? 'Make a teammate the leader before you leave.'
      : 'You’re the only member. Disband the team instead.',
  );
}

type MemberRemoval = { team: Team; actorId: string; memberId: string };

/** A member removes themselves by leaving. The leader removes anyone else. */
export function assertCanRemoveTeamMember({ team, actorId, memberId }: MemberRemoval): void {
  if (actorId !== memberId) assertIsTeamLeader(team, actorId);
  const refusal = findLeaveTeamRefusal(team, memberId);
  if (refusal) throw refusal;
}

export function assertCanDisbandTeam(team: Team, userId: string): void {
  assertIsTeamLeader(team, userId);
  if (team.memberCount > 1) {
    throw new RuleViolationError(
      'team_has_members',
      'You can disband a team only when you’re its last member.',
    );
  }
}

/** `position` is `ANY` for the members who have chosen none. */
type RosterGroup = { position: SlotPosition; members: TeamMember[] };

/** Lists each member once, under their first position. Empty groups are omitted. */
export function groupRosterByPosition(members: TeamMember[]): RosterGroup[] {
  return slotPositionSchema.options
    .map((position) => ({
      position,
      members: members.filter((member) => (member.positions[0] ?? 'ANY') === position),
    }))
    .filter((group) => group.members.length > 0);
}
