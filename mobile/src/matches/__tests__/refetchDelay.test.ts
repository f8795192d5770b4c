import { MINUTE_MS, SECOND_MS } from '@nearpost/domain';

import { getRefetchDelayMs } from '../refetchDelay';

const MATCH = { startAt: '2027-03-20T19:00:00.000Z', endAt: '2027-03-20T20:30:00.000Z', cancelledAt: null };
const START_MS = Date.parse(MATCH.startAt);

function buildState(dataUpdatedAt: number, errorUpdatedAt = 0) {
  return { data: MATCH, dataUpdatedAt, errorUpdatedAt };
}

describe('getRefetchDelayMs', () => {
  it('is a minute while the next deadline is further away', () => {
    const nowMs = START_MS - 10 * MINUTE_MS;

    expect(getRefetchDelayMs(buildState(nowMs), nowMs)).toBe(MINUTE_MS);
  });

  it('ends a second after a deadline within the next minute', () => {
    const nowMs = START_MS - 20 * SECOND_MS;

    expect(getRefetchDelayMs(buildState(nowMs), nowMs)).toBe(21 * SECOND_MS);
  });

  it('is a second when a deadline has passed since the last response', () => {
    const state = buildState(START_MS - 5 * SECOND_MS);

    expect(getRefetchDelayMs(state, START_MS + 5 * SECOND_MS)).toBe(SECOND_MS);
  });

  it('is a second after a response that arrived within a second of the deadline', () => {
    const nowMs = START_MS + 200;

    expect(getRefetchDelayMs(buildState(nowMs), nowMs)).toBe(SECOND_MS);
  });

  it("is a minute after the deadline's request succeeds", () => {
    const nowMs = START_MS + SECOND_MS;

    expect(getRefetchDelayMs(buildState(nowMs), nowMs)).toBe(MINUTE_MS);
  });

  it("is a minute after the deadline's request fails", () => {
    const nowMs = START_MS + SECOND_MS;

    expect(getRefetchDelayMs(buildState(START_MS - MINUTE_MS, nowMs), nowMs)).toBe(MINUTE_MS);
  });
});
