import {
  addLocalDays,
  type ChatMessage,
  convertToInstant,
  getLocalDate,
  MINUTE_MS,
  type NewChatMessage,
} from '@nearpost/domain';

import { formatLocalDate } from '@/lib/dateFormats';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A message that the server has not confirmed. */
export type OutgoingMessage = NewChatMessage & { status: 'sending' | 'failed' };

export type ChatRow =
  /** The space between the newest message and the composer. */
  | { type: 'spacer'; key: string }
  | { type: 'day'; key: string; localDate: string }
  /** A group is a run of one sender's messages; its first row shows the name and avatar. */
  | { type: 'message'; key: string; message: ChatMessage; isGroupStart: boolean }
  | { type: 'outgoing'; key: string; message: OutgoingMessage };

type MessageDay = { localDate: string; startAt: string; dayMessages: ChatMessage[] };

/** Converts time zones once per day, not per message: each conversion is a slow `Intl` call. */
function groupByDay(messages: ChatMessage[], timeZone: string): MessageDay[] {
  const days: MessageDay[] = [];
  for (const message of messages) {
    const day = days.at(-1);
    if (day && message.sentAt >= day.startAt) {
      day.dayMessages.push(message);
    } else {
      const localDate = getLocalDate(message.sentAt, timeZone);
      const startAt = convertToInstant({ date: localDate, time: '00:00' }, timeZone);
      days.push({ localDate, startAt, dayMessages: [message] });
    }
  }
  return days;
}

function isGroupContinuation(message: ChatMessage, previous: ChatMessage): boolean {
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

  for (const { localDate, dayMessages } of groupByDay(messages, timeZone)) {
    dayMessages.forEach((message, index) => {
      const previous = dayMessages[index + 1];
      const isGroupStart = !previous || !isGroupContinuation(message, previous);
      rows.push({ type: 'message', key: message.id, message, isGroupStart });
    });
    rows.push({ type: 'day', key: localDate, localDate });
  }
  return rows;
}

export function formatDayLabel(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  return localDate === addLocalDays(today, -1) ? 'Yesterday' : formatLocalDate(localDate, 'medium');
}
