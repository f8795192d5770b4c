import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  type Position,
  positionSchema,
  type SlotPosition,
  slotPositionSchema,
  type Sport,
} from '../common';
import { regionIdSchema } from '../regions';
import type { TeamSummary } from '../teams';
import { profileSchema, type UserSummary } from '../users';

type TeamRequestFields = {
  id: string;
  teamId: string;
  team: TeamSummary;
  sport: Sport;
  /** The player who would join. */
  userId: string;
  user: UserSummary;
  createdAt: string;
};

export type TeamApplicationStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn';
export type TeamApplication = TeamRequestFields & { kind: 'application'; status: TeamApplicationStatus };

export type OfferStatus = 'sent' | 'accepted' | 'declined' | 'expired';
export type Offer = TeamRequestFields & {
  kind: 'offer';
  status: OfferStatus;
  position: SlotPosition;
  message: string;
  expiresAt: string;
};

/** A request to join a team, from either side. */
export type TeamRequest = TeamApplication | Offer;

export const newTeamApplicationSchema = z.object({ id: idSchema.optional(), teamId: idSchema });
export type NewTeamApplication = z.infer<typeof newTeamApplicationSchema>;

export const teamApplicationUpdateSchema = z.object({
  status: z.enum(['approved', 'rejected', 'withdrawn']),
});
export type TeamApplicationUpdate = z.infer<typeof teamApplicationUpdateSchema>;

const MAX_RECRUITMENT_MESSAGE_LENGTH = 500;

export const offerFieldsSchema = z.object({
  position: slotPositionSchema,
  message: createTextSchema({ maxLength: MAX_RECRUITMENT_MESSAGE_LENGTH, isMultiline: true }),
});
export type OfferFields = z.infer<typeof offerFieldsSchema>;

export const newOfferSchema = offerFieldsSchema.extend({
  id: idSchema.optional(),
  teamId: idSchema,
  userId: idSchema,
});
export type NewOffer = z.infer<typeof newOfferSchema>;

/** The player accepts or declines. The leader withdraws an offer by setting `expired`. */
export const offerUpdateSchema = z.object({ status: z.enum(['accepted', 'declined', 'expired']) });
export type OfferUpdate = z.infer<typeof offerUpdateSchema>;

/** Empty `positions` means any position. */
export type RecruitPost = {
  id: string;
  teamId: string;
  positions: Position[];
  message: string;
  createdAt: string;
};

export const recruitPostFieldsSchema = z.object({
  positions: profileSchema.shape.positions,
  message: createTextSchema({
    maxLength: MAX_RECRUITMENT_MESSAGE_LENGTH,
    isMultiline: true,
    requiredMessage: 'Tell players a little about the team.',
  }),
});
export type RecruitPostFields = z.infer<typeof recruitPostFieldsSchema>;

export const recruitPostParamsSchema = z.object({ teamId: idSchema, id: idSchema });
export type RecruitPostKey = z.infer<typeof recruitPostParamsSchema>;

export type FreeAgent = UserSummary & {
  createdAt: string;
  /** Whether the scouting team's offer to this player is waiting for an answer. */
  hasActiveOffer: boolean;
};

/** `region` defaults to the team's. */
export const freeAgentQuerySchema = pageQuerySchema.extend({
  region: regionIdSchema.optional(),
  position: positionSchema.optional(),
});
export type FreeAgentQuery = z.infer<typeof freeAgentQuerySchema>;
