import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeScope';

import { GOAL_MARKER_RADIUS, type HeartRateChartLayout, PLOT_HEIGHT } from '../heartRateChartLayout';

type Props = { layout: HeartRateChartLayout; width: number };

export function HeartRatePlot({ layout, width }: Props): ReactNode {
  const palette = usePalette();
  const gridPath = layout.ticks.map(({ y }) => `M0,${y}H${width}`).join('');
  const breaksPath = layout.breaks
    .map((band) => `M${band.x},0h${band.width}V${PLOT_HEIGHT}H${band.x}Z`)
    .join('');

  return (
    <Svg width={width} height={PLOT_HEIGHT + GOAL_MARKER_RADIUS}>
      <Path d={gridPath} stroke={palette.border} />
      <Path d={breaksPath} fill={palette.inset} />
      <Path d={layout.areaPath} fill={palette.danger} fillOpacity={0.13} />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={palette.danger}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {layout.goalXs.map((x, index) => (
        <Circle key={index} cx={x} cy={PLOT_HEIGHT} r={GOAL_MARKER_RADIUS} fill={palette.accent} />
      ))}
    </Svg>
  );
}
