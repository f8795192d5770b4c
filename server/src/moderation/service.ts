import { type AbuseReport, NotFoundError, RuleViolationError } from '@nearpost/domain';

import { type Block, insertBlock, lockBlockUsers } from '../blocks';
import { getReadableMessage } from '../chat';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { getTeam } from '../teams';
import { getUser, lockUserForShare } from '../users';
import { closeBlockedRequests } from './blockedRequests';
import { insertAbuseReport, type ReportedTarget } from './queries';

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
  if (target.reportedUserId === reporterId) {
    throw new RuleViolationError('self_report', 'You can’t report yourself.');
  }

  await runInTransaction(context.pool, async (client) => {
    // The report holds text of both users, which must not outlive a concurrent account deletion.
    await lockUserForShare(client, reporterId);
    if (target.reportedUserId) await lockUserForShare(client, target.reportedUserId);
    await insertAbuseReport(client, { ...report, ...target, reporterId }, context.clock.now());
  });
}

export async function blockPlayer({ pool, clock }: ServiceContext, block: Block): Promise<void> {
  if (block.blockerId === block.blockedId) {
    throw new RuleViolationError('self_block', 'You can’t block yourself.');
  }

  await runInTransaction(pool, async (client) => {
    if (!(await lockBlockUsers(client, block))) throw new NotFoundError('player');
    const now = clock.now();
    await insertBlock(client, block, now);
    await closeBlockedRequests(client, block, now);
  });
}
