import { latitudeSchema, longitudeSchema } from '@nearpost/domain';
import { z } from 'zod';

const MESSAGE = 'Enter latitude and longitude, like 51.5598, -0.0512.';
const COORDINATES_PATTERN = /^\(?(-?\d+\.\d+)[\s,]+(-?\d+\.\d+)\)?$/;

/** Decimal coordinates as a maps app copies them. */
export const coordinatesTextSchema = z
  .string()
  .trim()
  .transform((text) => {
    const [, lat, lng] = COORDINATES_PATTERN.exec(text) ?? [];
    return { lat: Number(lat), lng: Number(lng) };
  })
  .refine(
    ({ lat, lng }) => latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success,
    MESSAGE,
  );
