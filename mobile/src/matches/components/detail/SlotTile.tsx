import { getSlotLabel, type Slot, type Sport } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { getShortPositionLabel } from '../../labels';
import type { SlotGroup } from '../../slotSelection';

const TILE_CLASS_NAME =
  'min-h-[52px] flex-row items-center gap-2 rounded-field px-2.5 py-1 active:opacity-70';

type Props = SlotGroup & {
  sport: Sport;
  isSelected: boolean;
  /** Omitted when the user cannot apply. */
  onSelect?(slot: Slot): void;
};

export function SlotTile({ slot, count, sport, isSelected, onSelect }: Props): ReactNode {
  const navigation = useNavigation();
  const { player } = slot;
  const slotLabel = getSlotLabel(slot, sport);
  const positionText = <Text weight="bold">{getShortPositionLabel(slot.position, sport)}</Text>;

  if (player) {
    return (
      <Pressable
        role="button"
        aria-label={`${slotLabel}, filled by ${player.nickname}`}
        onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
        className={clsx(TILE_CLASS_NAME, 'bg-inset')}
      >
        {slot.position === 'ANY' ? <Avatar user={player} size={28} /> : positionText}
        <Text variant="label" weight="regular" numberOfLines={1} className="flex-1">
          {player.nickname}
        </Text>
      </Pressable>
    );
  }

  const availability = count === 1 ? 'Open' : `${count} open`;
  return (
    <Pressable
      role="radio"
      aria-label={`${slotLabel}, ${availability.toLowerCase()}`}
      aria-checked={isSelected}
      disabled={!onSelect}
      onPress={() => onSelect?.(slot)}
      className={clsx(
        TILE_CLASS_NAME,
        isSelected
          ? 'border-2 border-solid border-primary bg-primary-tint'
          : 'border border-dashed border-outline',
      )}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        {positionText}
        <Text
          variant="label"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'primary' : 'muted'}
        >
          {availability}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" color="primary" />}
    </Pressable>
  );
}
