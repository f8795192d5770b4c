// wear/core implements the same rules in Kotlin. wear/fixtures/tile-cases.json tests both.
import { DAY_MS } from '../common';
import type { WatchMatch } from './payloads';

type TileStatus = 'ready' | 'not_paired' | 'no_match' | 'permissions_needed';

type TileInput = {
  schedule: readonly WatchMatch[];
  /** A paired phone need not be connected: it is usually in a bag during the match. */
  isPaired: boolean;
  hasPermissions: boolean;
};

export type TileState = {
  status: TileStatus;
  /** The earliest unfinished match, even if it is more than 24 hours away. */
  nextMatch: WatchMatch | null;
  /** `nextMatch` if it is in progress or starts within 24 hours. The start screen offers to record it. */
  recordableMatch: WatchMatch | null;
};

function getTileStatus({ isPaired, hasPermissions }: TileInput, hasRecordableMatch: boolean): TileStatus {
  if (!isPaired) return 'not_paired';
  if (!hasRecordableMatch) return 'no_match';
  return hasPermissions ? 'ready' : 'permissions_needed';
}

export function getTileState(input: TileInput, nowMs: number): TileState {
  const [nextMatch = null] = input.schedule
    .filter(({ endAt }) => Date.parse(endAt) > nowMs)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
  const recordableMatch = nextMatch && Date.parse(nextMatch.startAt) - nowMs <= DAY_MS ? nextMatch : null;
  return { status: getTileStatus(input, recordableMatch !== null), nextMatch, recordableMatch };
}
