import { z } from 'zod';

import { idSchema, instantSchema } from '../common';

export const MAX_RECORD_EVENT_COUNT = 500;

const recordSourceSchema = z.enum(['watch', 'phone']);

const recordEventTypeSchema = z.enum(['start', 'goal', 'assist', 'break', 'resume', 'next_segment', 'end']);
export type RecordEventType = z.infer<typeof recordEventTypeSchema>;

const recordEventSchema = z.object({
  type: recordEventTypeSchema,
  at: instantSchema,
  segmentIndex: z.int().min(0),
});
export type RecordEvent = z.infer<typeof recordEventSchema>;

const recordSegmentSchema = z.object({ index: z.int().min(0), startAt: instantSchema, endAt: instantSchema });

function isChronological(instants: string[]): boolean {
  return instants.every((instant, index) => instant >= (instants[index - 1] ?? instant));
}

/** A finished recording without its samples. It uploads without consent, so it holds no health data. */
export const matchRecordSchema = z
  .object({
    id: idSchema,
    matchId: idSchema.nullable().default(null),
    source: recordSourceSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    segments: z.array(recordSegmentSchema).min(1).max(MAX_RECORD_EVENT_COUNT),
    events: z.array(recordEventSchema).max(MAX_RECORD_EVENT_COUNT),
  })
  .refine(({ startedAt, endedAt }) => startedAt <= endedAt, {
    path: ['endedAt'],
    error: 'endedAt must not precede startedAt.',
  })
  .refine(({ segments }) => segments.every((segment, index) => segment.index === index), {
    path: ['segments'],
    error: 'Segment indexes must be consecutive and start at 0.',
  })
  .refine(
    ({ startedAt, endedAt, segments }) =>
      isChronological([startedAt, ...segments.flatMap(({ startAt, endAt }) => [startAt, endAt]), endedAt]),
    { path: ['segments'], error: 'segments must be in chronological order between startedAt and endedAt.' },
  )
  .refine(
    ({ startedAt, endedAt, events }) => isChronological([startedAt, ...events.map(({ at }) => at), endedAt]),
    {
      path: ['events'],
      error: 'events must be in chronological order between startedAt and endedAt.',
    },
  )
  .refine(({ segments, events }) => events.every(({ segmentIndex }) => segmentIndex < segments.length), {
    path: ['events'],
    error: 'Each segmentIndex must be the index of a segment.',
  });
export type MatchRecord = z.infer<typeof matchRecordSchema>;
