import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  type Position,
  searchQuerySchema,
  type Sport,
  sportSchema,
} from '../common';
import { regionIdSchema } from '../regions';
import type { UserSummary } from '../users';

/** `logoUrl` is relative to the API's address. */
export type TeamSummary = { id: string; name: string; logoUrl: string | null };

export type Team = TeamSummary & {
  sport: Sport;
  region: string;
  leaderId: string;
  /** Whether players can find the team and apply to join. */
  isOpen: boolean;
  isDisbanded: boolean;
  memberCount: number;
  createdAt: string;
};

export type TeamMember = Omit<UserSummary, 'id'> & {
  teamId: string;
  userId: string;
  role: 'leader' | 'member';
  joinedAt: string;
};

/** `members` is in the order of joining. */
export type TeamDetail = Team & { members: TeamMember[] };

/** An item of the team list. */
export type TeamListing = Team & {
  latestPost: { positions: Position[]; message: string } | null;
  /** The caller's pending application to this team. */
  pendingApplicationId: string | null;
};

export const teamFieldsSchema = z.object({
  name: createTextSchema({ maxLength: 30, requiredMessage: 'Enter a team name.' }),
  sport: sportSchema,
  region: regionIdSchema,
  isOpen: z.boolean(),
});
export type TeamFields = z.infer<typeof teamFieldsSchema>;

export const newTeamSchema = teamFieldsSchema.extend({ id: idSchema.optional() });
export type NewTeam = z.infer<typeof newTeamSchema>;

export const teamUpdateSchema = teamFieldsSchema.omit({ sport: true }).partial();
export type TeamUpdate = z.infer<typeof teamUpdateSchema>;

export const teamQuerySchema = pageQuerySchema.extend({
  region: regionIdSchema.optional(),
  sport: sportSchema.optional(),
  query: searchQuerySchema.optional(),
  /** A team that takes no applications can still be invited to a match. */
  includeClosed: z.stringbool().optional(),
});
export type TeamQuery = z.infer<typeof teamQuerySchema>;

export const teamMemberParamsSchema = z.object({ teamId: idSchema, userId: idSchema });

export const leaderTransferSchema = z.object({ userId: idSchema });
