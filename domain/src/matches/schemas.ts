import { z } from 'zod';

import {
  createTextSchema,
  DAY_MS,
  idSchema,
  instantSchema,
  pageQuerySchema,
  slotPositionSchema,
  sportSchema,
} from '../common';

export const MAX_SLOT_COUNT = 40;
export const MIN_MATCH_DURATION_MIN = 10;
export const MAX_MATCH_DURATION_MIN = 240;
export const MAX_MATCH_LEAD_TIME_MS = 366 * DAY_MS;
export const MAX_GOAL_COUNT = 99;

export const SLOT_COUNT_MESSAGE = `A match has at most ${MAX_SLOT_COUNT} spots.`;
const DURATION_MESSAGE = `A match lasts ${MIN_MATCH_DURATION_MIN} to ${MAX_MATCH_DURATION_MIN} minutes.`;
const GOAL_COUNT_MESSAGE = `Enter a score from 0 to ${MAX_GOAL_COUNT}.`;

export const matchTypeSchema = z.enum(['general', 'team']);
export type MatchType = z.infer<typeof matchTypeSchema>;

export const teamSideSchema = z.enum(['home', 'away']);
export type TeamSide = z.infer<typeof teamSideSchema>;

/** `none` is the side of every slot in a general match. */
export const slotSideSchema = z.enum([...teamSideSchema.options, 'none']);
export type SlotSide = z.infer<typeof slotSideSchema>;

const slotInputSchema = z.object({
  side: slotSideSchema.default('none'),
  position: slotPositionSchema,
});
export type SlotInput = z.infer<typeof slotInputSchema>;

export const newSlotSchema = z.object({
  id: idSchema.optional(),
  side: teamSideSchema,
  position: slotPositionSchema,
});
export type NewSlot = z.infer<typeof newSlotSchema>;

const goalCountSchema = z
  .int(GOAL_COUNT_MESSAGE)
  .min(0, GOAL_COUNT_MESSAGE)
  .max(MAX_GOAL_COUNT, GOAL_COUNT_MESSAGE);

const matchScoreSchema = z.object({ home: goalCountSchema, away: goalCountSchema });
export type MatchScore = z.infer<typeof matchScoreSchema>;

/** The fields that the host enters at creation and can edit later. */
export const matchFieldsSchema = z.object({
  stadiumId: idSchema,
  startAt: instantSchema,
  durationMin: z
    .int(DURATION_MESSAGE)
    .min(MIN_MATCH_DURATION_MIN, DURATION_MESSAGE)
    .max(MAX_MATCH_DURATION_MIN, DURATION_MESSAGE),
  /** A general match pads `slots` with `ANY` up to this count. A team match takes it from `slots`. */
  capacity: z
    .int('Enter the number of players.')
    .min(0, 'Enter the number of players.')
    .max(MAX_SLOT_COUNT, SLOT_COUNT_MESSAGE),
  slots: z.array(slotInputSchema).max(MAX_SLOT_COUNT, SLOT_COUNT_MESSAGE),
  feeNote: createTextSchema({ maxLength: 80 }),
  notes: createTextSchema({ maxLength: 1000, isMultiline: true }),
});
export type MatchFields = z.infer<typeof matchFieldsSchema>;

export const newMatchSchema = matchFieldsSchema.partial({ slots: true, feeNote: true, notes: true }).extend({
  id: idSchema.optional(),
  type: matchTypeSchema,
  sport: sportSchema,
  homeTeamId: idSchema.nullish(),
  invitedTeamId: idSchema.nullish(),
});
export type NewMatch = z.infer<typeof newMatchSchema>;

/** `slots` replaces the slots of the sides that the host manages. */
export const matchUpdateSchema = matchFieldsSchema
  .extend({
    isAcceptingApplications: z.boolean(),
    status: z.enum(['confirmed', 'cancelled']),
    score: matchScoreSchema,
  })
  .partial();
export type MatchUpdate = z.infer<typeof matchUpdateSchema>;

const matchPeriodSchema = z.enum(['upcoming', 'past']);
export type MatchPeriod = z.infer<typeof matchPeriodSchema>;

export const matchPeriodQuerySchema = pageQuerySchema.extend({
  period: matchPeriodSchema.default('upcoming'),
});
export type MatchPeriodQuery = z.infer<typeof matchPeriodQuerySchema>;
