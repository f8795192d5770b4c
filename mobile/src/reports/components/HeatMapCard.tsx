import type { HeatMap } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { HeatMapImage } from './HeatMapImage';
import { SegmentChips } from './SegmentChips';

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

function formatOrdinal(value: number): string {
  const hasTensDigitOne = Math.floor(value / 10) % 10 === 1;
  return `${value}${ORDINAL_SUFFIXES[hasTensDigitOne ? 0 : value % 10] ?? 'th'}`;
}

type Props = { heatMap: HeatMap };

export function HeatMapCard({ heatMap: { matchGrid, segmentGrids, cellSizeMeters } }: Props): ReactNode {
  const [segmentIndex, setSegmentIndex] = useState<number | null>(null);
  const segmentOptions = segmentGrids.flatMap((grid, index) =>
    grid ? [{ value: index, label: formatOrdinal(index + 1) }] : [],
  );
  const segmentGrid = segmentIndex === null ? null : segmentGrids[segmentIndex];

  return (
    <Card className="gap-0.5">
      <View className="-mt-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="cardTitle" className="py-2.5">
          Heat map
        </Text>
        {segmentOptions.length > 1 && (
          <SegmentChips
            label="Segment"
            options={[{ value: null, label: 'All' }, ...segmentOptions]}
            value={segmentIndex}
            onChange={setSegmentIndex}
          />
        )}
      </View>
      <HeatMapImage grid={segmentGrid ?? matchGrid} cellSizeMeters={cellSizeMeters} />
    </Card>
  );
}
