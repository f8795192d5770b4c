import { DAY_MS, MINUTE_MS } from '../common';
import type { MatchStatus, MatchSummary } from './types';

const APPLICATION_CUTOFF_MS = 30 * MINUTE_MS;
export const ATTENDANCE_WINDOW_MS = DAY_MS;

export const MATCH_STATUS_LABELS: Record<MatchStatus, string> = {
  open: 'Open',
  full: 'Full',
  confirmed: 'Confirmed',
  in_progress: 'In progress',
  finished: 'Finished',
  cancelled: 'Cancelled',
};

export function getRecordingOpenTime(match: Pick<MatchSummary, 'startAt'>): Date {
  return new Date(Date.parse(match.startAt) - DAY_MS);
}

export function getApplicationDeadline(match: Pick<MatchSummary, 'startAt'>): Date {
  return new Date(Date.parse(match.startAt) - APPLICATION_CUTOFF_MS);
}

export function getAttendanceDeadline(match: Pick<MatchSummary, 'endAt'>): Date {
  return new Date(Date.parse(match.endAt) + ATTENDANCE_WINDOW_MS);
}

export function hasMatchStarted(match: Pick<MatchSummary, 'startAt'>, now: Date): boolean {
  return now.getTime() >= Date.parse(match.startAt);
}

export function isMatchUpcoming({ status }: Pick<MatchSummary, 'status'>): boolean {
  return status === 'open' || status === 'full' || status === 'confirmed';
}

/** Advances a status that was read earlier, such as a cached one, to `now`. */
export function getCurrentMatchStatus(
  match: Pick<MatchSummary, 'status' | 'startAt' | 'endAt'>,
  now: Date,
): MatchStatus {
  if (match.status === 'cancelled' || match.status === 'finished') return match.status;
  if (now.getTime() >= Date.parse(match.endAt)) return 'finished';
  return hasMatchStarted(match, now) ? 'in_progress' : match.status;
}

type StatusInputs = Pick<MatchSummary, 'type' | 'startAt' | 'endAt' | 'openSlotCount'> & {
  hasOpponent: boolean;
  isConfirmed: boolean;
  isCancelled: boolean;
};

function getStatusBeforeStart(match: StatusInputs): MatchStatus {
  if (match.isCancelled) return 'cancelled';
  if (match.isConfirmed) return 'confirmed';
  const needsOpponent = match.type === 'team' && !match.hasOpponent;
  return needsOpponent || match.openSlotCount > 0 ? 'open' : 'full';
}

export function deriveMatchStatus(match: StatusInputs, now: Date): MatchStatus {
  const { startAt, endAt } = match;
  return getCurrentMatchStatus({ status: getStatusBeforeStart(match), startAt, endAt }, now);
}
