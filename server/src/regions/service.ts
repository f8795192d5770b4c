import {
  computeDistanceMeters,
  NotFoundError,
  PAGE_SIZE,
  type Region,
  type RegionQuery,
} from '@nearpost/domain';

import { InvalidFieldError } from '../http/errors';
// Metro areas from GeoNames (https://www.geonames.org, CC BY 4.0), in descending order of population.
import regionRows from './regions.json' with { type: 'json' };
import { buildSearchEntry, filterByText } from './textSearch';
import { canonicalizeTimeZone } from './timeZones';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const regions: Region[] = regionRows.map(({ population, ...row }) => ({
  ...row,
  countryName: countryNames.of(row.country) ?? row.country,
}));
const regionsById = new Map(regions.map((region) => [region.id, region]));
const searchEntries = regions.map(buildSearchEntry);
const timeZones = [...new Set(regions.map((region) => region.timeZone))];
const canonicalTimeZones = new Map(timeZones.map((timeZone) => [timeZone, canonicalizeTimeZone(timeZone)]));

export function getRegion(regionId: string): Region {
  const region = regionsById.get(regionId);
  if (!region) throw new NotFoundError('region');
  return region;
}

export function assertRegionExists(regionId: string, fieldPath: string): void {
  if (!regionsById.has(regionId)) throw new InvalidFieldError(fieldPath, 'Choose a region from the list.');
}

function filterByTimeZone(candidates: Region[], timeZone: string | undefined): Region[] {
  if (timeZone === undefined) return candidates;
  const canonicalTimeZone = canonicalizeTimeZone(timeZone);
  return candidates.filter((region) => canonicalTimeZones.get(region.timeZone) === canonicalTimeZone);
}

export function searchRegions({ query, timeZone, lat, lng }: RegionQuery): Region[] {
  const matches = filterByTimeZone(query ? filterByText(searchEntries, query) : regions, timeZone);
  if (lat === undefined || lng === undefined) return matches.slice(0, PAGE_SIZE);

  return matches
    .map((region) => ({ region, distanceMeters: computeDistanceMeters({ lat, lng }, region) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, PAGE_SIZE)
    .map(({ region }) => region);
}
