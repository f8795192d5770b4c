import type { MatchPeriod } from '@nearpost/domain';

export const matchKeys = {
  all: ['matches'] as const,
  detail: (matchId: string | null | undefined) => ['matches', 'detail', matchId] as const,
  activity: (period: MatchPeriod) => ['matches', 'activity', period] as const,
};
