import {
  type Application,
  findSlotForApplication,
  getMatchTitle,
  getSlotLabel,
  listParticipantIds,
  type Match,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { fillSlot, notifyAboutMatch, updateAwayTeam } from '../matches';
import { closeTeamMemberApplications } from './departures';
import { closeInvitations } from './invitationQueries';
import { getMatchState } from './matchState';
import { updateApplicationSlot, updateApplicationStatuses } from './queries';
import { rejectApplicationsWithoutSpace } from './rejections';

/** Notifies every participant but the two leaders, one of whom acted. */
export async function assignOpponent(
  client: PoolClient,
  matchId: string,
  teamId: string,
  now: Date,
): Promise<void> {
  await updateAwayTeam(client, matchId, teamId);
  const state = await getMatchState(client, matchId, now);
  const { match } = state;
  await closeTeamMemberApplications(client, state, now);

  await closeInvitations(client, { matchId, teamId }, 'accepted');
  await notifyAboutMatch(client, match, now, {
    recipientIds: await closeInvitations(client, { matchId }, 'expired'),
    kind: 'rejection',
    title: `${match.homeTeam?.name} found another opponent`,
  });
  await notifyAboutMatch(client, match, now, {
    recipientIds: listParticipantIds(match).filter(
      (id) => id !== match.hostUserId && id !== match.awayLeaderId,
    ),
    kind: 'match_update',
    title: `${getMatchTitle(match)} is set`,
  });
}

export async function approveApplication(
  client: PoolClient,
  match: Match,
  application: Application,
  now: Date,
): Promise<void> {
  const slot = application.teamId ? undefined : findSlotForApplication(match, application);
  await updateApplicationStatuses(client, [application], { status: 'approved' });
  if (application.teamId) await assignOpponent(client, match.id, application.teamId, now);
  if (slot) {
    await fillSlot(client, slot.id, application.userId);
    await updateApplicationSlot(client, application.id, slot);
  }

  await notifyAboutMatch(client, match, now, {
    recipientIds: [application.userId],
    kind: 'approval',
    title: slot ? 'You’re in' : `Your team is playing ${match.homeTeam?.name}`,
    detail: slot && getSlotLabel(slot, match.sport),
  });
  await rejectApplicationsWithoutSpace(client, match.id, now);
}
