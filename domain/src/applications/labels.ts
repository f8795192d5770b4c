import { POSITION_LABELS, type Sport } from '../common';
import type { TeamSide } from '../matches';
import type { Application, ApplicationStatus, RejectionReason } from './types';

export const TEAM_SIDE_LABELS: Record<TeamSide, string> = { home: 'Home', away: 'Away' };

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
  participated: 'Played',
  no_show: 'No-show',
};

/** Addressed to the applicant. */
export const REJECTION_REASON_LABELS: Record<RejectionReason, string> = {
  declined: 'Your application was declined',
  removed: 'You were removed from the match',
  no_space: 'No spot was left for you',
  opponent_chosen: 'Another team was chosen',
  applications_closed: 'The host closed applications',
  joined_team: 'You now play with your team',
  match_started: 'No answer before kick-off',
  match_cancelled: 'The match was cancelled',
};

/** For example "Away goalkeeper", "Home player", "Defender" or "Any position". */
export function getSlotLabel(
  { side, position }: Pick<Application, 'side' | 'position'>,
  sport: Sport,
): string {
  const positionLabel = POSITION_LABELS[sport][position ?? 'ANY'];
  if (side === 'none') return positionLabel;
  return `${TEAM_SIDE_LABELS[side]} ${position === 'ANY' ? 'player' : positionLabel.toLowerCase()}`;
}
