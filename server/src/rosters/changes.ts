import type { Team, TeamMember } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { removeTeamFromMatches, transferTeamMatches } from '../hosting';
import { insertNotifications, type NewNotification } from '../notifications';
import { closeTeamRecruitment } from '../recruitment';
import { deleteTeamLogo, selectTeamMemberIds } from '../teams';
import { endMembership, markTeamDisbanded, updateTeamLeader } from './queries';

type TeamNotification = Omit<NewNotification, 'kind' | 'target' | 'refId'>;

export function notifyAboutTeam(
  client: PoolClient,
  team: Team,
  notification: TeamNotification,
  now: Date,
): Promise<void> {
  return insertNotifications(
    client,
    { ...notification, kind: 'team_update', target: 'team', refId: team.id },
    now,
  );
}

/** The caller holds the team's lock. */
export async function changeLeader(
  client: PoolClient,
  team: Team,
  successor: TeamMember,
  now: Date,
): Promise<void> {
  const leaderId = successor.userId;
  await updateTeamLeader(client, team.id, leaderId);
  await transferTeamMatches(client, { teamId: team.id, leaderId }, now);

  const memberIds = await selectTeamMemberIds(client, [team.id]);
  const toSuccessor = {
    recipientIds: [leaderId],
    title: 'You’re the leader now',
    body: `You now run ${team.name} and its matches.`,
  };
  const toTeammates = {
    recipientIds: memberIds.filter((id) => id !== leaderId && id !== team.leaderId),
    namedUserId: leaderId,
    title: 'New team leader',
    body: `${successor.nickname} now leads ${team.name}.`,
  };
  await notifyAboutTeam(client, team, toSuccessor, now);
  await notifyAboutTeam(client, team, toTeammates, now);
}

/** The caller holds the lock of a team whose leader is its only member. */
export async function disbandLockedTeam(client: PoolClient, team: Team, now: Date): Promise<void> {
  await removeTeamFromMatches(client, team.id, now);
  await endMembership(client, team.id, team.leaderId, now);
  await deleteTeamLogo(client, team.id);
  await markTeamDisbanded(client, team.id, now);

  const recipientIds = await closeTeamRecruitment(client, team.id, now);
  const body = `${team.name} has disbanded, so you can no longer join.`;
  await notifyAboutTeam(client, team, { recipientIds, title: 'Team disbanded', body }, now);
}
