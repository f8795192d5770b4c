// wear/core implements the same rules in Kotlin. wear/fixtures/recorder-cases.json tests both.
import { HOUR_MS } from '../common';
import { MAX_RECORD_EVENT_COUNT, type RecordEvent, type RecordEventType } from '../records';

const MAX_RECORDING_DURATION_MS = 4 * HOUR_MS;

export type RecorderStatus = 'playing' | 'on_break' | 'ended';
export type RecorderAction = Exclude<RecordEventType, 'start'> | 'undo';

/** A recording's whole state: its events in order, beginning with `start`. It can be stored as JSON. */
export type RecorderEvents = readonly [RecordEvent, ...RecordEvent[]];

const ACTIONS_BY_STATUS: Record<RecorderStatus, RecorderAction[]> = {
  playing: ['goal', 'assist', 'undo', 'break', 'next_segment', 'end'],
  on_break: ['undo', 'resume', 'next_segment', 'end'],
  ended: [],
};

/** An action's own event, plus room for the `end` and, after a `break`, for the `resume`. */
const REQUIRED_EVENT_COUNTS = { goal: 2, assist: 2, break: 3, resume: 2, next_segment: 2, end: 1 };

export function getLastEvent(events: RecorderEvents): RecordEvent {
  return events.at(-1) ?? events[0];
}

export function findUndoableEvent(events: RecorderEvents): RecordEvent | undefined {
  return events.filter(({ type }) => type === 'goal' || type === 'assist').at(-1);
}

function getDeadlineMs(events: RecorderEvents): number {
  return Date.parse(events[0].at) + MAX_RECORDING_DURATION_MS;
}

/** Keeps events in order when the clock is set back, and within the maximum duration. */
export function clampRecorderTime(events: RecorderEvents, nowMs: number): number {
  return Math.min(Math.max(nowMs, Date.parse(getLastEvent(events).at)), getDeadlineMs(events));
}

function appendEvent(events: RecorderEvents, type: RecordEventType, nowMs: number): RecorderEvents {
  const segmentIndex = getLastEvent(events).segmentIndex + (type === 'next_segment' ? 1 : 0);
  return [...events, { type, at: new Date(clampRecorderTime(events, nowMs)).toISOString(), segmentIndex }];
}

export function startRecorder(nowMs: number): RecorderEvents {
  return [{ type: 'start', at: new Date(nowMs).toISOString(), segmentIndex: 0 }];
}

export function getRecorderStatus(events: RecorderEvents): RecorderStatus {
  const { type } = getLastEvent(events);
  if (type === 'end') return 'ended';
  return type === 'break' ? 'on_break' : 'playing';
}

export function getValidRecorderActions(events: RecorderEvents): RecorderAction[] {
  return ACTIONS_BY_STATUS[getRecorderStatus(events)].filter((action) =>
    action === 'undo'
      ? findUndoableEvent(events) !== undefined
      : events.length + REQUIRED_EVENT_COUNTS[action] <= MAX_RECORD_EVENT_COUNT,
  );
}

/** Ends a recording at MAX_RECORDING_DURATION_MS. Returns `events` itself before that time. */
export function endRecorderIfExpired(events: RecorderEvents, nowMs: number): RecorderEvents {
  const isExpired = getRecorderStatus(events) !== 'ended' && nowMs >= getDeadlineMs(events);
  return isExpired ? appendEvent(events, 'end', nowMs) : events;
}

/** Ignores an `action` that is invalid at `nowMs`, such as the second tap of a double tap. */
export function applyRecorderAction(
  previousEvents: RecorderEvents,
  action: RecorderAction,
  nowMs: number,
): RecorderEvents {
  const events = endRecorderIfExpired(previousEvents, nowMs);
  if (!getValidRecorderActions(events).includes(action)) return events;
  if (action !== 'undo') return appendEvent(events, action, nowMs);

  const undoableEvent = findUndoableEvent(events);
  const [startEvent, ...laterEvents] = events;
  return [startEvent, ...laterEvents.filter((event) => event !== undoableEvent)];
}
