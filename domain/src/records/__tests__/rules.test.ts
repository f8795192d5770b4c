import { describe, expect, it } from 'vitest';

import { getUploadRetryDelayMs, isCoveredByConsent, serializeRecordStates } from '..';

describe('isCoveredByConsent', () => {
  it.each([
    ['that opt-in is current', { healthSyncConsent: true, healthSyncConsentId: 'first' }, true],
    ['a later opt-in is current', { healthSyncConsent: true, healthSyncConsentId: 'second' }, false],
    ['consent is off', { healthSyncConsent: false, healthSyncConsentId: null }, false],
  ])('evaluates the id of an opt-in when %s', (_title, consent, expected) => {
    expect(isCoveredByConsent(consent, 'first')).toBe(expected);
  });
});

describe('serializeRecordStates', () => {
  it('writes one line per record, sorted by id', () => {
    const text = serializeRecordStates([
      { id: 'b', matchId: 'm', healthIncluded: true, sampleDeletionCount: 2 },
      { id: 'a', matchId: null, healthIncluded: false, sampleDeletionCount: 0 },
    ]);

    expect(text).toBe('a,null,false,0\nb,m,true,2');
  });
});

describe('getUploadRetryDelayMs', () => {
  it('quadruples after each failed attempt', () => {
    expect([1, 2, 3, 4].map(getUploadRetryDelayMs)).toEqual([5000, 20_000, 80_000, 320_000]);
  });
});
