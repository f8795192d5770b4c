import type { MatchSummary } from '@nearpost/domain';

/** For example "Sat 9 Jan, 11:00", in the stadium's time zone. */
export function formatMatchStart({ stadium, startAt }: MatchSummary): string {
  return new Date(startAt).toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: stadium.timeZone,
  });
}
