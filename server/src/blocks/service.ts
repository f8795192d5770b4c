import { type BlockedPlayer, idSchema, instantSchema, type Page, type PageQuery } from '@nearpost/domain';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { buildPage, decodeCursor } from '../http/pagination';
import { selectBlockedPlayers } from './queries';

const sortKeySchema = z.object({ blockedAt: instantSchema, id: idSchema });

export async function listBlockedPlayers(
  { pool }: ServiceContext,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<BlockedPlayer>> {
  const rows = await selectBlockedPlayers(pool, userId, decodeCursor(cursor, sortKeySchema));
  return buildPage(rows, ({ blockedAt, id }) => ({ blockedAt, id }));
}
