import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../common';

export const MAX_RECORD_SAMPLE_COUNT = 50_000;

/** Sensors report values such as 0 and -10 without skin contact. They are stored, and the report ignores them. */
const heartRateSchema = z.int().min(-9999).max(9999);

/** Stops at the first violation, where `z.array` would build one issue for each invalid element. */
function createSampleArraySchema<Element>(
  elementSchema: z.ZodType<Element>,
  elementDescription: string,
): z.ZodType<Element[]> {
  return z.custom<Element[]>(
    (values) =>
      Array.isArray(values) &&
      values.length <= MAX_RECORD_SAMPLE_COUNT &&
      values.every((value) => elementSchema.safeParse(value).success),
    `Expected an array of at most ${MAX_RECORD_SAMPLE_COUNT} elements, each ${elementDescription}.`,
  );
}

/** The activity samples of one record, as four arrays of equal length. */
export const sampleSeriesSchema = z
  .object({
    /** Milliseconds since the record's `startedAt`. */
    offsetsMs: createSampleArraySchema(z.int32().min(0), 'a non-negative 32-bit integer'),
    latitudes: createSampleArraySchema(latitudeSchema.nullable(), 'null or a number within ±90'),
    longitudes: createSampleArraySchema(longitudeSchema.nullable(), 'null or a number within ±180'),
    heartRates: createSampleArraySchema(heartRateSchema.nullable(), 'null or an integer within ±9999'),
  })
  .refine(
    ({ offsetsMs, latitudes, longitudes, heartRates }) =>
      [latitudes, longitudes, heartRates].every((values) => values.length === offsetsMs.length),
    {
      path: ['offsetsMs'],
      error: 'offsetsMs, latitudes, longitudes and heartRates must have equal lengths.',
    },
  )
  .refine(({ offsetsMs }) => offsetsMs.every((offsetMs, index) => offsetMs >= (offsetsMs[index - 1] ?? 0)), {
    path: ['offsetsMs'],
    error: 'offsetsMs must be non-decreasing.',
  });
export type SampleSeries = z.infer<typeof sampleSeriesSchema>;
