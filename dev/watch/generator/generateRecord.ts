import {
  applyRecorderAction,
  buildFinishedRecord,
  type MatchRecord,
  type RecorderAction,
  SECOND_MS,
  startRecorder,
} from '@nearpost/domain';

/** Each action with its time in seconds since kick-off, breaks included. The last action is `end`. */
export type MatchScript = [RecorderAction, number][];

/** 82 minutes of play in two halves. */
// prettier-ignore
export const FULL_MATCH_SCRIPT: MatchScript = [
  ['goal', 815], ['assist', 1950], ['break', 2470], ['next_segment', 2950], ['goal', 4710], ['end', 5402],
];

export function getScriptDurationMs(script: MatchScript): number {
  return Math.max(...script.map(([_action, seconds]) => seconds)) * SECOND_MS;
}

type Options = Pick<MatchRecord, 'id' | 'matchId'> & { script: MatchScript; startMs: number };

/** Plays `script` through the recorder. */
export function generateRecord({ id, matchId, script, startMs }: Options): MatchRecord {
  let events = startRecorder(startMs);
  for (const [action, seconds] of script) {
    events = applyRecorderAction(events, action, startMs + seconds * SECOND_MS);
  }
  return buildFinishedRecord({ id, matchId, source: 'watch' }, events);
}
