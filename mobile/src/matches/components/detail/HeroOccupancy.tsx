import { isMatchUpcoming, type MatchSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { formatCount } from '@/lib/numberFormats';
import { usePalette } from '@/theme/ThemeScope';

import { HeroColumn } from './HeroColumn';

const SIZE = 56;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 5;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

type Props = { match: MatchSummary };

export function HeroOccupancy({ match }: Props): ReactNode {
  const palette = usePalette();
  const { capacity, openSlotCount } = match;
  const playerCount = capacity - openSlotCount;
  const hasVacancies = openSlotCount > 0 && isMatchUpcoming(match);

  return (
    <HeroColumn
      title={`${playerCount} of ${capacity}`}
      caption={hasVacancies ? `${formatCount(openSlotCount, 'spot')} left` : 'Players'}
    >
      <View className="h-14 w-14 items-center justify-center">
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...RING_PROPS} stroke={palette.border} />
          <Circle
            {...RING_PROPS}
            stroke={palette.primary}
            strokeDasharray={[(CIRCUMFERENCE * playerCount) / capacity, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
        <Icon name="people" size={22} color="on-chrome" />
      </View>
    </HeroColumn>
  );
}
