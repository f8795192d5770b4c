import {
  findStartAtError,
  isApplicationPending,
  listParticipantIds,
  type MatchScore,
  type MatchState,
  type MatchUpdate,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import {
  closeInvitations,
  getMatchState,
  notifyRejectedApplicants,
  rejectApplications,
  selectInvitedLeaderIds,
  updateApplicationStatuses,
} from '../applications';
import {
  notifyAboutMatch,
  updateCancelledAt,
  updateEditableColumns,
  updateIsAcceptingApplications,
  updateIsConfirmed,
  updateScore,
} from '../matches';
import { getStadium } from '../stadiums';
import { replaceSlots } from './slots';
import { assertNoFieldError } from './validation';

const listFormat = new Intl.ListFormat('en-GB');

/** Both teams, the approved and pending applicants, and the invited leaders. Excludes the host. */
async function getAffectedUserIds(
  client: PoolClient,
  { match, applications }: MatchState,
): Promise<string[]> {
  const userIds = [
    ...listParticipantIds(match),
    ...applications.filter(isApplicationPending).map((application) => application.userId),
    ...(await selectInvitedLeaderIds(client, match.id)),
  ];
  return userIds.filter((id) => id !== match.hostUserId);
}

export async function editMatch(
  client: PoolClient,
  state: MatchState,
  update: MatchUpdate,
  now: Date,
): Promise<void> {
  const { match } = state;
  const { stadiumId, startAt, durationMin, feeNote, notes } = { ...match, ...update };
  assertNoFieldError(findStartAtError(startAt, now));
  const stadium = await getStadium(client, stadiumId);
  await updateEditableColumns(client, { id: match.id, stadium, startAt, durationMin, feeNote, notes });

  const editedState = await getMatchState(client, match.id, now);
  const changedSubjects = [
    (startAt !== match.startAt || durationMin !== match.durationMin) && 'time',
    stadiumId !== match.stadiumId && 'stadium',
    feeNote !== match.feeNote && 'fee',
  ].filter((subject) => subject !== false);
  if (changedSubjects.length > 0) {
    await notifyAboutMatch(client, editedState.match, now, {
      recipientIds: await getAffectedUserIds(client, state),
      kind: 'match_update',
      title: `New ${listFormat.format(changedSubjects)} for your match`,
    });
  }
  await replaceSlots(client, editedState, update, now);
}

export async function closeApplications(client: PoolClient, state: MatchState, now: Date): Promise<void> {
  const { match } = state;
  await updateIsAcceptingApplications(client, match.id, false);
  await rejectApplications(
    client,
    { match, applications: state.applications.filter(isApplicationPending) },
    'applications_closed',
    now,
  );
}

export async function reopenApplications(
  client: PoolClient,
  { match }: MatchState,
  now: Date,
): Promise<void> {
  if (match.isAcceptingApplications) return;
  await updateIsAcceptingApplications(client, match.id, true);
  await notifyRejectedApplicants(
    client,
    await getMatchState(client, match.id, now),
    'applications_closed',
    now,
  );
}

export async function confirmMatch(client: PoolClient, { match }: MatchState, now: Date): Promise<void> {
  await updateIsConfirmed(client, match.id, true);
  await notifyAboutMatch(client, match, now, {
    recipientIds: listParticipantIds(match).filter((id) => id !== match.hostUserId),
    kind: 'match_update',
    title: 'Your match is confirmed',
  });
}

/** Approved applications stay approved, because their players keep chat access for 7 days. */
export async function cancelMatch(client: PoolClient, state: MatchState, now: Date): Promise<void> {
  const { match } = state;
  const recipientIds = await getAffectedUserIds(client, state);
  await updateCancelledAt(client, match.id, now);
  await updateApplicationStatuses(client, state.applications.filter(isApplicationPending), {
    status: 'rejected',
    rejectionReason: 'match_cancelled',
  });
  await closeInvitations(client, { matchId: match.id }, 'expired');
  await notifyAboutMatch(client, match, now, {
    recipientIds,
    kind: 'cancellation',
    title: 'Your match is cancelled',
  });
}

export async function enterScore(
  client: PoolClient,
  { match }: MatchState,
  score: MatchScore,
  now: Date,
): Promise<void> {
  if (match.score?.home === score.home && match.score.away === score.away) return;
  await updateScore(client, match.id, score);
  await notifyAboutMatch(client, match, now, {
    // A disbanded team has no members, and so nobody to notify.
    recipientIds: match.awayMemberIds.filter((id) => id === match.awayLeaderId),
    kind: 'match_result',
    title: `${match.homeTeam?.name} ${score.home}–${score.away} ${match.awayTeam?.name}`,
  });
}
