import { type Position, POSITION_LABELS, type User } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/textFormats';
import { useRegion } from '@/regions';

export const HERO_AVATAR_SIZE = 76;

/** Abbreviates three or more positions, so that they fit on one line. */
function formatPositions(positions: Position[]): string {
  if (positions.length === 0) return POSITION_LABELS.soccer.ANY;
  if (positions.length > 2) return joinDetails(...positions);
  return joinDetails(...positions.map((position) => POSITION_LABELS.soccer[position]));
}

type Props = {
  player: Pick<User, 'nickname' | 'positions' | 'homeRegion' | 'isFreeAgent'>;
  avatar: ReactNode;
};

export function ProfileHero({ player, avatar }: Props): ReactNode {
  const { data: region } = useRegion(player.homeRegion);

  return (
    <View className="flex-row items-center gap-4 pb-2">
      {avatar}
      <View className="flex-1">
        <FittedText role="heading" variant="title" weight="extrabold" color="on-chrome">
          {player.nickname}
        </FittedText>
        <Text color="chrome-muted">{formatPositions(player.positions)}</Text>
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          {region && <Chip icon="location" label={region.name} />}
          {player.isFreeAgent && <Chip tone="accent" label="Free agent" />}
        </View>
      </View>
    </View>
  );
}
