import {
  DAY_MS,
  HOUR_MS,
  type Offer,
  type Position,
  POSITION_LABELS,
  type Sport,
  type TeamRequest,
} from '@nearpost/domain';

import type { Tone } from '@/components/ui/tones';
import { formatDate } from '@/lib/dateFormats';
import { formatCount } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';

export const REQUEST_STATUS_CHIPS: Record<TeamRequest['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'accent' },
  approved: { label: 'Approved', tone: 'primary' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  sent: { label: 'Waiting', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'primary' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function listPositionLabels(positions: Position[], sport: Sport): string[] {
  const labels = POSITION_LABELS[sport];
  return positions.length > 0 ? positions.map((position) => labels[position]) : [labels.ANY];
}

export function formatTimeLeft(expiresAt: string, now: Date): string {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  if (remainingMs < HOUR_MS) return 'Under an hour left';
  if (remainingMs < 2 * DAY_MS) return `${formatCount(Math.floor(remainingMs / HOUR_MS), 'hour')} left`;
  return `${Math.round(remainingMs / DAY_MS)} days left`;
}

/** Returns a line such as "Forward · 6 days left". */
export function describeOffer(offer: Offer, now: Date): string {
  return joinDetails(
    POSITION_LABELS[offer.sport][offer.position],
    offer.status === 'sent' ? formatTimeLeft(offer.expiresAt, now) : formatDate(offer.createdAt, 'short'),
  );
}
