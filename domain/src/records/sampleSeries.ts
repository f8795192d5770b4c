import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../common';

export const MAX_RECORD_SAMPLE_COUNT = 50_000;

/** Sensors report values such as 0 and -10 without skin contact. They are stored, and the report ignores them. */
const heartRateSchema = z.int().min(-9999).max(9999);

/** Checks the length first, so that an oversized array is refused without validating its elements. */
function createSampleArraySchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z.array(z.unknown()).max(MAX_RECORD_SAMPLE_COUNT).pipe(z.array(elementSchema));
}

/** The activity samples of one record, as four arrays of equal length. */
export const sampleSeriesSchema = z
  .object({
    /** Milliseconds since the record's `startedAt`. */
    offsetsMs: createSampleArraySchema(z.int32().min(0)),
    latitudes: createSampleArraySchema(latitudeSchema.nullable()),
    longitudes: createSampleArraySchema(longitudeSchema.nullable()),
    heartRates: createSampleArraySchema(heartRateSchema.nullable()),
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
