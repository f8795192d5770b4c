import { expect, it } from 'vitest';

import { computeSeasonTotals } from '../seasonTotals';

const WITH_GPS = { goalCount: 2, assistCount: 1, playTimeMs: 5000, distanceMeters: 7400 };
const WITHOUT_GPS = { goalCount: 1, assistCount: 3, playTimeMs: 2000, distanceMeters: null };

it('sums every report', () => {
  expect(computeSeasonTotals([WITH_GPS, WITHOUT_GPS])).toEqual({
    matchCount: 2,
    goalCount: 3,
    assistCount: 4,
    playTimeMs: 7000,
    distanceMeters: 7400,
  });
});

it('has no distance when no report has GPS', () => {
  expect(computeSeasonTotals([WITHOUT_GPS]).distanceMeters).toBeNull();
});
