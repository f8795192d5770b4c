import { z } from 'zod';

import { createTextSchema, type Position, positionSchema } from '../common';
import { regionIdSchema } from '../regions';

/** What any signed-in player may see of another. `avatarUrl` is relative to the API's address. */
export type UserSummary = {
  id: string;
  nickname: string;
  positions: Position[];
  avatarUrl: string | null;
};

/** The signed-in user's own account. */
export type User = UserSummary & {
  email: string;
  /** Null until profile setup is complete. */
  homeRegion: string | null;
  isFreeAgent: boolean;
  hasPassword: boolean;
  healthSyncConsent: boolean;
  /** Identifies the current opt-in: each one gets a new id. Null while consent is off. */
  healthSyncConsentId: string | null;
  healthSyncConsentChangedAt: string | null;
  createdAt: string;
};

export const profileSchema = z.object({
  nickname: createTextSchema({ maxLength: 30, requiredMessage: 'Enter a nickname.' }),
  positions: z
    .array(positionSchema)
    .max(positionSchema.options.length)
    .overwrite((positions) => positionSchema.options.filter((position) => positions.includes(position))),
  homeRegion: regionIdSchema,
  isFreeAgent: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const userUpdateSchema = profileSchema.extend({ healthSyncConsent: z.boolean() }).partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
