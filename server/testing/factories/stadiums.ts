import type { NewStadium, Stadium } from '@nearpost/domain';

import type { TestPlayer } from './players';
import { LONDON } from './regions';
import { getSuccessBody } from './responses';

/** Adds a stadium, by default 1.1 km north of London's centroid. */
export function createStadium(creator: TestPlayer, overrides: Partial<NewStadium> = {}) {
  const input = { name: 'Lea Meadow', address: '14 Towpath Road', lat: LONDON.lat + 0.01, lng: LONDON.lng };
  return getSuccessBody<Stadium>(creator.api.post('/stadiums').send({ ...input, ...overrides }));
}
