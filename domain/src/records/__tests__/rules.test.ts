import { describe, expect, it } from 'vitest';

import { getUploadRetryDelayMs, isCoveredByConsent } from '..';

describe('isCoveredByConsent', () => {
  const healthSyncConsentChangedAt = '2026-05-02T10:00:00.000Z';

  it.each([
    ['after the opt-in', true, '2026-05-02T10:00:00.001Z', true],
    ['at the opt-in', true, healthSyncConsentChangedAt, true],
    ['before the opt-in', true, '2026-05-02T09:59:59.999Z', false],
    ['after an opt-out', false, '2026-05-02T10:00:00.001Z', false],
  ])('evaluates a request %s', (_title, healthSyncConsent, requestedAt, expected) => {
    expect(isCoveredByConsent({ healthSyncConsent, healthSyncConsentChangedAt }, requestedAt)).toBe(expected);
  });
});

describe('getUploadRetryDelayMs', () => {
  it('quadruples after each failed attempt', () => {
    expect([1, 2, 3, 4].map(getUploadRetryDelayMs)).toEqual([5000, 20_000, 80_000, 320_000]);
  });
});
