import { idSchema, instantSchema } from '@nearpost/domain';
import { z } from 'zod';

import { decodeCursor } from '../http/pagination';

export type NewestFirstSortKey = [instant: string, id: string];

const sortKeySchema = z.tuple([instantSchema, idSchema]);
const FIRST_PAGE_SORT_KEY: NewestFirstSortKey = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Returns the exclusive upper bound of a page that is sorted by an instant and an id, descending. */
export function decodeNewestFirstCursor(cursor: string | undefined): NewestFirstSortKey {
  return decodeCursor(cursor, sortKeySchema) ?? FIRST_PAGE_SORT_KEY;
}
