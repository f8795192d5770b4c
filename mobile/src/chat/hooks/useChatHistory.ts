import type { ChatMessage } from '@nearpost/domain';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import { getRetryDelayMs } from '@/realtime';
import { useSession } from '@/session';

import { fetchMessages } from '../api';
import {
  addLiveMessage,
  type ChatHistory,
  EMPTY_HISTORY,
  extendHistory,
  type HistorySource,
  syncHistory,
  trimHistory,
} from '../history';
import { chatKeys } from '../queryKeys';

export function cacheMessage(queryClient: QueryClient, message: ChatMessage): void {
  queryClient.setQueryData<ChatHistory>(chatKeys.history(message.matchId), (history) =>
    addLiveMessage(history ?? EMPTY_HISTORY, message),
  );
}

/** Cancels a sync in progress, because its response can predate the reason for this one. */
export async function restartHistorySync(queryClient: QueryClient, matchId: string): Promise<void> {
  const queryKey = chatKeys.history(matchId);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function useHistorySource(matchId: string): HistorySource {
  const { api, queryClient } = useSession();
  return {
    fetchPage: (query) => fetchMessages(api, matchId, query),
    getHistory: () => queryClient.getQueryData<ChatHistory>(chatKeys.history(matchId)) ?? EMPTY_HISTORY,
  };
}

export function useChatHistory(matchId: string): UseQueryResult<ChatHistory> {
  const source = useHistorySource(matchId);
  return useQuery({
    queryKey: chatKeys.history(matchId),
    queryFn: () => syncHistory(source),
    staleTime: 0,
    meta: { trimData: trimHistory },
    // A failed catch-up would leave a gap between the cached and the live messages, so it never gives up.
    retry: (_failureCount, error) =>
      source.getHistory().revision !== null && !hasErrorCode(error, 'not_found', 'unauthenticated'),
    retryDelay: getRetryDelayMs,
  });
}

export type OlderMessages = { status: 'idle' | 'loading' | 'failed'; loadPage(): void };

export function useOlderMessages(matchId: string): OlderMessages {
  const { queryClient } = useSession();
  const source = useHistorySource(matchId);
  const [status, setStatus] = useState<OlderMessages['status']>('idle');

  function loadPage(): void {
    if (status === 'loading' || !source.getHistory().hasOlderMessages) return;
    setStatus('loading');
    extendHistory(source).then(
      (history) => {
        queryClient.setQueryData(chatKeys.history(matchId), history);
        setStatus('idle');
      },
      () => setStatus('failed'),
    );
  }

  return { status, loadPage };
}
