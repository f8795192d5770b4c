import type { TeamRequest } from '@nearpost/domain';

import { playSuccessHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toasts';

/** Gives haptic and toast feedback to the user who has just set the request's `status`. */
export function announceRequestStatus({ status, team, user }: TeamRequest): void {
  const messages = {
    pending: `Applied to ${team.name}`,
    approved: `${user.nickname} joined the team`,
    rejected: 'Application rejected',
    withdrawn: 'Application withdrawn',
    sent: `Offer sent to ${user.nickname}`,
    accepted: `Welcome to ${team.name}`,
    declined: 'Offer declined',
    expired: 'Offer withdrawn',
  };
  playSuccessHaptic();
  showSuccessToast(messages[status]);
}
