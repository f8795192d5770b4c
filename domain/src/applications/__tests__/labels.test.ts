import { describe, expect, it } from 'vitest';

import { getSlotLabel } from '../labels';

describe('getSlotLabel', () => {
  it.each([
    ['GK', 'Goalkeeper'],
    ['DF', 'Fixo'],
    ['MF', 'Ala'],
    ['FW', 'Pivot'],
  ] as const)('labels %s as %s in futsal', (position, expectedLabel) => {
    expect(getSlotLabel({ side: 'none', position }, 'futsal')).toBe(expectedLabel);
  });
});
