import { describe, expect, it } from 'vitest';

import { computeDistanceMeters } from '../geo';

describe('computeDistanceMeters', () => {
  it.each([
    ['from the equator to a pole', { lat: 0, lng: 0 }, { lat: 90, lng: 0 }, 10_007_557],
    ['across a pole', { lat: 60, lng: 0 }, { lat: 60, lng: 180 }, 6_671_705],
    ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  ])('measures the great circle %s', (_title, from, to, expectedMeters) => {
    expect(computeDistanceMeters(from, to)).toBeCloseTo(expectedMeters, 0);
  });
});
