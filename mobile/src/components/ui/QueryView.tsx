import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorStatus } from '@/api/errors';

import { QueryFallback } from './QueryFallback';

type Props<Data> = { query: UseQueryResult<Data>; children(data: Data): ReactNode };

/** The body of a screen that shows one query. Cached data survives a failed refetch, except a 403 or 404. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorStatus(query.error, 403, 404)) return children(query.data);

  return (
    <View className="flex-1 overflow-hidden px-gutter pt-4">
      <QueryFallback query={query} />
    </View>
  );
}
