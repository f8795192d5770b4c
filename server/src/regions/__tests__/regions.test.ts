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

  it.each([
    ['st louis', 'St. Louis'],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['Washington DC', 'Washington, D.C.'],
    ['Washington, D.C.', 'Washington, D.C.'],
  ])('ignores punctuation in "%s"', (query, expectedName) => {
    expect(searchRegions({ query })[0].name).toBe(expectedName);
  });

  it('matches words that are not adjacent', () => {
    expect(searchRegions({ query: 'New York, United States' })[0].name).toBe('New York City');
  });

  it.each([
    ['Asia/Calcutta', 'Mumbai'],
    ['Asia/Kolkata', 'Mumbai'],
    ['Europe/Kiev', 'Kyiv'],
    ['US/Eastern', 'New York City'],
  ])('resolves the time zone name %s', (timeZone, expectedName) => {
    expect(searchRegions({ timeZone })[0].name).toBe(expectedName);
  });

  it.each(['UTC', 'GMT+09:00', ''])('returns no region for the time zone "%s"', (timeZone) => {
    expect(searchRegions({ timeZone })).toEqual([]);
  });

  it('lists the largest region of a time zone first', () => {
    expect(searchRegions({ timeZone: 'Asia/Seoul' })[0].name).toBe('Seoul');
  });

  it('lists the nearest region first when coordinates are given', () => {
    expect(searchRegions({ lat: 51.5, lng: -0.1 })[0].name).toBe('London');
  });
});
