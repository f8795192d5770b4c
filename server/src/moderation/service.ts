import { type AbuseReport, RuleViolationError } from '@nearpost/domain';

import { getReadableMessage } from '../chat';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { deleteUserSessions } from '../sessions';
import { getTeam } from '../teams';
import { getUser, lockUserForShare } from '../users';
import { insertAbuseReport, type ReportedTarget, updateSuspendedAt } from './queries';

/** The part of the context that the operator command provides. */
export type OperatorContext = Pick<ServiceContext, 'pool' | 'clock'>;

async function getReportedTarget(
  context: ServiceContext,
  reporterId: string,
  { targetType, targetId }: AbuseReport,
): Promise<ReportedTarget> {
  switch (targetType) {
    case 'player':
      return { reportedUserId: targetId, content: (await getUser(context.pool, targetId)).nickname };
    case 'team':
      return { reportedUserId: null, content: (await getTeam(context.pool, targetId)).name };
    case 'message': {
      const { senderId, body } = await getReadableMessage(context, reporterId, targetId);
      return { reportedUserId: senderId, content: body };
    }
  }
}

export async function createAbuseReport(
  context: ServiceContext,
  reporterId: string,
  report: AbuseReport,
): Promise<void> {
  const target = await getReportedTarget(context, reporterId, report);
  if (target.reportedUserId === reporterId)
    throw new RuleViolationError('self_report', 'You can’t report yourself.');

  await runInTransaction(context.pool, async (client) => {
    // The report holds text of both users, which must not outlive a concurrent account deletion.
    await lockUserForShare(client, reporterId);
    if (target.reportedUserId) await lockUserForShare(client, target.reportedUserId);
    await insertAbuseReport(client, { ...report, ...target, reporterId }, context.clock.now());
  });
}

/** Ends the account's sessions and sockets, and refuses new ones. Returns false when no account has `userId`. */
export function suspendAccount({ pool, clock }: OperatorContext, userId: string): Promise<boolean> {
  return runInTransaction(pool, async (client) => {
    const isFound = await updateSuspendedAt(client, userId, clock.now());
    await deleteUserSessions(client, userId);
    return isFound;
  });
}
