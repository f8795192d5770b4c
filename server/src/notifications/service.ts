import type { Notification, Page, PageQuery } from '@nearpost/domain';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { buildPage, decodeCursor } from '../http/pagination';
import { selectNotifications } from './queries';

const sortKeySchema = z.int();

export async function listNotifications(
  { pool }: ServiceContext,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await selectNotifications(pool, userId, decodeCursor(cursor, sortKeySchema));
  return buildPage(rows, (row) => row.sequenceNumber);
}
