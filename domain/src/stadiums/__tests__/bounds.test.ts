import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { bboxSchema, buildAreaAround, formatCoarseBbox, getAreaBounds, isInArea } from '../bounds';

describe('bboxSchema', () => {
  it('parses west, south, east and north', () => {
    expect(bboxSchema.parse('-1,51,0.5,52')).toEqual({ west: -1, south: 51, east: 0.5, north: 52 });
  });

  it.each(['', '1,2,3', '1,2,3,4,5', ',,,', 'a,b,c,d', '0,52,1,51', '0,0,181,1', '0,0,Infinity,1'])(
    'refuses "%s"',
    (bbox) => expect(bboxSchema.safeParse(bbox).success).toBe(false),
  );
});

describe('getAreaBounds', () => {
  it('wraps east across the antimeridian', () => {
    expect(getAreaBounds({ lat: 0, lng: 179, latSpan: 2, lngSpan: 4 })).toMatchObject({
      west: 177,
      east: -179,
    });
  });

  it('clamps an area larger than the globe', () => {
    const bounds = getAreaBounds({ lat: 10, lng: 10, latSpan: 300, lngSpan: 400 });

    expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
  });
});

describe('isInArea', () => {
  it('includes coordinates on the other side of the antimeridian', () => {
    expect(isInArea({ lat: 0, lng: -179.5 }, { lat: 0, lng: 179, latSpan: 2, lngSpan: 4 })).toBe(true);
  });
});

describe('formatCoarseBbox', () => {
  it('is equal for two positions that round to the same 0.1°', () => {
    const firstBbox = formatCoarseBbox(buildAreaAround({ lat: 51.46, lng: -0.14 }, 6000));
    const secondBbox = formatCoarseBbox(buildAreaAround({ lat: 51.54, lng: -0.06 }, 6000));

    expect(firstBbox).toBe(secondBbox);
  });

  it('covers the whole area', () => {
    const center = fc.double({ min: -80, max: 80, noNaN: true });
    const span = fc.double({ min: 0.001, max: 10, noNaN: true });
    const tolerance = 1e-9;

    fc.assert(
      fc.property(fc.record({ lat: center, lng: center, latSpan: span, lngSpan: span }), (area) => {
        const inner = getAreaBounds(area);
        const outer = bboxSchema.parse(formatCoarseBbox(area));
        const margins = [
          inner.west - outer.west,
          inner.south - outer.south,
          outer.east - inner.east,
          outer.north - inner.north,
        ];

        expect(Math.min(...margins)).toBeGreaterThan(-tolerance);
      }),
      { seed: 1 },
    );
  });
});
