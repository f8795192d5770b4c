import type { ChatMessage, NewChatMessage } from '@nearpost/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '@/api/errors';
import { showErrorToast } from '@/lib/toasts';
import { useRealtime } from '@/realtime';
import { type StoredValue, useSession } from '@/session';

import { sendMessage } from '../api';
import type { OutgoingMessage } from '../chatRows';
import { cacheMessage } from './useChatHistory';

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
  const [messages, setMessages] = useState(() =>
    (stored.value ?? []).map((message): OutgoingMessage => ({ ...message, status: 'failed' })),
  );

  // A message in `history` is stored, even if its acknowledgement was lost.
  const unconfirmedMessages = messages.filter(({ id }) => !history.some((message) => message.id === id));
  if (unconfirmedMessages.length < messages.length) setMessages(unconfirmedMessages);

  const saveMessages = useEffectEvent((value: NewChatMessage[]) =>
    stored.saveValue(value.length > 0 ? value : null),
  );
  useEffect(() => saveMessages(messages), [messages]);

  function discardMessage(messageId: string): void {
    setMessages((current) => current.filter(({ id }) => id !== messageId));
  }

  function submitMessage({ id, matchId, body }: NewChatMessage): void {
    setMessages((current) => [
      ...current.filter((message) => message.id !== id),
      { id, matchId, body, status: 'sending' },
    ]);
    sendMessage(socket, { id, matchId, body }).then(
      (message) => {
        cacheMessage(queryClient, message);
        discardMessage(id);
      },
      (error: unknown) => {
        setMessages((current) =>
          current.map((message) => (message.id === id ? { ...message, status: 'failed' } : message)),
        );
        showErrorToast(error instanceof ApiError ? error.message : 'Your message wasn’t sent.');
      },
    );
  }

  return {
    messages: unconfirmedMessages,
    submitMessage,
    discardMessage,
  };
}
