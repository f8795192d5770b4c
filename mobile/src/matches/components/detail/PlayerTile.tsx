import { POSITION_LABELS, type SlotPosition, type Sport, type UserSummary } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

type Props = { player: UserSummary; position: SlotPosition; sport: Sport };

export function PlayerTile({ player, position, sport }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
      className="w-1/4 items-center active:opacity-70"
    >
      <Avatar user={player} size={48} />
      <Text variant="label" numberOfLines={1} className="px-0.5 pt-1">
        {player.nickname}
      </Text>
      {position !== 'ANY' && (
        <Text variant="micro" weight="regular" color="muted" numberOfLines={1}>
          {POSITION_LABELS[sport][position]}
        </Text>
      )}
    </Pressable>
  );
}
