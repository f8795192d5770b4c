import type { UserSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ImageOrInitials } from '@/components/ui/ImageOrInitials';
import { Text } from '@/components/ui/Text';
import { PITCH_COLORS } from '@/theme/pitchColors';
import { usePalette } from '@/theme/ThemeScope';

const RING_WIDTH = 2;

type Props = { player: UserSummary; size: number; isHighlighted?: boolean };

export function PlayerMarker({ player, size, isHighlighted }: Props): ReactNode {
  const palette = usePalette();

  return (
    <View className="w-full items-center">
      <View className="rounded-full bg-accent" style={{ padding: RING_WIDTH }}>
        <ImageOrInitials
          name={player.nickname}
          imageUrl={player.avatarUrl}
          size={size - 2 * RING_WIDTH}
          borderRadius={size / 2}
          backgroundColor={isHighlighted ? palette.accent : palette.chrome}
          color={isHighlighted ? 'on-accent' : 'on-chrome'}
        />
      </View>
      <View className="max-w-[96%] rounded-md px-1" style={{ backgroundColor: PITCH_COLORS.shade }}>
        <Text
          variant="caption"
          weight="semibold"
          color="on-chrome"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {player.nickname}
        </Text>
      </View>
    </View>
  );
}
