import { findNextMatchDeadline, type Match, MINUTE_MS, SECOND_MS } from '@nearpost/domain';

/** Allows for a device clock that is slightly ahead of the server's, which decides deadlines. */
const CLOCK_SKEW_MS = SECOND_MS;

type MatchQueryState = {
  data: Pick<Match, 'startAt' | 'endAt' | 'cancelledAt'> | undefined;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
};

/** A match is refetched every minute, or sooner at the first deadline since its last request. */
export function getRefetchDelayMs(state: MatchQueryState, nowMs: number): number {
  const lastRequestMs = Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
  const deadline = state.data && findNextMatchDeadline(state.data, new Date(lastRequestMs - CLOCK_SKEW_MS));
  if (!deadline) return MINUTE_MS;

  const remainingMs = Math.max(deadline.getTime() - nowMs, 0);
  return Math.min(remainingMs + CLOCK_SKEW_MS, MINUTE_MS);
}
