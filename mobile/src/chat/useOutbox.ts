import type { ChatMessage, NewChatMessage } from '@nearpost/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '@/api/errors';
import { showErrorToast } from '@/lib/toasts';
import { useRealtime } from '@/realtime';
import { type StoredValue, useSession } from '@/session';

import { sendMessage } from './api';
import type { OutgoingMessage } from './chatRows';
import { cacheMessage } from './historyCache';

export type Outbox = {
  /** Oldest first. */
  messages: OutgoingMessage[];
  /** Sends a new message, or a failed one again under the same id. */
  submitMessage(message: NewChatMessage): void;
  discardMessage(messageId: string): void;
};

/** Holds each message until the server has it. `stored` keeps them through a restart and an expired session. */
export function useOutbox(stored: StoredValue<NewChatMessage[]>, history: ChatMessage[]): Outbox {
  const { queryClient } = useSession();
  const { socket } = useRealtime();
  // A stored message that is not listed here has failed, or dates from an earlier visit.
  const [submittedIds, setSubmittedIds] = useState<string[]>([]);

  // A message in `history` is on the server, even if its acknowledgement was lost.
  function isConfirmed({ id }: NewChatMessage): boolean {
    return history.some((message) => message.id === id);
  }
  const unconfirmedMessages = stored.value?.filter((message) => !isConfirmed(message)) ?? [];
  const confirmedId = stored.value?.find(isConfirmed)?.id;

  function discardMessage(messageId: string): void {
    stored.updateValue((messages) => messages.filter(({ id }) => id !== messageId));
  }

  const handleConfirmation = useEffectEvent(discardMessage);
  useEffect(() => {
    if (confirmedId) handleConfirmation(confirmedId);
  }, [confirmedId]);

  function submitMessage({ id, matchId, body }: NewChatMessage): void {
    setSubmittedIds((ids) => [...ids, id]);
    const otherMessages = stored.getLatestValue()?.filter((message) => message.id !== id) ?? [];
    stored.saveValue([...otherMessages, { id, matchId, body }]);
    sendMessage(socket, { id, matchId, body }).then(
      (message) => {
        cacheMessage(queryClient, message);
        discardMessage(id);
      },
      (error: unknown) => {
        setSubmittedIds((ids) => ids.filter((submittedId) => submittedId !== id));
        showErrorToast(error instanceof ApiError ? error.message : 'Your message wasn’t sent.');
      },
    );
  }

  return {
    messages: unconfirmedMessages.map((message) => ({
      ...message,
      status: submittedIds.includes(message.id) ? 'sending' : 'failed',
    })),
    submitMessage,
    discardMessage,
  };
}
