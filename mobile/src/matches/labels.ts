import {
  type ApplicationDetail,
  type MatchSummary,
  POSITION_LABELS,
  type SlotPosition,
  type Sport,
} from '@nearpost/domain';

import { formatDate, formatTime, getTimeZoneLabel } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';

type MatchStart = Pick<MatchSummary, 'startAt' | 'stadium'>;

/** For example "19:00", or "19:00 Seoul time" on a device in another time zone. */
export function formatStartTime({ startAt, stadium: { timeZone } }: MatchStart): string {
  return [formatTime(startAt, timeZone), getTimeZoneLabel(startAt, timeZone)].filter(Boolean).join(' ');
}

/** For example "Tue 12 Jan, 19:00". */
export function formatStartDateTime(match: MatchStart): string {
  return `${formatDate(match.startAt, 'medium', match.stadium.timeZone)}, ${formatStartTime(match)}`;
}

export function getShortPositionLabel(position: SlotPosition, sport: Sport): string {
  if (position === 'ANY') return 'Any';
  return sport === 'futsal' && position !== 'GK' ? POSITION_LABELS.futsal[position] : position;
}

/** For example "MF, FW · 12 played". */
export function describeApplicant(
  { positions, playedCount, noShowCount }: ApplicationDetail['user'],
  sport: Sport,
): string {
  return joinDetails(
    positions.map((position) => getShortPositionLabel(position, sport)).join(', '),
    playedCount + noShowCount === 0 ? 'new player' : `${playedCount} played`,
  );
}

export function getApplicantName({ team, user }: ApplicationDetail): string {
  return team ? team.name : user.nickname;
}
