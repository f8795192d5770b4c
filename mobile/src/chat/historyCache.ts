import type { ChatMessage } from '@nearpost/domain';
import type { QueryClient } from '@tanstack/react-query';

import { addLiveMessage, type ChatHistory, EMPTY_HISTORY } from './history';
import { chatKeys } from './queryKeys';

export function cacheMessage(queryClient: QueryClient, message: ChatMessage): void {
  queryClient.setQueryData<ChatHistory>(chatKeys.history(message.matchId), (history) =>
    addLiveMessage(history ?? EMPTY_HISTORY, message),
  );
}
