import type { RecorderView } from '@nearpost/domain';

import { formatClock } from '@/lib/durationFormats';

export function getStatusLabel({ status, segmentIndex, breakTimeMs }: RecorderView): string {
  if (status === 'ended') return 'Full time';
  return status === 'on_break'
    ? `On a break · ${formatClock(breakTimeMs)}`
    : `Recording · Segment ${segmentIndex + 1}`;
}
