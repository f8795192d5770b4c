import type { MatchSummary, Page } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export async function fetchSchedule(api: HttpClient): Promise<MatchSummary[]> {
  return (await api.get<Page<MatchSummary>>('/users/me/schedule')).items;
}
