import type { TeamQuery } from '@nearpost/domain';

export const teamKeys = {
  mine: ['teams', 'mine'] as const,
  list: (query: TeamQuery) => ['teams', 'list', query] as const,
  detail: (teamId: string | null | undefined) => ['teams', 'detail', teamId] as const,
  record: (teamId: string) => ['teams', 'record', teamId] as const,
  upcomingMatches: (teamId: string) => ['teams', 'upcomingMatches', teamId] as const,
};
