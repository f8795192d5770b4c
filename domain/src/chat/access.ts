import { ForbiddenError } from '../common';
import { getMatchChatAccess, type MatchChatAccess, type MatchParticipation } from '../matches';

/** The error code of a request that the room refuses. */
export type ChatRefusal = Exclude<MatchChatAccess, 'granted'>;

export const CHAT_REFUSAL_MESSAGES: Record<ChatRefusal, string> = {
  not_participant: 'Available after approval',
  expired: 'This chat has closed',
};

export function assertHasChatAccess(match: MatchParticipation, userId: string, now: Date): void {
  const access = getMatchChatAccess(match, userId, now);
  if (access !== 'granted') throw new ForbiddenError(access, CHAT_REFUSAL_MESSAGES[access]);
}
