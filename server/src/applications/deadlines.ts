import { getAttendanceDeadline, isApplicationPending } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { lockNextDueMatch, updateSettleAt } from '../matches';
import { closeInvitations } from './invitationQueries';
import { selectMatchApplications, updateApplicationStatuses } from './queries';
import { rejectApplications } from './rejections';

/** Returns false when no match is due. */
async function settleNextMatch(client: PoolClient, now: Date): Promise<boolean> {
  const match = await lockNextDueMatch(client, now);
  if (!match) return false;

  const applications = await selectMatchApplications(client, match.id);
  const pendingApplications = applications.filter(isApplicationPending);
  await rejectApplications(client, { match, applications: pendingApplications }, 'match_started', now);
  await closeInvitations(client, { matchId: match.id }, 'expired');

  const attendanceDeadline = getAttendanceDeadline(match);
  if (now < attendanceDeadline) {
    await updateSettleAt(client, match.id, attendanceDeadline);
  } else {
    const unmarkedApplications = applications.filter((application) => application.status === 'approved');
    await updateApplicationStatuses(client, unmarkedApplications, { status: 'participated' });
    await updateSettleAt(client, match.id, null);
  }
  return true;
}

/** Rejects the applications still pending at `startAt`, and defaults attendance 24 hours after the end. */
export async function settleDueMatches({ pool, clock }: ServiceContext): Promise<void> {
  const now = clock.now();
  let hasDueMatch = true;
  while (hasDueMatch) hasDueMatch = await runInTransaction(pool, (client) => settleNextMatch(client, now));
}
