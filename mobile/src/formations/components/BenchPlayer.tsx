import type { UserSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

type Props = { player: UserSummary };

export function BenchPlayer({ player }: Props): ReactNode {
  return (
    <View className="w-14 items-center">
      <Avatar user={player} size={44} />
      <Text variant="caption" numberOfLines={1} className="w-full text-center">
        {player.nickname}
      </Text>
    </View>
  );
}
