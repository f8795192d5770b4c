import { describe, expect, it } from 'vitest';

import { findNextMatchDeadline } from '../deadlines';

const MATCH = { startAt: '2027-03-20T19:00:00.000Z', endAt: '2027-03-20T20:30:00.000Z', cancelledAt: null };

describe('findNextMatchDeadline', () => {
  it.each([
    ['the opening of recording', '2027-03-01T00:00Z', '2027-03-19T19:00Z'],
    ['the application deadline', '2027-03-19T19:00Z', '2027-03-20T18:30Z'],
    ['startAt', '2027-03-20T18:30Z', '2027-03-20T19:00Z'],
    ['endAt', '2027-03-20T19:00Z', '2027-03-20T20:30Z'],
    ['the attendance deadline', '2027-03-20T20:30Z', '2027-03-21T20:30Z'],
    ['the chat deadline', '2027-03-21T20:30Z', '2027-03-27T20:30Z'],
  ])('returns %s at %s', (_name, now, expected) => {
    expect(findNextMatchDeadline(MATCH, new Date(now))).toEqual(new Date(expected));
  });

  it('returns undefined after the last deadline', () => {
    expect(findNextMatchDeadline(MATCH, new Date('2027-03-27T20:30Z'))).toBeUndefined();
  });

  it('returns the chat deadline first after an early cancellation', () => {
    const match = { ...MATCH, cancelledAt: '2027-03-01T12:00:00.000Z' };

    const deadline = findNextMatchDeadline(match, new Date('2027-03-02T00:00Z'));

    expect(deadline).toEqual(new Date('2027-03-08T12:00Z'));
  });
});
