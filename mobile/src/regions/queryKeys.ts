import type { RegionQuery } from '@nearpost/domain';

export const regionKeys = {
  detail: (regionId: string | null | undefined) => ['regions', 'detail', regionId] as const,
  list: (query: RegionQuery | null) => ['regions', 'list', query] as const,
};
