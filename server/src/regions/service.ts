import {
  computeDistanceMeters,
  normalizeSearchText,
  NotFoundError,
  PAGE_SIZE,
  type Region,
  type RegionQuery,
} from '@nearpost/domain';

import { InvalidFieldError } from '../http/errors';
// Metro areas from GeoNames (https://www.geonames.org, CC BY 4.0), in descending order of population.
import regionRows from './regions.json' with { type: 'json' };

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const regions: Region[] = regionRows.map(({ population, ...row }) => ({
  ...row,
  countryName: countryNames.of(row.country) ?? row.country,
}));
const regionsById = new Map(regions.map((region) => [region.id, region]));
const searchEntries = regions.map((region) => ({
  region,
  text: normalizeSearchText(`${region.name} ${region.countryName}`),
}));

export function getRegion(regionId: string): Region {
  const region = regionsById.get(regionId);
  if (!region) throw new NotFoundError('region');
  return region;
}

export function assertRegionExists(regionId: string, fieldPath: string): void {
  if (!regionsById.has(regionId)) throw new InvalidFieldError(fieldPath, 'Choose a region from the list.');
}

/** Regions whose name starts with `query` precede those that only contain it. */
function filterByText(query: string): Region[] {
  const searchText = normalizeSearchText(query.replaceAll(',', ' '));
  const prefixMatches = searchEntries.filter(({ text }) => text.startsWith(searchText));
  const innerMatches = searchEntries.filter(({ text }) => text.indexOf(searchText) > 0);
  return [...prefixMatches, ...innerMatches].map(({ region }) => region);
}

export function searchRegions({ query = '', timeZone, lat, lng }: RegionQuery): Region[] {
  const matches = filterByText(query).filter(
    (region) => timeZone === undefined || region.timeZone === timeZone,
  );
  if (lat === undefined || lng === undefined) return matches.slice(0, PAGE_SIZE);

  return matches
    .map((region) => ({ region, distanceMeters: computeDistanceMeters({ lat, lng }, region) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, PAGE_SIZE)
    .map(({ region }) => region);
}
