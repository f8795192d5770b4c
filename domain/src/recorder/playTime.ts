import { MINUTE_MS } from '../common';
import type { RecordEvent, RecordEventType } from '../records';

/** Epoch milliseconds. `endMs` is Infinity for a break that is still running. */
export type BreakInterval = { startMs: number; endMs: number };

const BREAK_ENDING_TYPES: RecordEventType[] = ['resume', 'next_segment', 'end'];

/** Returns the breaks in chronological order. */
export function getBreakIntervals(events: readonly RecordEvent[]): BreakInterval[] {
  const intervals: BreakInterval[] = [];
  let startMs: number | null = null;
  for (const { type, at } of events) {
    if (type === 'break') {
      startMs ??= Date.parse(at);
    } else if (startMs !== null && BREAK_ENDING_TYPES.includes(type)) {
      intervals.push({ startMs, endMs: Date.parse(at) });
      startMs = null;
    }
  }
  return startMs === null ? intervals : [...intervals, { startMs, endMs: Infinity }];
}

/** Returns the time from `fromMs` to `toMs` that lies outside `breaks`. */
export function getPlayTimeMs(breaks: readonly BreakInterval[], fromMs: number, toMs: number): number {
  return breaks.reduce(
    (playTimeMs, { startMs, endMs }) =>
      playTimeMs - Math.max(0, Math.min(endMs, toMs) - Math.max(startMs, fromMs)),
    toMs - fromMs,
  );
}

/** Football counts the minute in progress: a goal at 23:41 is in minute 24. */
export function getMatchMinute(playTimeMs: number): number {
  return Math.floor(playTimeMs / MINUTE_MS) + 1;
}
