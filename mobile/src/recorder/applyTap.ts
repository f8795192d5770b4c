import { applyRecorderAction, type RecorderAction, type RecorderEvents, SECOND_MS } from '@nearpost/domain';

const DOUBLE_TAP_INTERVAL_MS = SECOND_MS;

/** Ignores a double tap on Next segment, which would add an empty segment that cannot be undone. */
export function applyTap(events: RecorderEvents, action: RecorderAction, nowMs: number): RecorderEvents {
  const { type, at } = events.at(-1) ?? events[0];
  const isSegmentNew = type === 'next_segment' && Math.abs(nowMs - Date.parse(at)) < DOUBLE_TAP_INTERVAL_MS;
  return action === 'next_segment' && isSegmentNew ? events : applyRecorderAction(events, action, nowMs);
}
