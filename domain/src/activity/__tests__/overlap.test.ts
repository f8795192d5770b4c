import { expect, it } from 'vitest';

import { findOverlappingMatch } from '../overlap';

function buildMatch(id: string, startTime: string, endTime: string) {
  return { id, startAt: `2027-01-09T${startTime}:00.000Z`, endAt: `2027-01-09T${endTime}:00.000Z` };
}

const MATCH = buildMatch('match', '10:00', '11:00');

it('finds a match that starts before the other ends', () => {
  const laterMatch = buildMatch('later', '10:59', '12:00');

  expect(findOverlappingMatch(MATCH, [laterMatch])).toBe(laterMatch);
});

it('ignores back-to-back matches', () => {
  const schedule = [buildMatch('earlier', '09:00', '10:00'), buildMatch('later', '11:00', '12:00')];

  expect(findOverlappingMatch(MATCH, schedule)).toBeUndefined();
});

it('ignores the match itself', () => {
  expect(findOverlappingMatch(MATCH, [MATCH])).toBeUndefined();
});
