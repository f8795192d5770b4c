import type { Formation, FormationInput } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchFormation(api: HttpClient, matchId: string): Promise<Formation> {
  return api.get(`/formations/${matchId}`);
}

export function saveFormation(api: HttpClient, matchId: string, input: FormationInput): Promise<Formation> {
  return api.put(`/formations/${matchId}`, input);
}
