import { describe, expect, it } from 'vitest';

import tileCases from '../../../../wear/fixtures/tile-cases.json';
import watchContext from '../../../../wear/fixtures/watch-context.json';
import { getTileState } from '../tile';

describe('the cases shared with wear/core', () => {
  it.each(tileCases)('$name', ({ now, isPaired, hasPermissions, expected }) => {
    const state = getTileState(
      { schedule: watchContext.schedule, isPaired, hasPermissions },
      Date.parse(now),
    );

    expect({
      status: state.status,
      nextMatch: state.nextMatch?.stadiumName ?? null,
      recordableMatch: state.recordableMatch?.stadiumName ?? null,
    }).toEqual(expected);
  });
});
