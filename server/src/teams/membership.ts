import type { Team, UserSummary } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { insertNotifications } from '../notifications';
import { declineOffers, insertTeamMember, withdrawTeamApplications } from './memberQueries';

/** Adds the member, and closes their open applications and offers for the sport. The caller holds the user's lock. */
export async function addTeamMember(
  client: PoolClient,
  team: Pick<Team, 'id' | 'sport'>,
  user: UserSummary,
  now: Date,
): Promise<void> {
  const membership = { teamId: team.id, userId: user.id, sport: team.sport };
  await insertTeamMember(client, membership, now);
  await withdrawTeamApplications(client, membership);

  const offeringTeams = await declineOffers(client, membership, now);
  for (const otherTeam of offeringTeams.filter(({ id }) => id !== team.id)) {
    await insertNotifications(
      client,
      {
        recipientIds: [otherTeam.leaderId],
        namedUserId: user.id,
        kind: 'offer_response',
        target: 'team_offers',
        refId: otherTeam.id,
        title: 'Offer declined',
        body: `${user.nickname} joined another team.`,
      },
      now,
    );
  }
}
