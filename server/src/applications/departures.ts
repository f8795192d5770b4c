import {
  type Application,
  getApproverId,
  isApplicationActive,
  isApplicationOpen,
  isApplicationPending,
  isMatchTeamMember,
  listParticipantIds,
  type MatchState,
  REJECTION_REASON_LABELS,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { clearSlot, notifyAboutMatch, updateAwayTeam, updateIsConfirmed } from '../matches';
import { updateApplicationStatuses } from './queries';
import { notifyRejectedApplicants, rejectApplications } from './rejections';

async function releaseOpponent(client: PoolClient, state: MatchState, now: Date): Promise<void> {
  const { match } = state;
  await updateAwayTeam(client, match.id, null);
  // The host confirmed a match against this opponent.
  await updateIsConfirmed(client, match.id, false);

  const awayApplicantIds = state.applications
    .filter((application) => isApplicationPending(application) && application.side === 'away')
    .map((application) => application.userId);
  await notifyAboutMatch(client, match, now, {
    recipientIds: [...listParticipantIds(match), ...awayApplicantIds].filter(
      (id) => id !== match.hostUserId && id !== match.awayLeaderId,
    ),
    kind: 'match_update',
    title: `${match.awayTeam?.name} are out of the match`,
  });
  await notifyRejectedApplicants(client, state, 'opponent_chosen', now);
}

/** Frees the slot, or the away side, that an approved application holds. */
async function releaseApplication(
  client: PoolClient,
  state: MatchState,
  application: Application,
  now: Date,
): Promise<void> {
  if (application.kind === 'team') return releaseOpponent(client, state, now);
  await clearSlot(client, state.match.id, application.userId);
  await notifyRejectedApplicants(client, state, 'no_space', now);
}

function notifyApproverOfWithdrawal(
  client: PoolClient,
  { match }: MatchState,
  application: Application,
  now: Date,
): Promise<void> {
  const player = match.slots.find((slot) => slot.filledBy === application.userId)?.player;
  return notifyAboutMatch(client, match, now, {
    recipientIds: [getApproverId(match, application)],
    kind: 'withdrawal',
    title: `${player ? player.nickname : match.awayTeam?.name} withdrew`,
    namedUserId: player?.id,
  });
}

export async function withdrawApplication(
  client: PoolClient,
  state: MatchState,
  application: Application,
  now: Date,
): Promise<void> {
  await updateApplicationStatuses(client, [application], { status: 'withdrawn' });
  if (application.status !== 'approved') return;
  await releaseApplication(client, state, application, now);
  await notifyApproverOfWithdrawal(client, state, application, now);
}

/** The approver's rejection. It removes the participant if the application was approved. */
export async function declineApplication(
  client: PoolClient,
  state: MatchState,
  application: Application,
  now: Date,
): Promise<void> {
  const wasApproved = application.status === 'approved';
  const rejectionReason = wasApproved ? 'removed' : 'declined';
  await rejectApplications(client, { match: state.match, applications: [application] }, rejectionReason, now);
  if (wasApproved) await releaseApplication(client, state, application, now);
}

/** The notification names nobody, so that it outlives a deleted account. */
async function releaseSlotAnonymously(
  client: PoolClient,
  state: MatchState,
  application: Application,
  now: Date,
): Promise<void> {
  if (application.status !== 'approved') return;
  await releaseApplication(client, state, application, now);
  await notifyAboutMatch(client, state.match, now, {
    recipientIds: [getApproverId(state.match, application)],
    kind: 'withdrawal',
    title: 'A player’s spot is open again',
  });
}

/** For a deleted or suspended account. Also ends the rejections that an approver could reverse. */
export async function withdrawPlayerApplications(
  client: PoolClient,
  state: MatchState,
  userId: string,
  now: Date,
): Promise<void> {
  const applications = state.applications
    .filter(isApplicationOpen)
    .filter((application) => application.kind !== 'team' && application.userId === userId);
  await updateApplicationStatuses(client, applications, { status: 'withdrawn' });
  for (const application of applications) await releaseSlotAnonymously(client, state, application, now);
}

/** Ends the mercenary applications of users who now belong to one of the match's teams. */
export async function closeTeamMemberApplications(
  client: PoolClient,
  state: MatchState,
  now: Date,
): Promise<void> {
  const applications = state.applications
    .filter(isApplicationOpen)
    .filter(({ kind, userId }) => kind === 'mercenary' && isMatchTeamMember(state.match, userId));
  await updateApplicationStatuses(client, applications, {
    status: 'rejected',
    rejectionReason: 'joined_team',
  });
  await notifyAboutMatch(client, state.match, now, {
    recipientIds: applications.filter(isApplicationActive).map((application) => application.userId),
    kind: 'match_update',
    title: REJECTION_REASON_LABELS.joined_team,
    detail: 'Your mercenary application is closed',
  });
  for (const application of applications) await releaseSlotAnonymously(client, state, application, now);
}
