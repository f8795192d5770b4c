import type { MatchDayQuery, MatchListQuery } from '@nearpost/domain';

export const discoveryKeys = {
  matches: (query: MatchListQuery) => ['discovery', 'matches', query] as const,
  days: (query: MatchDayQuery) => ['discovery', 'days', query] as const,
  pins: (date: string, bbox: string) => ['discovery', 'pins', date, bbox] as const,
};
