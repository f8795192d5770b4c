import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Chrome } from '@/components/ui/Chrome';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/ThemeScope';

/** In a shorter window the hero is compact, so that the submit button shows without scrolling. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;

const SIZES = {
  regular: { className: 'gap-4 pb-14 pt-7', textVariant: 'display', slopeHeight: 48 },
  compact: { className: 'gap-2 pb-6', textVariant: 'pageTitle', slopeHeight: 28 },
} as const;

export type AuthHeroProps = {
  title: string;
  /** The second line of the heading, in the accent color. */
  accentTitle: string;
  onBack?(): void;
};

export function AuthHero({ title, accentTitle, onBack }: AuthHeroProps): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { className, textVariant, slopeHeight } =
    SIZES[height < MIN_REGULAR_WINDOW_HEIGHT ? 'compact' : 'regular'];

  return (
    <View>
      <Chrome>
        <View className={className}>
          <View className="min-h-11 flex-row items-center gap-4">
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
            <Logo size="large" />
          </View>
          <Text role="heading" variant={textVariant} color="on-chrome">
            {`${title}\n`}
            <Text variant={textVariant} color="accent">
              {accentTitle}
            </Text>
          </Text>
        </View>
      </Chrome>
      <View aria-hidden className="absolute inset-x-0 -bottom-px">
        <Svg width="100%" height={slopeHeight} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="0,95 100,0 100,100 0,100" fill={palette.background} />
        </Svg>
      </View>
    </View>
  );
}
