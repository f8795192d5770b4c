import { assertTeamHasSpace, type Team, type TeamRequest, type UserSummary } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { closeMercenaryApplications } from '../hosting';
import { addTeamMember, lockTeamForUpdate } from '../teams';
import { lockUserForUpdate } from '../users';
import { updatePendingTeamApplication } from './applicationQueries';
import { clearFreeAgentFlag } from './freeAgentQueries';
import { updateActiveOffer } from './offerQueries';

/**
 * Locks the player, then the team. Joining closes the player's other requests under the same user lock,
 * so a request that is still open afterwards belongs to a player without a team in that sport.
 */
export async function lockPlayerAndTeam(
  client: PoolClient,
  { userId, teamId }: Pick<TeamRequest, 'userId' | 'teamId'>,
): Promise<Team> {
  await lockUserForUpdate(client, userId);
  return lockTeamForUpdate(client, teamId);
}

/** A player can hold both an application to the team and its offer. Either one settles both. */
export async function admitPlayer(
  client: PoolClient,
  team: Team,
  user: UserSummary,
  now: Date,
): Promise<void> {
  assertTeamHasSpace(team);
  const parties = { teamId: team.id, userId: user.id };
  await updatePendingTeamApplication(client, parties, 'approved');
  await updateActiveOffer(client, parties, 'accepted', now);
  await addTeamMember(client, team, user, now);
  await clearFreeAgentFlag(client, user.id);
  await closeMercenaryApplications(client, user.id, now);
}
