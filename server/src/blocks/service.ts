import type { BlockedPlayer, Page, PageQuery } from '@nearpost/domain';

import type { ServiceContext } from '../context';
import { buildPage, decodeNewestFirstCursor } from '../http/pagination';
import { selectBlockedPlayers } from './queries';

export async function listBlockedPlayers(
  { pool }: ServiceContext,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<BlockedPlayer>> {
  const rows = await selectBlockedPlayers(pool, userId, decodeNewestFirstCursor(cursor));
  return buildPage(rows, ({ blockedAt, id }) => [blockedAt, id]);
}
