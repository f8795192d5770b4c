import type { MatchRecord } from '../records';
import { getLastEvent, type RecorderEvents } from './stateMachine';

/** Builds the record of a recording whose status is `ended`. */
export function buildFinishedRecord(
  { id, matchId, source }: Pick<MatchRecord, 'id' | 'matchId' | 'source'>,
  events: RecorderEvents,
): MatchRecord {
  const { type: lastType, at: endedAt } = getLastEvent(events);
  if (lastType !== 'end') throw new Error(`The last of events must have type "end", not "${lastType}".`);

  const segments = events
    .filter(({ type }) => type === 'start' || type === 'next_segment')
    .map(({ at }, index, openingEvents) => ({
      index,
      startAt: at,
      endAt: openingEvents[index + 1]?.at ?? endedAt,
    }));
  return { id, matchId, source, startedAt: events[0].at, endedAt, segments, events: [...events] };
}
