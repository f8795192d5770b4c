import type { Page, Region, RegionQuery } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchRegion(api: HttpClient, regionId: string): Promise<Region> {
  return api.get(`/regions/${regionId}`);
}

export async function fetchRegions(api: HttpClient, params: RegionQuery): Promise<Region[]> {
  return (await api.get<Page<Region>>('/regions', { params })).items;
}
