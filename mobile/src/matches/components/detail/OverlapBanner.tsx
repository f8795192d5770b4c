import { findOverlappingMatch, getMatchTitle, type MatchSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSchedule } from '@/schedule';

import { formatStartTime } from '../../labels';

type Props = { match: MatchSummary };

/** Renders nothing unless another match in the user's schedule overlaps `match`. */
export function OverlapBanner({ match }: Props): ReactNode {
  const { data: schedule = [] } = useSchedule();
  const overlappingMatch = findOverlappingMatch(match, schedule);
  if (!overlappingMatch) return null;

  return (
    <Banner
      icon="warning-outline"
      message={`Overlaps your ${formatStartTime(overlappingMatch)} match: ${getMatchTitle(overlappingMatch)}`}
    />
  );
}
