import {
  DAY_MS,
  HOUR_MS,
  type Position,
  POSITION_LABELS,
  positionSchema,
  SHORT_POSITION_LABELS,
  type SlotPosition,
  type Sport,
  type TeamRequest,
} from '@nearpost/domain';

import type { ChipContent } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/options';
import { formatCount } from '@/lib/numberFormats';

export const REQUEST_STATUS_CHIPS: Record<TeamRequest['status'], ChipContent> = {
  pending: { label: 'Pending', tone: 'accent' },
  approved: { label: 'Approved', tone: 'primary' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  sent: { label: 'Pending', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'primary' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function listPositionLabels(positions: Position[], sport: Sport): string[] {
  const labels = POSITION_LABELS[sport];
  const isAnyPosition = positions.length === 0 || positions.length === positionSchema.options.length;
  return isAnyPosition ? [labels.ANY] : positions.map((position) => labels[position]);
}

export function buildPositionOptions(sport: Sport): Option<SlotPosition>[] {
  const positions: SlotPosition[] = ['ANY', ...positionSchema.options];
  return positions.map((value) => ({ value, label: SHORT_POSITION_LABELS[sport][value] }));
}

export function formatTimeLeft(expiresAt: string, now: Date): string {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  if (remainingMs < HOUR_MS) return 'Under an hour left';
  if (remainingMs < 2 * DAY_MS) return `${formatCount(Math.floor(remainingMs / HOUR_MS), 'hour')} left`;
  return `${Math.round(remainingMs / DAY_MS)} days left`;
}
