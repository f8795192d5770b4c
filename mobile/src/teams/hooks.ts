import type {
  MatchSummary,
  Team,
  TeamDetail,
  TeamListing,
  TeamMatchRecord,
  TeamQuery,
} from '@nearpost/domain';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useApi } from '@/session';

import { fetchMyTeams, fetchTeam, fetchTeamRecord, fetchTeams, fetchUpcomingTeamMatches } from './api';
import { teamKeys } from './queryKeys';

/** The signed-in user's teams: at most one per sport, soccer first. */
export function useMyTeams(): UseQueryResult<Team[]> {
  const api = useApi();
  return useAppQuery({ queryKey: teamKeys.mine, queryFn: () => fetchMyTeams(api) });
}

export function useTeam(teamId: string | null | undefined): UseQueryResult<TeamDetail> {
  const api = useApi();
  return useAppQuery({
    queryKey: teamKeys.detail(teamId),
    queryFn: teamId ? () => fetchTeam(api, teamId) : skipToken,
  });
}

export function useTeamListings(query: TeamQuery): PagedQuery<TeamListing> {
  const api = useApi();
  return usePagedQuery({
    queryKey: teamKeys.list(query),
    fetchPage: (cursor) => fetchTeams(api, { ...query, cursor }),
  });
}

export function useTeamRecord(teamId: string): UseQueryResult<TeamMatchRecord> {
  const api = useApi();
  return useAppQuery({ queryKey: teamKeys.record(teamId), queryFn: () => fetchTeamRecord(api, teamId) });
}

export function useUpcomingTeamMatches(teamId: string): PagedQuery<MatchSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: teamKeys.upcomingMatches(teamId),
    fetchPage: (cursor) => fetchUpcomingTeamMatches(api, teamId, cursor),
  });
}
