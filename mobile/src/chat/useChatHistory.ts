import type { UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { useAppQuery } from '@/api/useAppQuery';
import { getRetryDelayMs } from '@/realtime';
import { useSession } from '@/session';

import { fetchMessages } from './api';
import { type ChatHistory, EMPTY_HISTORY, type HistorySource, syncHistory, trimHistory } from './history';
import { chatKeys } from './queryKeys';

export function useHistorySource(matchId: string): HistorySource {
  const { api, queryClient } = useSession();
  return {
    fetchPage: (query) => fetchMessages(api, matchId, query),
    getHistory: () => queryClient.getQueryData<ChatHistory>(chatKeys.history(matchId)) ?? EMPTY_HISTORY,
  };
}

export function useChatHistory(matchId: string): UseQueryResult<ChatHistory> {
  const source = useHistorySource(matchId);
  return useAppQuery({
    queryKey: chatKeys.history(matchId),
    queryFn: () => syncHistory(source),
    staleTime: 0,
    meta: { trimData: trimHistory },
    // A failed catch-up would leave a gap between the cached and the live messages, so retries are unlimited.
    retry: (_failureCount, error) =>
      source.getHistory().revision !== null && !hasErrorCode(error, 'not_found', 'unauthenticated'),
    retryDelay: getRetryDelayMs,
  });
}
