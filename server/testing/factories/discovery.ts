import { addLocalDays, convertToInstant, getLocalDate } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import type { TestPlayer } from './players';
import { LONDON } from './regions';

/** Returns London's date `dayOffset` days after the test clock's. */
export function getLondonDate(server: TestServer, dayOffset: number) {
  return addLocalDays(getLocalDate(server.clock.now(), LONDON.timeZone), dayOffset);
}

export function getLondonInstant(server: TestServer, dayOffset: number, time = '19:00') {
  return convertToInstant({ date: getLondonDate(server, dayOffset), time }, LONDON.timeZone);
}

/** Inserts "Pitch 1" to "Pitch 300" within 3 km of London's centroid, each with three matches tomorrow. */
export async function insertCrowdedCity(server: TestServer, host: TestPlayer) {
  await server.pool.query(
    `WITH new_stadiums AS (
       INSERT INTO stadiums (name, address, search_text, lat, lng, region, time_zone, created_at)
       SELECT 'Pitch ' || n, 'Grid Road', 'pitch', 51.5 + n / 20 * 0.002, -0.13 + n % 20 * 0.002, $1, $2, now()
       FROM generate_series(1, 300) AS n
       RETURNING id
     )
     INSERT INTO matches (type, sport, stadium_id, region, local_date, start_at, end_at, host_user_id, created_at)
     SELECT 'general', 'soccer', id, $1, $3, $4, $4::timestamptz + interval '1 hour', $5, now()
     FROM new_stadiums, generate_series(1, 3)`,
    [LONDON.id, LONDON.timeZone, getLondonDate(server, 1), getLondonInstant(server, 1), host.id],
  );
}
