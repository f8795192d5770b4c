import { describe, expect, it } from 'vitest';

import { searchRegions } from '../service';

function searchNames(query: string) {
  return searchRegions({ query }).map((region) => region.name);
}

describe('search by alternate name', () => {
  it.each([
    ['München', 'Munich'],
    ['Muenchen', 'Munich'],
    ['Köln', 'Köln'],
    ['Cologne', 'Köln'],
    ['Lisboa', 'Lisbon'],
    ['서울', 'Seoul'],
    ['東京', 'Tokyo'],
    ['Москва', 'Moscow'],
    ['القاهرة', 'Cairo'],
    ['ΑΘΗΝΑ', 'Athens'],
    ['Bombay', 'Mumbai'],
    ['NYC', 'New York City'],
  ])('resolves "%s" to %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['Münch', 'Munich'],
    ['моск', 'Moscow'],
    ['Петербург', 'Saint Petersburg'],
    ['창원', 'Changwon'],
  ])('matches the partial name "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['الاسكندرية', 'Alexandria'],
    ['القاهره', 'Cairo'],
  ])('matches the informal Arabic spelling "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('narrows by an English country name', () => {
    expect(searchNames('München, Germany')[0]).toBe('Munich');
  });

  it('ignores airport codes', () => {
    expect(searchNames('CGN')).toEqual([]);
  });

  it('returns no alternate names', () => {
    const [region] = searchRegions({ query: 'Lisboa' });

    expect(Object.keys(region)).toEqual(['id', 'name', 'country', 'lat', 'lng', 'timeZone', 'countryName']);
  });
});

describe('ranking', () => {
  it('lists a prefix of a name before an alternate name of a larger region', () => {
    expect(searchNames('Sol').join()).toMatch(/Solāpur.*Seoul/);
  });

  it('lists a word of a name before a historic name of a larger region', () => {
    expect(searchNames('Victoria').join()).toMatch(/Ciudad Victoria.*Hong Kong/);
  });

  it('lists a whole alternate name before a substring of a name or country', () => {
    expect(searchNames('Roma').slice(0, 2)).toEqual(['Rome', 'Bucharest']);
  });

  it.each([
    ['京都', 'Kyoto'],
    ['광주', 'Gwangju'],
    ['Ставрополь', 'Stavropol’'],
  ])('lists the region named "%s" before larger regions with a similar name', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });
});
