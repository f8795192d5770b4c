import type { ChatMessage } from '@nearpost/domain';
import type { QueryClient } from '@tanstack/react-query';

import { addLiveMessage, type ChatHistory, EMPTY_HISTORY } from './history';
import { chatKeys } from './queryKeys';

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
