import { z } from 'zod';

import type { Position, Sport } from '../common';

/** A name lists the outfield lines from defense to attack. The first preset of a sport is its default. */
export const FORMATION_PRESETS = {
  soccer: ['4-4-2', '4-3-3', '4-2-3-1', '3-5-2', '5-3-2', '3-3-2', '2-3-1'],
  futsal: ['1-2-1', '2-2', '3-1', '1-1-2'],
} as const satisfies Record<Sport, readonly string[]>;

export const formationPresetSchema = z.enum([...FORMATION_PRESETS.soccer, ...FORMATION_PRESETS.futsal]);
export type FormationPreset = z.infer<typeof formationPresetSchema>;

/** In fractions of the pitch, from its top left corner. The team attacks toward `y` = 0. */
export type PitchPoint = { x: number; y: number };

/** One position of a preset: the center and size of a cell that overlaps no other. */
export type FormationSpot = PitchPoint & { position: Position; width: number; height: number };

/** Keeps a line of two or three players near the middle of the pitch. */
const MAX_SPOT_WIDTH = 0.3;

function getLinePosition(lineIndex: number, lineCount: number): Position {
  if (lineIndex === 0) return 'GK';
  if (lineIndex === 1) return 'DF';
  return lineIndex === lineCount - 1 ? 'FW' : 'MF';
}

/** Lists the goalkeeper, then each line from left to right. */
export function listFormationSpots(preset: FormationPreset): FormationSpot[] {
  const lineSizes = [1, ...preset.split('-').map(Number)];
  const height = 1 / lineSizes.length;

  return lineSizes.flatMap((playerCount, lineIndex) => {
    const width = Math.min(1 / playerCount, MAX_SPOT_WIDTH);
    return Array.from({ length: playerCount }, (_, playerIndex) => ({
      position: getLinePosition(lineIndex, lineSizes.length),
      x: 0.5 + (playerIndex - (playerCount - 1) / 2) * width,
      y: 1 - (lineIndex + 0.5) * height,
      width,
      height,
    }));
  });
}
