import type { RecordEventType } from '../records';
import { getBreakIntervals, getMatchMinute, getPlayTimeMs } from './playTime';
import {
  clampRecorderTime,
  findUndoableEvent,
  getLastEvent,
  getRecorderStatus,
  getValidRecorderActions,
  type RecorderAction,
  type RecorderEvents,
  type RecorderStatus,
} from './stateMachine';

/** Everything that a recorder screen displays at one instant. */
export type RecorderView = {
  status: RecorderStatus;
  validActions: RecorderAction[];
  segmentIndex: number;
  goalCount: number;
  assistCount: number;
  playTimeMs: number;
  segmentPlayTimeMs: number;
  /** The duration of the running break, or 0. */
  breakTimeMs: number;
  /** The goal or assist that `undo` removes. */
  undoable: { type: RecordEventType; minute: number } | null;
};

export function getRecorderView(events: RecorderEvents, nowMs: number): RecorderView {
  const status = getRecorderStatus(events);
  const { at: lastEventAt, segmentIndex } = getLastEvent(events);
  const timeMs = status === 'ended' ? Date.parse(lastEventAt) : clampRecorderTime(events, nowMs);
  const startMs = Date.parse(events[0].at);
  const segmentStartEvent = events.find((event) => event.segmentIndex === segmentIndex) ?? events[0];
  const breaks = getBreakIntervals(events);
  const undoableEvent = status === 'ended' ? undefined : findUndoableEvent(events);

  return {
    status,
    validActions: getValidRecorderActions(events),
    segmentIndex,
    goalCount: events.filter(({ type }) => type === 'goal').length,
    assistCount: events.filter(({ type }) => type === 'assist').length,
    playTimeMs: getPlayTimeMs(breaks, startMs, timeMs),
    segmentPlayTimeMs: getPlayTimeMs(breaks, Date.parse(segmentStartEvent.at), timeMs),
    breakTimeMs: status === 'on_break' ? timeMs - Date.parse(lastEventAt) : 0,
    undoable: undoableEvent
      ? {
          type: undoableEvent.type,
          minute: getMatchMinute(getPlayTimeMs(breaks, startMs, Date.parse(undoableEvent.at))),
        }
      : null,
  };
}
