import type {
  MatchDay,
  MatchDayQuery,
  MatchListQuery,
  MatchSummary,
  Page,
  StadiumPin,
} from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchMatches(api: HttpClient, params: MatchListQuery): Promise<Page<MatchSummary>> {
  return api.get('/matches', { params });
}

export async function fetchMatchDays(api: HttpClient, params: MatchDayQuery): Promise<MatchDay[]> {
  return (await api.get<Page<MatchDay>>('/matches/days', { params })).items;
}

export async function fetchStadiumPins(api: HttpClient, date: string, bbox: string): Promise<StadiumPin[]> {
  return (await api.get<Page<StadiumPin>>('/stadiums/pins', { params: { date, bbox } })).items;
}
