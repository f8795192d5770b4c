import type { Coordinates, NearbyStadiums, NewStadium, Page, Stadium, StadiumQuery } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchStadiums(api: HttpClient, params: StadiumQuery): Promise<Page<Stadium>> {
  return api.get('/stadiums', { params });
}

export async function fetchStadiumsInArea(api: HttpClient, bbox: string): Promise<Stadium[]> {
  return (await api.get<Page<Stadium>>('/stadiums/area', { params: { bbox } })).items;
}

export function fetchNearbyStadiums(api: HttpClient, pin: Coordinates): Promise<NearbyStadiums> {
  return api.get('/stadiums/nearby', { params: pin });
}

export function addStadium(api: HttpClient, stadium: NewStadium): Promise<Stadium> {
  return api.post('/stadiums', stadium);
}
