import type { MatchReport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/numberFormats';

import { HeartRateChart } from './HeartRateChart';

type Props = { report: MatchReport };

export function HeartRateCard({ report }: Props): ReactNode {
  if (report.averageHeartRate === null) return null;
  const average = Math.round(report.averageHeartRate);
  const markers = `${formatCount(report.goalCount, 'goal')} and ${formatCount(report.breaks.length, 'break')}`;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="cardTitle">
          Heart rate
        </Text>
        <Text variant="caption" color="muted">
          avg{' '}
          <Text variant="caption" weight="bold">
            {average}
          </Text>{' '}
          · max{' '}
          <Text variant="caption" weight="bold">
            {report.maxHeartRate}
          </Text>{' '}
          bpm
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Heart rate chart. Average ${average}, maximum ${report.maxHeartRate} beats per minute, with ${markers}.`}
      >
        <HeartRateChart report={report} />
      </View>
    </Card>
  );
}
