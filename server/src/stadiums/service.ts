import { randomUUID } from 'node:crypto';

import {
  buildAreaAround,
  computeDistanceMeters,
  type Coordinates,
  getAreaBounds,
  idSchema,
  type NewStadium,
  newStadiumSchema,
  normalizeSearchText,
  type Page,
  REGION_RADIUS_METERS,
  sortByDistance,
  type Stadium,
  type StadiumQuery,
} from '@nearpost/domain';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { buildPage, decodeCursor } from '../http/pagination';
import { assertRegionExists, getRegion, searchRegions } from '../regions';
import { getUser } from '../users';
import { getStadium, insertStadium, selectStadiums, selectStadiumsInBounds } from './queries';

const NEARBY_RADIUS_METERS = 100;

const sortKeySchema = z.tuple([newStadiumSchema.shape.name, idSchema]);

export async function searchStadiums(
  { pool }: ServiceContext,
  { query = '', region, cursor }: StadiumQuery,
): Promise<Page<Stadium>> {
  const words = normalizeSearchText(query.replaceAll(',', ' ')).split(' ');
  const rows = await selectStadiums(pool, { words, region, after: decodeCursor(cursor, sortKeySchema) });
  return buildPage(rows, (stadium) => [stadium.name, stadium.id]);
}

/** Returns the stadiums that a new one at `pin` might duplicate, nearest first. */
export async function listNearbyStadiums({ pool }: ServiceContext, pin: Coordinates): Promise<Stadium[]> {
  const bounds = getAreaBounds(buildAreaAround(pin, NEARBY_RADIUS_METERS));
  const candidates = await selectStadiumsInBounds(pool, bounds);
  return sortByDistance(candidates, pin).filter(
    (stadium) => computeDistanceMeters(pin, stadium) <= NEARBY_RADIUS_METERS,
  );
}

/** Returns the user's home region if its centroid is near `pin`, otherwise the nearest region. */
export async function getDefaultRegionId(
  { pool }: ServiceContext,
  userId: string,
  pin: Coordinates,
): Promise<string> {
  const { homeRegion } = await getUser(pool, userId);
  if (homeRegion && computeDistanceMeters(pin, getRegion(homeRegion)) <= REGION_RADIUS_METERS) {
    return homeRegion;
  }

  const [nearestRegion] = searchRegions({ lat: pin.lat, lng: pin.lng });
  if (!nearestRegion) throw new Error('regions.json contains no region');
  return nearestRegion.id;
}

export async function addStadium(
  context: ServiceContext,
  userId: string,
  input: NewStadium,
): Promise<Stadium> {
  const id = input.id ?? randomUUID();
  const region = input.region ?? (await getDefaultRegionId(context, userId, input));
  assertRegionExists(region, 'region');

  const timeZone = lookUpTimeZone(input.lat, input.lng);
  await insertStadium(context.pool, { ...input, id, region, timeZone }, context.clock.now());
  return getStadium(context.pool, id);
}
