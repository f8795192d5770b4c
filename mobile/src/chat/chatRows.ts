import {
  addLocalDays,
  type ChatMessage,
  getLocalDate,
  MINUTE_MS,
  type NewChatMessage,
} from '@nearpost/domain';

import { formatLocalDate } from '@/lib/dateFormats';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A message that the server has not confirmed. */
export type OutgoingMessage = NewChatMessage & { status: 'sending' | 'failed' };

export type ChatRow =
  | { type: 'day'; key: string; localDate: string }
  /** A group is a run of one sender's messages; its first row shows the name and avatar. */
  | { type: 'message'; key: string; message: ChatMessage; isGroupStart: boolean }
  | { type: 'outgoing'; key: string; message: OutgoingMessage };

function continuesGroup(message: ChatMessage, previous: ChatMessage): boolean {
  const gapMs = Date.parse(message.sentAt) - Date.parse(previous.sentAt);
  return message.senderId === previous.senderId && gapMs <= MAX_GROUP_GAP_MS;
}

/** `messages` and the result are newest first; `outbox` is oldest first. */
export function buildChatRows(
  messages: ChatMessage[],
  outbox: OutgoingMessage[],
  timeZone: string,
): ChatRow[] {
  const rows = outbox.map((message): ChatRow => ({ type: 'outgoing', key: message.id, message })).reverse();
  const entries = messages.map((message) => ({ message, localDate: getLocalDate(message.sentAt, timeZone) }));

  entries.forEach(({ message, localDate }, index) => {
    const previous = entries[index + 1];
    const isSameDay = previous !== undefined && previous.localDate === localDate;
    const isGroupStart = !isSameDay || !continuesGroup(message, previous.message);
    rows.push({ type: 'message', key: message.id, message, isGroupStart });
    if (!isSameDay) rows.push({ type: 'day', key: localDate, localDate });
  });
  return rows;
}

export function formatDayLabel(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  return localDate === addLocalDays(today, -1) ? 'Yesterday' : formatLocalDate(localDate, 'medium');
}
