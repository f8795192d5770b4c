import { useState } from 'react';

import { useSession } from '@/session';

import { extendHistory } from './history';
import { chatKeys } from './queryKeys';
import { useHistorySource } from './useChatHistory';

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
