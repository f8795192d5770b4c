// docs/watch.md describes the protocol. wear/fixtures holds examples that the Kotlin tests read too.
import { z } from 'zod';

import { idSchema, MINUTE_MS } from '../common';
import { matchRecordSchema, sampleSeriesSchema } from '../records';

/** Increment it only for a change that an installed app would misread; both sides ignore unknown fields. */
export const WATCH_PAYLOAD_VERSION = 1;

/** Keeps the context far below the 100 KB limit of a Data Layer item. */
const MAX_SCHEDULE_LENGTH = 50;

const payloadVersionSchema = z.object({ version: z.int() });

const watchRecordPayloadSchema = z.object({
  version: z.literal(WATCH_PAYLOAD_VERSION),
  /** The user in the watch's context when the recording started. */
  ownerId: idSchema.nullable(),
  record: matchRecordSchema,
  samples: sampleSeriesSchema.nullable(),
});

/** Watch to phone: one finished recording. */
export type WatchRecordPayload = z.infer<typeof watchRecordPayloadSchema>;

type ParsedWatchRecordPayload =
  { status: 'valid'; payload: WatchRecordPayload } | { status: 'newer_version' } | { status: 'malformed' };

export type WatchMatch = {
  id: string;
  startAt: string;
  endAt: string;
  stadiumName: string;
  timeZone: string;
};

/** Phone to watch: the signed-in user and their schedule. The Data Layer backs it up, so it has no samples. */
export type WatchContext = {
  version: typeof WATCH_PAYLOAD_VERSION;
  user: { id: string; nickname: string } | null;
  schedule: WatchMatch[];
};

type ScheduledMatch = {
  id: string;
  startAt: string;
  durationMin: number;
  stadium: { name: string; timeZone: string };
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseWatchRecordPayload(text: string): ParsedWatchRecordPayload {
  const value = parseJson(text);
  const { data: payload } = watchRecordPayloadSchema.safeParse(value);
  if (payload) return { status: 'valid', payload };

  const version = payloadVersionSchema.safeParse(value).data?.version ?? 0;
  return { status: version > WATCH_PAYLOAD_VERSION ? 'newer_version' : 'malformed' };
}

function buildWatchMatch({ id, startAt, durationMin, stadium }: ScheduledMatch): WatchMatch {
  const endAt = new Date(Date.parse(startAt) + durationMin * MINUTE_MS).toISOString();
  return { id, startAt, endAt, stadiumName: stadium.name, timeZone: stadium.timeZone };
}

/** `matches` are the user's unfinished matches in any order. A null `user` clears the watch. */
export function buildWatchContext(
  user: WatchContext['user'],
  matches: readonly ScheduledMatch[],
): WatchContext {
  if (!user) return { version: WATCH_PAYLOAD_VERSION, user: null, schedule: [] };

  const schedule = matches
    .map(buildWatchMatch)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .slice(0, MAX_SCHEDULE_LENGTH);
  return { version: WATCH_PAYLOAD_VERSION, user: { id: user.id, nickname: user.nickname }, schedule };
}
