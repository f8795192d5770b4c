import { type MatchReport, MINUTE_MS } from '@nearpost/domain';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import { convertDistance, convertSpeed } from '@/lib/numberFormats';

type Stat = { label: string; value: string | number; unit?: string };

function buildTimeStats({ segments, breaks, elapsedMs }: MatchReport): Stat[] {
  return [
    { label: segments.length === 1 ? 'Segment' : 'Segments', value: segments.length },
    { label: breaks.length === 1 ? 'Break' : 'Breaks', value: breaks.length },
    { label: 'Total time', value: Math.round(elapsedMs / MINUTE_MS), unit: 'min' },
  ];
}

function buildStats(report: MatchReport): Stat[] {
  const { distanceMeters, sprintCount, topSpeedMetersPerSecond } = report;
  if (distanceMeters === null) return buildTimeStats(report);

  const distanceStat = { label: 'Distance', ...convertDistance(distanceMeters) };
  if (sprintCount === null || topSpeedMetersPerSecond === null) return [distanceStat];
  return [
    distanceStat,
    { label: 'Sprints (est.)', value: sprintCount },
    { label: 'Top speed', ...convertSpeed(topSpeedMetersPerSecond) },
  ];
}

type Props = { report: MatchReport };

/** Shows movement figures, or time figures for a report without GPS. */
export function ReportStats({ report }: Props): ReactNode {
  return (
    <View className="flex-row rounded-card border border-border bg-surface py-3.5">
      {buildStats(report).map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View className="w-px bg-border" />}
          <StatTile variant="column" {...stat} />
        </Fragment>
      ))}
    </View>
  );
}
