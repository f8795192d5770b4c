import {
  type BlockedPlayer,
  idSchema,
  instantSchema,
  NotFoundError,
  type Page,
  type PageQuery,
  RuleViolationError,
} from '@nearpost/domain';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { buildPage, decodeCursor } from '../http/pagination';
import { type Block, insertBlock, lockBlockUsers, selectBlockedPlayers } from './queries';

const sortKeySchema = z.object({ blockedAt: instantSchema, id: idSchema });

export async function blockPlayer({ pool, clock }: ServiceContext, block: Block): Promise<void> {
  if (block.blockerId === block.blockedId)
    throw new RuleViolationError('self_block', 'You can’t block yourself.');

  await runInTransaction(pool, async (client) => {
    if (!(await lockBlockUsers(client, block))) throw new NotFoundError('player');
    await insertBlock(client, block, clock.now());
  });
}

export async function listBlockedPlayers(
  { pool }: ServiceContext,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<BlockedPlayer>> {
  const rows = await selectBlockedPlayers(pool, userId, decodeCursor(cursor, sortKeySchema));
  return buildPage(rows, ({ blockedAt, id }) => ({ blockedAt, id }));
}
