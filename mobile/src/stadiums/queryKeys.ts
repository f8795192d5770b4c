import type { Coordinates, StadiumQuery } from '@nearpost/domain';

export const stadiumKeys = {
  search: (query: StadiumQuery) => ['stadiums', 'search', query] as const,
  area: (bbox: string) => ['stadiums', 'area', bbox] as const,
  nearby: (pin: Coordinates) => ['stadiums', 'nearby', pin] as const,
};
