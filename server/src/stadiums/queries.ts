import {
  type GeoBounds,
  MAX_MAP_STADIUM_COUNT,
  normalizeSearchText,
  NotFoundError,
  type Stadium,
} from '@nearpost/domain';

import { buildContainsPattern } from '../db/likePatterns';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryRowsUnprepared,
} from '../db/query';
import { PAGE_ROW_LIMIT } from '../http/pagination';

export const STADIUM_COLUMNS = `
  stadiums.id, stadiums.name, stadiums.address, stadiums.lat, stadiums.lng, stadiums.region,
  stadiums.time_zone AS "timeZone"`;

/** `$1` and `$2` are the result of `convertToBoxes`. */
export const STADIUM_IN_BOUNDS = `
  (point(stadiums.lng, stadiums.lat) <@ $1::box OR point(stadiums.lng, stadiums.lat) <@ $2::box)`;

/** Returns one PostgreSQL box per side of the antimeridian, or the same box twice if `bounds` is on one side. */
export function convertToBoxes({ west, south, east, north }: GeoBounds): [string, string] {
  const formatBox = (fromLng: number, toLng: number): string => `(${fromLng},${south}),(${toLng},${north})`;
  return west > east
    ? [formatBox(west, 180), formatBox(-180, east)]
    : [formatBox(west, east), formatBox(west, east)];
}

/** Builds a SQL expression that yields the `Stadium` of the `stadiums` row named `tableAlias`. */
export function buildStadiumSql(tableAlias: string): string {
  return `json_build_object('id', ${tableAlias}.id, 'name', ${tableAlias}.name,
    'address', ${tableAlias}.address, 'lat', ${tableAlias}.lat, 'lng', ${tableAlias}.lng,
    'region', ${tableAlias}.region, 'timeZone', ${tableAlias}.time_zone)`;
}

export async function getStadium(database: Database, stadiumId: string): Promise<Stadium> {
  const stadium = await queryOptionalRow<Stadium>(
    database,
    `SELECT ${STADIUM_COLUMNS} FROM stadiums WHERE id = $1`,
    [stadiumId],
  );
  if (!stadium) throw new NotFoundError('stadium');
  return stadium;
}

/** Does nothing when `stadium.id` exists. */
export function insertStadium(database: Database, stadium: Stadium, now: Date): Promise<void> {
  const { id, name, address, lat, lng, region, timeZone } = stadium;
  return executeStatement(
    database,
    `INSERT INTO stadiums (id, name, address, lat, lng, region, time_zone, search_text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO NOTHING`,
    [id, name, address, lat, lng, region, timeZone, normalizeSearchText(`${name} ${address}`), now],
  );
}

type StadiumFilter = { words: string[]; region?: string; after: [name: string, id: string] | null };

/** Selects the stadiums whose name or address contains each of `words`, ordered by name. */
export function selectStadiums(
  database: Database,
  { words, region, after }: StadiumFilter,
): Promise<Stadium[]> {
  const patterns = words.map(buildContainsPattern);
  // `LIKE ALL` cannot use the trigram index, so the longest pattern is also a condition of its own.
  const [longestPattern] = [...patterns].sort((first, second) => second.length - first.length);

  return queryRowsUnprepared(
    database,
    `SELECT ${STADIUM_COLUMNS} FROM stadiums
     WHERE search_text LIKE $1 AND search_text LIKE ALL ($2::text[])
       AND ($3::text IS NULL OR region = $3)
       AND ($4::text IS NULL OR (name, id) > ($4, $5))
     ORDER BY name, id
     LIMIT ${PAGE_ROW_LIMIT}`,
    [longestPattern, patterns, region, after?.[0], after?.[1]],
  );
}

export function selectStadiumsInBounds(database: Database, bounds: GeoBounds): Promise<Stadium[]> {
  return queryRows(
    database,
    `SELECT ${STADIUM_COLUMNS} FROM stadiums WHERE ${STADIUM_IN_BOUNDS} ORDER BY id LIMIT ${MAX_MAP_STADIUM_COUNT}`,
    convertToBoxes(bounds),
  );
}
