import { type DomainError, ForbiddenError, RuleViolationError } from '../common';
import { getParticipantSide, getSideManagerId, listSideUserIds, type Match } from '../matches';
import { FORMATION_PRESETS } from './presets';
import type { FormationInput } from './schemas';

/** The team whose formation a user reads. `userIds` are the players who read it and can be placed in it. */
type FormationSide = { teamId: string; leaderId: string; userIds: string[] };

export function getFormationSide(match: Match, userId: string): FormationSide {
  const side = getParticipantSide(match, userId);
  const team = side === 'home' ? match.homeTeam : match.awayTeam;
  if (!side || !team) {
    throw new ForbiddenError('not_in_team', 'Only a team and its mercenaries can see its formation.');
  }
  return { teamId: team.id, leaderId: getSideManagerId(match, side), userIds: listSideUserIds(match, side) };
}

/** Returns why the user cannot edit the side's formation, or null when they can. */
export function findFormationEditError(
  match: Match,
  side: FormationSide,
  userId: string,
): DomainError | null {
  if (userId !== side.leaderId) {
    return new ForbiddenError('not_team_leader', 'Only the team’s leader can set the formation.');
  }
  if (match.status === 'finished' || match.status === 'cancelled') {
    return new RuleViolationError(
      'match_over',
      `This match is ${match.status}, so its formation can’t change.`,
    );
  }
  return null;
}

export function assertFormationFitsMatch(input: FormationInput, match: Match, side: FormationSide): void {
  if (!FORMATION_PRESETS[match.sport].some((preset) => preset === input.preset)) {
    throw new RuleViolationError('wrong_sport', `${input.preset} isn’t a ${match.sport} formation.`);
  }
  if (!input.placements.every(({ userId }) => side.userIds.includes(userId))) {
    throw new RuleViolationError(
      'player_not_in_team',
      'A player in this formation isn’t playing for your team.',
    );
  }
}
