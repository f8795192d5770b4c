import { describe, expect, it } from 'vitest';

import { sortMatches } from '../sorting';

const ORIGIN = { lat: 51.5, lng: 0 };
const EARLY_FAR = { startAt: '2027-03-06T10:00:00.000Z', stadium: { lat: 51.9, lng: 0 } };
const EARLY_NEAR = { startAt: '2027-03-06T10:00:00.000Z', stadium: { lat: 51.6, lng: 0 } };
const LATE_NEAR = { startAt: '2027-03-06T11:00:00.000Z', stadium: ORIGIN };

describe('sortMatches', () => {
  it('orders by startAt before distance', () => {
    expect(sortMatches([LATE_NEAR, EARLY_FAR], ORIGIN)).toEqual([EARLY_FAR, LATE_NEAR]);
  });

  it('orders matches with equal startAt by distance', () => {
    expect(sortMatches([EARLY_FAR, EARLY_NEAR], ORIGIN)).toEqual([EARLY_NEAR, EARLY_FAR]);
  });
});
