import { applyApplicationDeadlines, isApplicationApproved } from '../applications';
import { getCurrentMatchStatus } from '../matches';
import type { ActivityItem } from './types';

export type ActivitySection = 'hosting' | 'invited' | 'applied' | 'approved' | 'participating' | 'past';

/** Takes `now`, so that the section of a cached item follows the clock. */
export function getActivitySection(item: ActivityItem, now: Date): ActivitySection {
  const matchStatus = getCurrentMatchStatus(item.match, now);
  const applicationStatus =
    item.application && applyApplicationDeadlines(item.application, item.match, now).status;

  if (matchStatus === 'finished' || matchStatus === 'cancelled') return 'past';
  if (item.isHost) return 'hosting';
  if (item.teamSide || applicationStatus === 'approved') {
    return matchStatus === 'confirmed' || matchStatus === 'in_progress' ? 'participating' : 'approved';
  }
  if (item.invitationId && matchStatus !== 'in_progress') return 'invited';
  return applicationStatus === 'pending' ? 'applied' : 'past';
}

/** Whether the user hosts the match, was approved for it, or belongs to one of its teams. */
export function isActivityParticipant({ isHost, teamSide, application }: ActivityItem): boolean {
  return isHost || teamSide !== null || (application !== null && isApplicationApproved(application));
}
