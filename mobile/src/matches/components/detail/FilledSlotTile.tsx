import {
  getSlotLabel,
  SHORT_POSITION_LABELS,
  type Slot,
  type Sport,
  type UserSummary,
} from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

type Props = { slot: Slot; player: UserSummary; sport: Sport };

export function FilledSlotTile({ slot, player, sport }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      aria-label={`${getSlotLabel(slot, sport)}, filled by ${player.nickname}`}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
      className="min-h-[52px] justify-center rounded-field bg-inset px-2.5 py-1 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text weight="bold">{SHORT_POSITION_LABELS[sport][slot.position]}</Text>
        <Text variant="label" weight="regular" numberOfLines={1} className="shrink">
          {player.nickname}
        </Text>
      </View>
    </Pressable>
  );
}
