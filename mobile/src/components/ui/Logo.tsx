import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeScope';

import { Text } from './Text';

const SIZES = {
  small: { markSize: 27, textVariant: 'title' },
  large: { markSize: 34, textVariant: 'pageTitle' },
} as const;

type Props = { size?: keyof typeof SIZES; isMarkOnly?: boolean };

export function Logo({ size = 'small', isMarkOnly }: Props): ReactNode {
  const palette = usePalette();
  const { markSize, textVariant } = SIZES[size];

  return (
    <View accessible role="heading" aria-label="Nearpost" className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={markSize} height={markSize} viewBox="0 0 32 32">
        <Path
          d="M3 29V3h26"
          fill="none"
          stroke={palette['on-chrome']}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={16.5} cy={16.5} r={6.8} fill={palette.accent} />
      </Svg>
      {!isMarkOnly && (
        <Text variant={textVariant} weight="extrabold" color="on-chrome" allowFontScaling={false}>
          Nearpost
        </Text>
      )}
    </View>
  );
}
