import { getMinutesPlayed, type MatchReport } from '@nearpost/domain';
import { greatest } from 'd3-array';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { buildHeartRateChartLayout } from '../heartRateChartLayout';
import { HeartRatePlot } from './HeartRatePlot';

const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 24;
const LABEL_PROPS = {
  variant: 'micro',
  weight: 'regular',
  color: 'muted',
  maxFontSizeMultiplier: 1.3,
} as const;

type Props = { report: MatchReport };

export function HeartRateChart({ report }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const layout = buildHeartRateChartLayout(report, width);
  // One label names every band. Near either end it would cover a minute label.
  const labeledBreak = greatest(
    layout.breaks
      .map((band) => ({ ...band, centerX: band.x + band.width / 2 }))
      .filter(({ centerX }) => centerX > LABEL_WIDTH && centerX < width - LABEL_WIDTH),
    (band) => band.width,
  );

  return (
    <View className="flex-row">
      <View className="w-7">
        {layout.ticks.map(({ heartRate, y }) => (
          <View
            key={heartRate}
            className="absolute justify-center"
            style={{ top: y - LABEL_HEIGHT / 2, height: LABEL_HEIGHT }}
          >
            <Text {...LABEL_PROPS}>{heartRate}</Text>
          </View>
        ))}
      </View>
      <View className="flex-1 gap-0.5" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <HeartRatePlot layout={layout} width={width} />
        <View className="flex-row justify-between">
          <Text {...LABEL_PROPS}>0′</Text>
          {labeledBreak && (
            <Text
              {...LABEL_PROPS}
              className="absolute text-center"
              style={{ left: labeledBreak.centerX - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
            >
              Break
            </Text>
          )}
          <Text {...LABEL_PROPS}>{getMinutesPlayed(report.playTimeMs)}′</Text>
        </View>
      </View>
    </View>
  );
}
