import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import offlinePayload from '../../../../wear/fixtures/offline-recording-payload.json';
import recorderCases from '../../../../wear/fixtures/recorder-cases.json';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../common';
import { matchRecordSchema } from '../../records';
import {
  applyRecorderAction,
  buildFinishedRecord,
  endRecorderIfExpired,
  getBreakIntervals,
  getPlayTimeMs,
  getRecorderView,
  type RecorderAction,
  startRecorder,
} from '../index';

type Step = { action: string; offsetMs: number; repeatCount?: number };

const START_MS = Date.parse(offlinePayload.record.startedAt);
const RECORD_FIELDS = { id: offlinePayload.record.id, matchId: null, source: 'watch' } as const;

function applySteps(steps: Step[]) {
  return steps
    .flatMap((step) => Array<Step>(step.repeatCount ?? 1).fill(step))
    .reduce(
      (events, step) => applyRecorderAction(events, step.action as RecorderAction, START_MS + step.offsetMs),
      startRecorder(START_MS),
    );
}

describe('the cases shared with wear/core', () => {
  it.each(recorderCases)('$name', ({ steps, nowOffsetMs, expected }) => {
    const nowMs = START_MS + nowOffsetMs;

    const events = endRecorderIfExpired(applySteps(steps), nowMs);

    expect({
      ...getRecorderView(events, nowMs),
      events: events.map(({ type, at, segmentIndex }) => [type, Date.parse(at) - START_MS, segmentIndex]),
    }).toMatchObject(expected);
  });
});

describe('buildFinishedRecord', () => {
  it('builds the record that wear/core builds from the same actions', () => {
    const events = applySteps([
      { action: 'goal', offsetMs: 23 * MINUTE_MS + 41 * SECOND_MS },
      { action: 'break', offsetMs: 45 * MINUTE_MS },
      { action: 'next_segment', offsetMs: 55 * MINUTE_MS },
      { action: 'end', offsetMs: 100 * MINUTE_MS },
    ]);

    expect(buildFinishedRecord(RECORD_FIELDS, events)).toEqual(offlinePayload.record);
  });

  it('throws for a recording that has not ended', () => {
    expect(() => buildFinishedRecord(RECORD_FIELDS, startRecorder(START_MS))).toThrow('must have type "end"');
  });
});

describe('any sequence of actions at any times', () => {
  const endedEventsArbitrary = fc
    .array(
      fc.record({
        action: fc.constantFrom('goal', 'assist', 'undo', 'break', 'resume', 'next_segment'),
        offsetMs: fc.integer({ min: -MINUTE_MS, max: 4 * HOUR_MS + MINUTE_MS }),
        repeatCount: fc.constantFrom(1, 1, 1, 300),
      }),
    )
    .map((steps) => applySteps([...steps, { action: 'end', offsetMs: HOUR_MS }]));

  it('produces a record that matchRecordSchema accepts', () => {
    const property = fc.property(endedEventsArbitrary, (events) => {
      expect(matchRecordSchema.safeParse(buildFinishedRecord(RECORD_FIELDS, events)).error).toBeUndefined();
    });

    fc.assert(property, { seed: 1 });
  });

  it('produces segment play times that add up to the total', () => {
    const property = fc.property(endedEventsArbitrary, (events) => {
      const breaks = getBreakIntervals(events);

      const totalMs = buildFinishedRecord(RECORD_FIELDS, events).segments.reduce(
        (sumMs, { startAt, endAt }) => sumMs + getPlayTimeMs(breaks, Date.parse(startAt), Date.parse(endAt)),
        0,
      );

      expect(totalMs).toBe(getRecorderView(events, START_MS).playTimeMs);
    });

    fc.assert(property, { seed: 1 });
  });
});
