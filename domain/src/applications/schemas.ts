import { z } from 'zod';

import { idSchema } from '../common';

const applicationKindSchema = z.enum(['general', 'team', 'mercenary']);
export type ApplicationKind = z.infer<typeof applicationKindSchema>;

export const newApplicationSchema = z
  .object({
    id: idSchema.optional(),
    matchId: idSchema,
    kind: applicationKindSchema,
    slotId: idSchema.nullish(),
    /** Defaults to the team that the user leads in the match's sport. */
    teamId: idSchema.nullish(),
  })
  .refine(({ kind, slotId }) => kind !== 'team' || !slotId, {
    path: ['slotId'],
    message: 'A team applies without a slot.',
  })
  .refine(({ kind, teamId }) => kind === 'team' || !teamId, {
    path: ['teamId'],
    message: 'A player applies without a team.',
  });
export type NewApplication = z.infer<typeof newApplicationSchema>;

/** `rejected` on an approved application removes the participant. */
export const applicationUpdateSchema = z.object({
  status: z.enum(['approved', 'rejected', 'withdrawn', 'participated', 'no_show']),
});
export type ApplicationUpdate = z.infer<typeof applicationUpdateSchema>;

export const newInvitationSchema = z.object({ id: idSchema.optional(), matchId: idSchema, teamId: idSchema });
export type NewInvitation = z.infer<typeof newInvitationSchema>;

export const invitationUpdateSchema = z.object({ status: z.enum(['accepted', 'declined', 'withdrawn']) });
export type InvitationUpdate = z.infer<typeof invitationUpdateSchema>;
