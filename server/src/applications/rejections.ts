import {
  type Application,
  findUserApplication,
  getApplicationDeadline,
  hasSpaceForApplication,
  isApplicationPending,
  isMatchTeamMember,
  type Match,
  type MatchState,
  REJECTION_REASON_LABELS,
  type RejectionReason,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { notifyAboutMatch } from '../matches';
import { getMatchState } from './matchState';
import { updateApplicationStatuses } from './queries';

const REOPENING_TITLES = {
  no_space: 'A spot has opened up',
  opponent_chosen: 'This match needs an opponent again',
  applications_closed: 'Applications are open again',
} satisfies Partial<Record<RejectionReason, string>>;

export async function rejectApplications(
  client: PoolClient,
  { match, applications }: { match: Match; applications: Application[] },
  rejectionReason: RejectionReason,
  now: Date,
): Promise<void> {
  if (applications.length === 0) return;
  await updateApplicationStatuses(client, applications, { status: 'rejected', rejectionReason });
  await notifyAboutMatch(client, match, now, {
    recipientIds: applications.map((application) => application.userId),
    kind: 'rejection',
    title: rejectionReason === 'removed' ? 'You’re no longer playing' : 'Application not accepted',
    detail: REJECTION_REASON_LABELS[rejectionReason],
  });
}

/** Call it after a slot is filled or removed, or an opponent is chosen. */
export async function rejectApplicationsWithoutSpace(
  client: PoolClient,
  matchId: string,
  now: Date,
): Promise<void> {
  const { match, applications } = await getMatchState(client, matchId, now);
  const applicationsWithoutSpace = applications
    .filter(isApplicationPending)
    .filter((application) => !hasSpaceForApplication(match, application));
  const playerApplications = applicationsWithoutSpace.filter(({ kind }) => kind !== 'team');
  const teamApplications = applicationsWithoutSpace.filter(({ kind }) => kind === 'team');

  await rejectApplications(client, { match, applications: playerApplications }, 'no_space', now);
  await rejectApplications(client, { match, applications: teamApplications }, 'opponent_chosen', now);
}

/** Notifies the users whose latest application was rejected for `rejectionReason` that it no longer applies. */
export async function notifyRejectedApplicants(
  client: PoolClient,
  { match, applications }: MatchState,
  rejectionReason: keyof typeof REOPENING_TITLES,
  now: Date,
): Promise<void> {
  if (!match.isAcceptingApplications || now >= getApplicationDeadline(match)) return;

  const recipientIds = applications
    .map((application) => application.userId)
    .filter((userId) => findUserApplication(applications, userId)?.rejectionReason === rejectionReason)
    .filter((userId) => !isMatchTeamMember(match, userId));
  await notifyAboutMatch(client, match, now, {
    recipientIds,
    kind: 'slot_available',
    title: REOPENING_TITLES[rejectionReason],
    detail: 'You can apply again',
  });
}
