import { MINUTE_MS } from '../common';
import { type BreakInterval, getMatchMinute, getPlayTimeMs } from '../recorder';
import type { RecordEvent } from '../records';

export type TimelineEntry = Pick<RecordEvent, 'type' | 'segmentIndex'> & {
  minute: number;
  /** Null unless the entry is a `break` that has ended. */
  breakDurationMs: number | null;
};

export function getMinutesPlayed(playTimeMs: number): number {
  return Math.round(playTimeMs / MINUTE_MS);
}

export function buildTimeline(
  events: readonly RecordEvent[],
  breaks: BreakInterval[],
  startMs: number,
): TimelineEntry[] {
  const breakDurationsByStartMs = new Map(
    breaks
      .filter(({ endMs }) => Number.isFinite(endMs))
      .map((interval) => [interval.startMs, interval.endMs - interval.startMs]),
  );
  let minute = 0;

  return events.map(({ type, at, segmentIndex }) => {
    const timeMs = Date.parse(at);
    const playTimeMs = getPlayTimeMs(breaks, startMs, timeMs);
    const isGoalOrAssist = type === 'goal' || type === 'assist';
    // A goal at 40:10 is in minute 41, so a break at 40:20 must not display minute 40.
    minute = Math.max(minute, isGoalOrAssist ? getMatchMinute(playTimeMs) : getMinutesPlayed(playTimeMs));
    const breakDurationMs = type === 'break' ? (breakDurationsByStartMs.get(timeMs) ?? null) : null;
    return { type, segmentIndex, minute, breakDurationMs };
  });
}
