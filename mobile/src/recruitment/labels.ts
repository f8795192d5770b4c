import {
  DAY_MS,
  HOUR_MS,
  type Position,
  POSITION_LABELS,
  positionSchema,
  type SlotPosition,
  type Sport,
  type TeamRequest,
} from '@nearpost/domain';

import type { Option } from '@/components/ui/options';
import type { Tone } from '@/components/ui/tones';
import { formatCount } from '@/lib/numberFormats';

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
  const isAnyPosition = positions.length === 0 || positions.length === positionSchema.options.length;
  return isAnyPosition ? [labels.ANY] : positions.map((position) => labels[position]);
}

/** Options for a segmented control. Only futsal's outfield names are short enough to spell out. */
export function buildPositionOptions(sport: Sport): Option<SlotPosition>[] {
  const options = positionSchema.options.map((value) => ({
    value,
    label: sport === 'futsal' && value !== 'GK' ? POSITION_LABELS.futsal[value] : value,
  }));
  return [{ value: 'ANY', label: 'Any' }, ...options];
}

export function formatTimeLeft(expiresAt: string, now: Date): string {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  if (remainingMs < HOUR_MS) return 'Under an hour left';
  if (remainingMs < 2 * DAY_MS) return `${formatCount(Math.floor(remainingMs / HOUR_MS), 'hour')} left`;
  return `${Math.round(remainingMs / DAY_MS)} days left`;
}
