import { type ChatMessage, MINUTE_MS } from '@nearpost/domain';

/** Builds a message that Priya sent `index` minutes after 23:00 UTC on 5 March 2027. */
export function buildMessage(index: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: String(index),
    matchId: 'match',
    senderId: 'priya',
    sender: { id: 'priya', nickname: 'Priya', avatarUrl: null },
    body: `Message ${index}`,
    sentAt: new Date(Date.parse('2027-03-05T23:00:00Z') + index * MINUTE_MS).toISOString(),
    ...overrides,
  };
}
