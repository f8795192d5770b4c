import type { Page } from '@nearpost/domain';
import {
  type InfiniteData,
  type QueryKey,
  // eslint-disable-next-line no-restricted-imports -- This file is the wrapper.
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useEnabledOption } from './useEnabledOption';

/** For an infinite query whose pages are `{ items, nextCursor }`. */
export const CURSOR_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null => page.nextCursor,
};

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<Item> = {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
};

function selectItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** The counterpart of `useAppQuery` for a list that is paged by cursor. */
export function usePagedQuery<Item>({ fetchPage, ...options }: Options<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    ...CURSOR_OPTIONS,
    enabled: useEnabledOption(options.enabled),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    select: selectItems<Item>,
  });
}
