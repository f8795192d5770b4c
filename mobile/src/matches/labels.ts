import type { ApplicationDetail, MatchSummary } from '@nearpost/domain';

import { formatDate, formatTime, getTimeZoneLabel } from '@/lib/dateFormats';

type MatchStart = Pick<MatchSummary, 'startAt' | 'stadium'>;

/** For example "19:00", or "19:00 Seoul time" on a device in another time zone. */
export function formatStartTime({ startAt, stadium: { timeZone } }: MatchStart): string {
  return [formatTime(startAt, timeZone), getTimeZoneLabel(startAt, timeZone)].filter(Boolean).join(' ');
}

/** For example "Tue 12 Jan, 19:00". */
export function formatStartDateTime(match: MatchStart): string {
  return `${formatDate(match.startAt, 'medium', match.stadium.timeZone)}, ${formatStartTime(match)}`;
}

export function getApplicantName({ team, user }: ApplicationDetail): string {
  return team ? team.name : user.nickname;
}
