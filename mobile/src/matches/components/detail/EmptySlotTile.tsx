import { getSlotLabel, SHORT_POSITION_LABELS, type Sport } from '@nearpost/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { SlotGroup, SlotSelection } from '../../slotSelection';

type Props = SlotGroup & {
  sport: Sport;
  /** Undefined when the user cannot apply. */
  selection: SlotSelection | undefined;
};

export function EmptySlotTile({ slot, count, sport, selection }: Props): ReactNode {
  const isSelected = slot.id === selection?.slot.id;
  const availability = count === 1 ? 'Open' : `${count} open`;

  return (
    <Pressable
      role="radio"
      aria-label={`${getSlotLabel(slot, sport)}, ${availability.toLowerCase()}`}
      aria-checked={isSelected}
      disabled={!selection}
      onPress={() => selection?.onSelect(slot)}
      className={clsx(
        'min-h-[52px] justify-center rounded-field px-2.5 py-1 active:opacity-70',
        isSelected
          ? 'border-2 border-solid border-primary bg-primary-tint'
          : 'border border-dashed border-outline',
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text weight="bold">{SHORT_POSITION_LABELS[sport][slot.position]}</Text>
        {isSelected ? (
          <View className="grow flex-row items-center justify-between gap-1">
            <Text variant="label" weight="bold" color="primary">
              Selected
            </Text>
            <Icon name="checkmark-circle" size={18} color="primary" />
          </View>
        ) : (
          <Text variant="label" weight="regular" color="muted">
            {availability}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
