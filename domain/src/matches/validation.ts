import { MAX_MATCH_LEAD_TIME_MS, type NewMatch } from './schemas';

/** A problem that depends on another field or on the clock, so that a field's schema cannot find it. */
export type MatchFieldError = { field: keyof NewMatch; message: string };

export function findStartAtError(startAt: string, now: Date): MatchFieldError | null {
  const leadTimeMs = Date.parse(startAt) - now.getTime();
  if (leadTimeMs <= 0) return { field: 'startAt', message: 'Choose a time in the future.' };
  if (leadTimeMs > MAX_MATCH_LEAD_TIME_MS) {
    return { field: 'startAt', message: 'Choose a date within a year.' };
  }
  return null;
}

export function findSlotsError({
  type,
  capacity,
  slots = [],
}: Pick<NewMatch, 'type' | 'capacity' | 'slots'>): MatchFieldError | null {
  if (type === 'team') {
    return slots.some((slot) => slot.side === 'none')
      ? { field: 'slots', message: 'Choose home or away for each mercenary slot.' }
      : null;
  }
  if (slots.some((slot) => slot.side !== 'none')) {
    return { field: 'slots', message: 'Only a team match has home and away slots.' };
  }
  if (capacity < 1) return { field: 'capacity', message: 'Make room for at least one player.' };
  if (capacity < slots.length) {
    return { field: 'capacity', message: 'There are more reserved spots than players.' };
  }
  return null;
}

function findTeamsError({ type, homeTeamId, invitedTeamId }: NewMatch): MatchFieldError | null {
  if (type === 'team') return homeTeamId ? null : { field: 'homeTeamId', message: 'Choose your team.' };
  return homeTeamId || invitedTeamId ? { field: 'type', message: 'Only a team match has teams.' } : null;
}

export function findNewMatchError(match: NewMatch, now: Date): MatchFieldError | null {
  return findTeamsError(match) ?? findStartAtError(match.startAt, now) ?? findSlotsError(match);
}
