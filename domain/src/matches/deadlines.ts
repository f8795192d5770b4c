import { getChatDeadline } from './participants';
import { getApplicationDeadline, getAttendanceDeadline, getRecordingOpenTime } from './status';
import type { Match } from './types';

/** Returns the first instant after `now` at which time alone changes the match's status or actions. */
export function findNextMatchDeadline(
  match: Pick<Match, 'startAt' | 'endAt' | 'cancelledAt'>,
  now: Date,
): Date | undefined {
  const deadlines = [
    getRecordingOpenTime(match),
    getApplicationDeadline(match),
    new Date(match.startAt),
    new Date(match.endAt),
    getAttendanceDeadline(match),
    getChatDeadline(match),
  ];
  // The chat of a canceled match can close before any of the others.
  return deadlines.sort((first, second) => first.getTime() - second.getTime()).find((time) => time > now);
}
