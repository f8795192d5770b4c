import { type Page, PAGE_SIZE } from '@nearpost/domain';
import type { ZodType } from 'zod';

import { InvalidFieldError } from './errors';

/** The `LIMIT` of a paged query. The extra row shows that another page exists. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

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

/** Builds a page from at most `PAGE_ROW_LIMIT` rows. */
export function buildPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > PAGE_SIZE ? encodeCursor(getSortKey(lastItem)) : null,
  };
}
