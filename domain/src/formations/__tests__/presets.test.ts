import { describe, expect, it } from 'vitest';

import { FORMATION_PRESETS, formationPresetSchema, listFormationSpots } from '../presets';

/** A 320 dp screen less its two gutters. */
const SMALL_PITCH_WIDTH = 280;
const ROUNDING_ERROR = 1e-9;

function hasOverlap(first, second) {
  return (
    Math.abs(first.x - second.x) + ROUNDING_ERROR < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) + ROUNDING_ERROR < (first.height + second.height) / 2
  );
}

it('lists the goalkeeper, then each line', () => {
  const positions = listFormationSpots('4-2-3-1').map((spot) => spot.position);

  expect(positions.join(' ')).toBe('GK DF DF DF DF MF MF MF MF MF FW');
});

it.each(FORMATION_PRESETS.futsal)('gives futsal %s five spots', (preset) => {
  expect(listFormationSpots(preset)).toHaveLength(5);
});

describe.each(formationPresetSchema.options)('%s', (preset) => {
  const spots = listFormationSpots(preset);

  it('has no overlapping cells', () => {
    const overlappingSpots = spots.filter((spot) =>
      spots.some((other) => other !== spot && hasOverlap(spot, other)),
    );

    expect(overlappingSpots).toEqual([]);
  });

  it('has cells at least 44 dp wide on a 320 dp screen', () => {
    expect(Math.min(...spots.map((spot) => spot.width)) * SMALL_PITCH_WIDTH).toBeGreaterThanOrEqual(44);
  });
});
