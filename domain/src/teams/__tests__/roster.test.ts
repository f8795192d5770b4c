import { describe, expect, it } from 'vitest';

import type { Position } from '../../common';
import { groupRosterByPosition } from '../rules';
import type { TeamMember } from '../schemas';

function buildMember(positions: Position[]): TeamMember {
  return {
    teamId: 'team',
    userId: 'user',
    role: 'member',
    nickname: 'Player',
    avatarUrl: null,
    joinedAt: '2027-01-01T00:00:00.000Z',
    positions,
  };
}

describe('groupRosterByPosition', () => {
  it('orders the groups from goalkeeper to forward', () => {
    const groups = groupRosterByPosition([buildMember(['FW']), buildMember(['GK']), buildMember(['MF'])]);

    expect(groups.map((group) => group.position)).toEqual(['GK', 'MF', 'FW']);
  });

  it('lists a member with several positions under the first only', () => {
    const member = buildMember(['DF', 'MF']);

    expect(groupRosterByPosition([member])).toEqual([{ position: 'DF', members: [member] }]);
  });

  it('lists a member without positions under ANY', () => {
    const member = buildMember([]);

    expect(groupRosterByPosition([member])).toEqual([{ position: 'ANY', members: [member] }]);
  });
});
