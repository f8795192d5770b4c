import { describe, expect, it } from 'vitest';

import { findStartAtError } from '../validation';

/** The next 12 months include a leap day. */
const NOW = new Date('2027-03-20T19:00:00.000Z');

describe('findStartAtError', () => {
  it('accepts a startAt exactly one year ahead', () => {
    expect(findStartAtError('2028-03-20T19:00:00.000Z', NOW)).toBeNull();
  });

  it('refuses a startAt more than one year ahead', () => {
    expect(findStartAtError('2028-03-20T19:00:00.001Z', NOW)?.message).toBe('Choose a date within a year.');
  });
});
