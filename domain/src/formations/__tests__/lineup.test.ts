import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addLineupPlayer,
  buildLineup,
  changeLineupPreset,
  listPlacements,
  moveLineupPlayer,
  restrictLineup,
} from '../lineup';
import { formationPresetSchema, listFormationSpots } from '../presets';

const LINEUP = { preset: '1-2-1', userIds: ['goalkeeper', null, 'left', null, 'pivot'] };
const PROPERTY_OPTIONS = { seed: 1 };

const presetArbitrary = fc.constantFrom(...formationPresetSchema.options);
const lineupArbitrary = presetArbitrary.chain((preset) => {
  const spotArbitraries = listFormationSpots(preset).map((_, index) =>
    fc.constantFrom(`user-${index}`, null),
  );
  return fc.tuple(...spotArbitraries).map((userIds) => ({ preset, userIds }));
});

describe('moveLineupPlayer', () => {
  it.each([
    ['places a bench player on an empty spot', 'bench', 1, ['goalkeeper', 'bench', 'left', null, 'pivot']],
    [
      'benches the player whom a bench player replaces',
      'bench',
      4,
      ['goalkeeper', null, 'left', null, 'bench'],
    ],
    ['empties the previous spot', 'left', 3, ['goalkeeper', null, null, 'left', 'pivot']],
    ['swaps two placed players', 'left', 4, ['goalkeeper', null, 'pivot', null, 'left']],
    ['moves a player to the bench', 'left', null, ['goalkeeper', null, null, null, 'pivot']],
    ['keeps a player on their own spot', 'left', 2, LINEUP.userIds],
  ])('%s', (_title, userId, targetIndex, expected) => {
    expect(moveLineupPlayer(LINEUP, userId, targetIndex).userIds).toEqual(expected);
  });
});

it('restores a lineup from its placements', () => {
  const property = fc.property(lineupArbitrary, (lineup) => {
    expect(buildLineup({ preset: lineup.preset, placements: listPlacements(lineup) })).toEqual(lineup);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

describe('changeLineupPreset', () => {
  it('keeps as many players as the preset has spots', () => {
    const property = fc.property(lineupArbitrary, presetArbitrary, (lineup, preset) => {
      const { userIds } = changeLineupPreset(lineup, preset);

      expect(new Set(userIds.filter(Boolean)).size).toBe(
        Math.min(listPlacements(lineup).length, userIds.length),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps a player in a position that the preset has', () => {
    const { userIds } = changeLineupPreset(LINEUP, '3-1');

    expect([userIds.at(0), userIds.at(-1)]).toEqual(['goalkeeper', 'pivot']);
  });
});

describe('addLineupPlayer', () => {
  it.each([
    ['prefers one of the player’s positions', ['DF'], 1],
    ['prefers the player’s first position to their second', ['MF', 'DF'], 3],
    ['uses another position when the player’s are taken', ['GK'], 3],
  ])('%s', (_title, positions, expectedIndex) => {
    const { userIds } = addLineupPlayer(LINEUP, { id: 'bench', positions });

    expect(userIds.indexOf('bench')).toBe(expectedIndex);
  });

  it('does not move a player who is already placed', () => {
    expect(addLineupPlayer(LINEUP, { id: 'left', positions: ['MF'] })).toEqual(LINEUP);
  });

  it('leaves a full lineup unchanged', () => {
    const fullLineup = { preset: '2-2', userIds: [...'abcde'] };

    expect(addLineupPlayer(fullLineup, { id: 'bench', positions: [] })).toEqual(fullLineup);
  });
});

it('empties the spot of a player who has left', () => {
  expect(restrictLineup(LINEUP, [{ id: 'pivot' }]).userIds).toEqual([null, null, null, null, 'pivot']);
});
