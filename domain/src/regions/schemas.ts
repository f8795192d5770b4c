import { z } from 'zod';

import { type Coordinates, latitudeSchema, longitudeSchema, searchQuerySchema } from '../common';

/** A metro area. `lat` and `lng` are its centroid, and `country` is an ISO 3166-1 alpha-2 code. */
export type Region = Coordinates & {
  id: string;
  name: string;
  country: string;
  countryName: string;
  timeZone: string;
};

export const regionIdSchema = z.string('Choose a region.').regex(/^\d{1,10}$/, 'Choose a region.');

/** Results are ordered by distance when `lat` and `lng` are given, otherwise by relevance and population. */
export const regionQuerySchema = z.object({
  query: searchQuerySchema.optional(),
  timeZone: z.string().max(100).optional(),
  lat: z.coerce.number().pipe(latitudeSchema).optional(),
  lng: z.coerce.number().pipe(longitudeSchema).optional(),
});
export type RegionQuery = z.infer<typeof regionQuerySchema>;
