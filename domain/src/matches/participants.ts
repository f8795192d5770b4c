import { DAY_MS } from '../common';
import { type SlotSide, type TeamSide, teamSideSchema } from './schemas';
import type { Match, Slot } from './types';

export const CHAT_ACCESS_WINDOW_MS = 7 * DAY_MS;

export type MatchChatAccess = 'granted' | 'not_participant' | 'expired';

/** The fields of a match that determine who takes part in it, and until when. */
export type MatchParticipation = Pick<
  Match,
  'hostUserId' | 'homeMemberIds' | 'awayMemberIds' | 'endAt' | 'cancelledAt'
> & { slots: Pick<Slot, 'filledBy'>[] };

function listPlayerIds(slots: MatchParticipation['slots']): string[] {
  return slots.flatMap((slot) => slot.filledBy ?? []);
}

export function isMatchTeamMember(match: Match, userId: string): boolean {
  return match.homeMemberIds.includes(userId) || match.awayMemberIds.includes(userId);
}

/** The host, both teams and the approved players. A player keeps the slot once attendance is marked. */
export function listParticipantIds(match: MatchParticipation): string[] {
  const { hostUserId, homeMemberIds, awayMemberIds, slots } = match;
  return [...new Set([hostUserId, ...homeMemberIds, ...awayMemberIds, ...listPlayerIds(slots)])];
}

export function isMatchParticipant(match: MatchParticipation, userId: string): boolean {
  return listParticipantIds(match).includes(userId);
}

/** The members of the side's team, then its approved mercenaries. */
export function listSideUserIds(match: Match, side: TeamSide): string[] {
  const memberIds = side === 'home' ? match.homeMemberIds : match.awayMemberIds;
  return [...new Set([...memberIds, ...listPlayerIds(match.slots.filter((slot) => slot.side === side))])];
}

/** Null in a general match, and for a user who plays for neither side. */
export function getParticipantSide(match: Match, userId: string): TeamSide | null {
  return teamSideSchema.options.find((side) => listSideUserIds(match, side).includes(userId)) ?? null;
}

/** Returns the user who adds, removes and approves the slots of `side`. */
export function getSideManagerId(match: Pick<Match, 'hostUserId' | 'awayLeaderId'>, side: SlotSide): string {
  return side === 'away' ? (match.awayLeaderId ?? match.hostUserId) : match.hostUserId;
}

export function listManagedSides(match: Match, userId: string): SlotSide[] {
  const sides: SlotSide[] = match.type === 'team' ? teamSideSchema.options : ['none'];
  return sides.filter((side) => getSideManagerId(match, side) === userId);
}

export function getChatDeadline(match: Pick<Match, 'endAt' | 'cancelledAt'>): Date {
  return new Date(Date.parse(match.cancelledAt ?? match.endAt) + CHAT_ACCESS_WINDOW_MS);
}

export function getMatchChatAccess(match: MatchParticipation, userId: string, now: Date): MatchChatAccess {
  if (!isMatchParticipant(match, userId)) return 'not_participant';
  return now < getChatDeadline(match) ? 'granted' : 'expired';
}
