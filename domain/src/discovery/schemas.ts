import { z } from 'zod';

import { idSchema, localDateSchema, pageQuerySchema, sportSchema } from '../common';
import { matchTypeSchema } from '../matches';
import { regionIdSchema } from '../regions';
import { bboxSchema, type Stadium } from '../stadiums';

/** `mercenary` selects the team matches that have an empty slot. */
const matchFilterSchema = z.object({
  type: z.enum([...matchTypeSchema.options, 'mercenary']).optional(),
  sport: sportSchema.optional(),
});
export type MatchFilter = z.infer<typeof matchFilterSchema>;

export const matchListQuerySchema = pageQuerySchema
  .extend({
    ...matchFilterSchema.shape,
    date: localDateSchema,
    region: regionIdSchema.optional(),
    /** Takes precedence over `region`. */
    stadiumId: idSchema.optional(),
  })
  .refine(({ region, stadiumId }) => region ?? stadiumId, { path: ['region'], error: 'Choose a region.' });
export type MatchListQuery = z.infer<typeof matchListQuerySchema>;

export const matchDayQuerySchema = matchFilterSchema.extend({ region: regionIdSchema });
export type MatchDayQuery = z.infer<typeof matchDayQuerySchema>;

/** A date with at least one match. */
export type MatchDay = { date: string; matchCount: number };

export const stadiumPinQuerySchema = z.object({ date: localDateSchema, bbox: bboxSchema });
export type StadiumPinQuery = z.infer<typeof stadiumPinQuerySchema>;

export type StadiumPin = Stadium & { matchCount: number };
