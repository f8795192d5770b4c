import { HEAT_MAP_COLUMN_COUNT, HEAT_MAP_ROW_COUNT } from '@nearpost/domain';
import { range, tickStep } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getPitchLengthUnit } from '@/lib/numberFormats';
import { HEAT_MAP_COLORS } from '@/theme/heatMapColors';

import { buildHeatMapContours } from '../heatMapContours';
import { describeHeatMap } from '../heatMapSummary';

const SCALE_BARS_PER_WIDTH = 5;

function buildGridPath(spacingCells: number): string {
  const columns = range(spacingCells, HEAT_MAP_COLUMN_COUNT, spacingCells).map(
    (x) => `M${x},0V${HEAT_MAP_ROW_COUNT}`,
  );
  const rows = range(spacingCells, HEAT_MAP_ROW_COUNT, spacingCells).map(
    (y) => `M0,${y}H${HEAT_MAP_COLUMN_COUNT}`,
  );
  return [...columns, ...rows].join('');
}

type Props = { grid: number[]; cellSizeMeters: number };

/** Draws no pitch markings, because the position of the pitch is unknown. */
export function HeatMapImage({ grid, cellSizeMeters }: Props): ReactNode {
  const widthMeters = cellSizeMeters * HEAT_MAP_COLUMN_COUNT;
  const unit = getPitchLengthUnit();
  const scaleBarUnitCount = tickStep(0, widthMeters / unit.meters, SCALE_BARS_PER_WIDTH);
  const scaleBarMeters = scaleBarUnitCount * unit.meters;

  return (
    <View
      accessible
      role="img"
      aria-label={describeHeatMap(grid)}
      className="overflow-hidden rounded-button"
      style={{
        aspectRatio: HEAT_MAP_COLUMN_COUNT / HEAT_MAP_ROW_COUNT,
        backgroundColor: HEAT_MAP_COLORS.ground,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${HEAT_MAP_COLUMN_COUNT} ${HEAT_MAP_ROW_COUNT}`}>
        {buildHeatMapContours(grid).map(({ path, color }) => (
          <Path key={color} d={path} fill={color} fillRule="evenodd" />
        ))}
        <Path
          d={buildGridPath(scaleBarMeters / cellSizeMeters / 2)}
          stroke={HEAT_MAP_COLORS.gridLine}
          strokeWidth={0.16}
        />
      </Svg>
      <View
        className="absolute bottom-3 left-3 gap-0.5"
        style={{ width: `${(100 * scaleBarMeters) / widthMeters}%` }}
      >
        <Text variant="micro" color="on-chrome" className="w-20">
          {scaleBarUnitCount} {unit.symbol}
        </Text>
        <View className="h-0.5 bg-on-chrome" />
      </View>
    </View>
  );
}
