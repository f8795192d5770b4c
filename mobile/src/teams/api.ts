import type {
  MatchSummary,
  Page,
  Team,
  TeamDetail,
  TeamListing,
  TeamMatchRecord,
  TeamQuery,
} from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export async function fetchMyTeams(api: HttpClient): Promise<Team[]> {
  return (await api.get<Page<Team>>('/users/me/teams')).items;
}

export function fetchTeam(api: HttpClient, teamId: string): Promise<TeamDetail> {
  return api.get(`/teams/${teamId}`);
}

export function fetchTeams(api: HttpClient, params: TeamQuery): Promise<Page<TeamListing>> {
  return api.get('/teams', { params });
}

export function fetchTeamRecord(api: HttpClient, teamId: string): Promise<TeamMatchRecord> {
  return api.get(`/teams/${teamId}/record`);
}

export function fetchUpcomingTeamMatches(
  api: HttpClient,
  teamId: string,
  cursor: string | undefined,
): Promise<Page<MatchSummary>> {
  return api.get(`/teams/${teamId}/matches`, { params: { cursor } });
}
