import { idSchema, instantSchema, type Page, PAGE_SIZE } from '@nearpost/domain';
import { z, type ZodType } from 'zod';

import { InvalidFieldError } from './errors';

/** The `LIMIT` of a paged query. The extra row shows that another page exists. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const instantSortKeySchema = z.tuple([instantSchema, idSchema]);

/** The sort key of a list that is ordered by an instant, then by id. */
export type InstantSortKey = [instant: string, id: string];

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key in `cursor`, or null for the first page. */
export function decodeCursor<SortKey>(cursor: string | undefined, schema: ZodType<SortKey>): SortKey | null {
  if (cursor === undefined) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidFieldError('cursor', 'This list has changed. Refresh it and try again.');
  }
}

/** Returns the exclusive lower bound of a page in ascending order. */
export function decodeOldestFirstCursor(cursor: string | undefined): InstantSortKey {
  return decodeCursor(cursor, instantSortKeySchema) ?? ['-infinity', NIL_UUID];
}

/** Returns the exclusive upper bound of a page in descending order. */
export function decodeNewestFirstCursor(cursor: string | undefined): InstantSortKey {
  return decodeCursor(cursor, instantSortKeySchema) ?? ['infinity', NIL_UUID];
}

/** Builds a page from at most `PAGE_ROW_LIMIT` rows. */
export function buildPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > PAGE_SIZE ? encodeCursor(getSortKey(lastItem)) : null,
  };
}
