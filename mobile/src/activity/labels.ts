import {
  type ActivityItem,
  type ActivitySection,
  APPLICATION_STATUS_LABELS,
  applyApplicationDeadlines,
  DAY_MS,
  getAttendanceDeadline,
  getCurrentMatchStatus,
  getSlotLabel,
  HOUR_MS,
  type MatchScore,
  MINUTE_MS,
  REJECTION_REASON_LABELS,
  type TeamExitReason,
  type TeamSide,
} from '@nearpost/domain';

import type { ChipContent } from '@/components/ui/Chip';
import { formatCount } from '@/lib/numberFormats';
import { getMatchStatusChip } from '@/matchCards';
import { OUTCOME_CHIPS } from '@/teams';

type ActivityDescription = { chip: ChipContent; detail: string };

const TEAM_EXIT_TEXTS: Record<TeamExitReason, { label: string; detail: string }> = {
  withdrawn: { label: 'Withdrawn', detail: 'Your team withdrew' },
  removed: { label: 'Removed', detail: 'The host removed your team' },
  invitation_declined: { label: 'Declined', detail: 'Your team declined the invitation' },
  invitation_withdrawn: { label: 'Withdrawn', detail: 'The host withdrew the invitation' },
  invitation_expired: { label: 'Expired', detail: 'The invitation is no longer open' },
};

function describeTeamExit(reason: TeamExitReason): ActivityDescription {
  const { label, detail } = TEAM_EXIT_TEXTS[reason];
  return { chip: { label, tone: 'neutral' }, detail };
}

function describeRole({ match, application, isHost }: ActivityItem): string {
  if (isHost) return 'You hosted';
  return application && application.kind !== 'team'
    ? getSlotLabel(application, match.sport)
    : 'With your team';
}

/** Returns null unless the match starts within 24 hours. */
function describeCountdown({ match }: ActivityItem, now: Date): string | null {
  const remainingMs = Date.parse(match.startAt) - now.getTime();
  if (remainingMs <= 0 || remainingMs >= DAY_MS) return null;
  return remainingMs < HOUR_MS
    ? `Starts in ${Math.ceil(remainingMs / MINUTE_MS)} min`
    : `Starts in ${formatCount(Math.round(remainingMs / HOUR_MS), 'hour')}`;
}

function describeOccupancy({ match: { type, awayTeam, capacity, openSlotCount } }: ActivityItem): string {
  if (type === 'general') return `${capacity - openSlotCount} of ${capacity} in`;
  if (!awayTeam) return 'Needs opponent';
  return openSlotCount > 0 ? `${formatCount(openSlotCount, 'slot')} open` : '';
}

function getOutcomeChip({ home, away }: MatchScore, side: TeamSide): ChipContent {
  if (home === away) return OUTCOME_CHIPS.draw;
  const winningSide = home > away ? 'home' : 'away';
  return side === winningSide ? OUTCOME_CHIPS.win : OUTCOME_CHIPS.loss;
}

function describePastItem(item: ActivityItem, now: Date): ActivityDescription {
  const { match, isHost, teamSide, teamExitReason } = item;
  const application = item.application && applyApplicationDeadlines(item.application, match, now);
  const role = describeRole(item);

  // A player can go on to apply as a mercenary once their team is out.
  if (teamExitReason && application?.kind !== 'mercenary') return describeTeamExit(teamExitReason);
  if (item.invitationId && !application) return describeTeamExit('invitation_expired');
  if (application?.status === 'withdrawn') {
    return { chip: { label: APPLICATION_STATUS_LABELS.withdrawn, tone: 'neutral' }, detail: role };
  }
  if (match.status === 'cancelled') return { chip: getMatchStatusChip('cancelled'), detail: role };
  if (application?.rejectionReason) {
    const detail = REJECTION_REASON_LABELS[application.rejectionReason];
    return { chip: { label: APPLICATION_STATUS_LABELS.rejected, tone: 'neutral' }, detail };
  }
  if (isHost && match.awayTeam && !match.score) {
    return { chip: { label: 'Add score', tone: 'accent' }, detail: role };
  }
  if (isHost && !match.score && match.openSlotCount < match.capacity && now < getAttendanceDeadline(match)) {
    return { chip: getMatchStatusChip('finished'), detail: 'Check attendance' };
  }

  const detail = match.score ? `Final score ${match.score.home}–${match.score.away}` : role;
  if (match.score && teamSide) return { chip: getOutcomeChip(match.score, teamSide), detail };
  if (application?.status === 'no_show') {
    return { chip: { label: APPLICATION_STATUS_LABELS.no_show, tone: 'danger' }, detail };
  }
  if (application?.status === 'participated') {
    return { chip: { label: APPLICATION_STATUS_LABELS.participated, tone: 'primary' }, detail };
  }
  return { chip: getMatchStatusChip('finished'), detail };
}

export function describeActivityItem(
  item: ActivityItem,
  section: ActivitySection,
  now: Date,
): ActivityDescription {
  const statusChip = getMatchStatusChip(getCurrentMatchStatus(item.match, now));
  switch (section) {
    case 'hosting':
      return {
        chip: item.pendingCount > 0 ? { label: `${item.pendingCount} waiting`, tone: 'accent' } : statusChip,
        detail: describeOccupancy(item),
      };
    case 'invited':
      return { chip: { label: 'Invited', tone: 'accent' }, detail: item.match.stadium.name };
    case 'applied':
      return {
        chip: { label: APPLICATION_STATUS_LABELS.pending, tone: 'accent' },
        detail: describeRole(item),
      };
    case 'approved':
      return {
        chip: { label: APPLICATION_STATUS_LABELS.approved, tone: 'primary' },
        detail: describeRole(item),
      };
    case 'participating':
      return { chip: statusChip, detail: describeCountdown(item, now) ?? describeRole(item) };
    case 'past':
      return describePastItem(item, now);
  }
}
