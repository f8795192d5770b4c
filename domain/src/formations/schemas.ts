import { z } from 'zod';

import { idSchema, positionSchema, type Sport } from '../common';
import type { UserSummary } from '../users';
import { formationPresetSchema, listFormationSpots } from './presets';

const pitchFractionSchema = z.number().min(0).max(1);

const placementSchema = z.object({
  userId: idSchema,
  position: positionSchema,
  x: pitchFractionSchema,
  y: pitchFractionSchema,
});
export type Placement = z.infer<typeof placementSchema>;

export const formationInputSchema = z
  .object({
    preset: formationPresetSchema,
    placements: z
      .array(placementSchema)
      .refine(
        (placements) => new Set(placements.map(({ userId }) => userId)).size === placements.length,
        'A player can take only one position.',
      ),
  })
  .refine(({ preset, placements }) => placements.length <= listFormationSpots(preset).length, {
    path: ['placements'],
    error: 'This formation has fewer positions than players.',
  });
export type FormationInput = z.infer<typeof formationInputSchema>;

/** One team's formation for one match. Until it is first saved, it has the default preset and no placements. */
export type Formation = FormationInput & {
  id: string | null;
  updatedAt: string | null;
  matchId: string;
  teamId: string;
  sport: Sport;
  /** Everyone who can be placed: the team's members and its approved mercenaries. */
  players: UserSummary[];
  canEdit: boolean;
};
