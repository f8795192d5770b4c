import type { MatchDetail, MatchUpdate, NewMatch } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function createMatch(api: HttpClient, match: NewMatch): Promise<MatchDetail> {
  return api.post('/matches', match);
}

export function editMatch(api: HttpClient, matchId: string, update: MatchUpdate): Promise<MatchDetail> {
  return api.patch(`/matches/${matchId}`, update);
}
