import { getApproverId } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { closeInvitations, lockMatchState, updateApplicationStatuses } from '../applications';
import type { Block } from '../blocks';
import { lockTeamForUpdate, selectUserTeams } from '../teams';
import {
  declineBlockedOffers,
  deleteRequestNotifications,
  rejectBlockedTeamApplications,
  selectAppliedMatchIds,
  selectInvitingMatchIds,
} from './blockedRequestQueries';

async function declineInvitations(client: PoolClient, { blockerId, blockedId }: Block): Promise<void> {
  for (const { id: teamId } of await selectUserTeams(client, blockerId)) {
    // An invitation locks the invited team, not its leader.
    const { leaderId } = await lockTeamForUpdate(client, teamId);
    if (leaderId !== blockerId) continue;

    for (const matchId of await selectInvitingMatchIds(client, { teamId, hostUserId: blockedId })) {
      await closeInvitations(client, { matchId, teamId }, 'declined');
    }
  }
}

async function rejectMatchApplications(
  client: PoolClient,
  { blockerId, blockedId }: Block,
  now: Date,
): Promise<void> {
  for (const matchId of await selectAppliedMatchIds(client, blockedId, now)) {
    const { match, applications } = await lockMatchState(client, matchId, now);
    const blockedApplications = applications
      .filter(({ userId, status }) => userId === blockedId && status === 'pending')
      .filter((application) => getApproverId(match, application) === blockerId);
    await updateApplicationStatuses(client, blockedApplications, {
      status: 'rejected',
      rejectionReason: 'declined',
    });
  }
}

/**
 * Declines every request of the blocked player that awaits the blocker's answer. It sends no notification,
 * which would reveal the time of the block. The caller holds the locks of both users.
 */
export async function closeBlockedRequests(client: PoolClient, block: Block, now: Date): Promise<void> {
  await declineInvitations(client, block);
  await rejectMatchApplications(client, block, now);
  await rejectBlockedTeamApplications(client, block);
  await declineBlockedOffers(client, block, now);
  await deleteRequestNotifications(client, block);
}
