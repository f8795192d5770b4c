import { getAttendanceDeadline, hasMatchStarted, type MatchSummary } from '../matches';
import type { Application, MatchInvitation } from './types';

type MatchTimes = Pick<MatchSummary, 'status' | 'startAt' | 'endAt'>;

export function isApplicationPending({ status }: Pick<Application, 'status'>): boolean {
  return status === 'pending';
}

export function isApplicationActive({ status }: Pick<Application, 'status'>): boolean {
  return status === 'pending' || status === 'approved';
}

/** `participated` and `no_show` count as approved. */
export function isApplicationApproved({ status }: Pick<Application, 'status'>): boolean {
  return status === 'approved' || status === 'participated' || status === 'no_show';
}

/** The applicant cannot reapply after such a rejection, but the approver can reverse it. */
export function isRejectedByApprover({ rejectionReason }: Pick<Application, 'rejectionReason'>): boolean {
  return rejectionReason === 'declined' || rejectionReason === 'removed';
}

/** Whether the application is active, or its approver could still reverse its rejection. */
export function isApplicationOpen(application: Application): boolean {
  return isApplicationActive(application) || isRejectedByApprover(application);
}

/** Returns the user's pending or approved application, or else the first in `applications` that is theirs. */
export function findUserApplication(applications: Application[], userId: string): Application | null {
  const ownApplications = applications.filter((application) => application.userId === userId);
  const current = ownApplications.find(
    (application) => isApplicationPending(application) || isApplicationApproved(application),
  );
  return current ?? ownApplications[0] ?? null;
}

/** Applies the deadlines that have passed, so that a read does not depend on the job that stores them. */
export function applyApplicationDeadlines<Item extends Application>(
  application: Item,
  match: MatchTimes,
  now: Date,
): Item {
  if (match.status === 'cancelled') return application;
  if (application.status === 'pending' && hasMatchStarted(match, now)) {
    return { ...application, status: 'rejected', rejectionReason: 'match_started' };
  }
  if (application.status === 'approved' && now >= getAttendanceDeadline(match)) {
    return { ...application, status: 'participated' };
  }
  return application;
}

export function applyInvitationDeadline(
  invitation: MatchInvitation,
  match: MatchTimes,
  now: Date,
): MatchInvitation {
  const isExpired = invitation.status === 'sent' && hasMatchStarted(match, now);
  return isExpired ? { ...invitation, status: 'expired' } : invitation;
}
