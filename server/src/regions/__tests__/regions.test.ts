import { describe, expect, it } from 'vitest';

import { searchRegions } from '../service';

describe('searchRegions', () => {
  it('ignores case, accents and surrounding spaces', () => {
    expect(searchRegions({ query: ' SAO paulo ' })[0].name).toBe('São Paulo');
  });

  it('lists the larger of two regions with one name first', () => {
    expect(searchRegions({ query: 'london' })[0].country).toBe('GB');
  });

  it('narrows by a country name after a comma', () => {
    expect(searchRegions({ query: 'London, Canada' }).map((region) => region.country)).toEqual(['CA']);
  });

  it('lists the largest region of a time zone first', () => {
    expect(searchRegions({ timeZone: 'Asia/Seoul' })[0].name).toBe('Seoul');
  });

  it('lists the nearest region first when coordinates are given', () => {
    expect(searchRegions({ lat: 51.5, lng: -0.1 })[0].name).toBe('London');
  });
});
