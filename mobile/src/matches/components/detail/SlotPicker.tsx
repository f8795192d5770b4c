import { type Match, type Slot, type SlotSide, TEAM_SIDE_LABELS, teamSideSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { groupSlots } from '../../slotSelection';
import { SlotTile } from './SlotTile';

type Props = {
  match: Match;
  /** Undefined when the user cannot apply for a slot. */
  selectedSlot: Slot | undefined;
  onSelect(slot: Slot): void;
};

export function SlotPicker({ match, selectedSlot, onSelect }: Props): ReactNode {
  const { slots, capacity, openSlotCount } = match;
  const isGeneral = match.type === 'general';

  function renderTiles(side: SlotSide): ReactNode {
    return groupSlots(slots.filter((slot) => slot.side === side)).map((group) => (
      <View key={group.slot.id} className={isGeneral ? 'w-1/2 p-1' : 'p-1'}>
        <SlotTile
          {...group}
          sport={match.sport}
          isSelected={group.slot.id === selectedSlot?.id}
          onSelect={selectedSlot && onSelect}
        />
      </View>
    ));
  }

  return (
    <Section title={isGeneral ? `Players · ${capacity - openSlotCount} of ${capacity}` : 'Mercenary slots'}>
      <Card>
        <View role="radiogroup" aria-label="Slots" className="-m-1 flex-row flex-wrap">
          {isGeneral
            ? renderTiles('none')
            : teamSideSchema.options.map((side) => (
                <View key={side} className="w-1/2">
                  <Text weight="bold" className="p-1">
                    {TEAM_SIDE_LABELS[side]}
                  </Text>
                  {renderTiles(side)}
                  {!slots.some((slot) => slot.side === side) && (
                    <Text variant="caption" color="muted" className="p-1">
                      No players needed
                    </Text>
                  )}
                </View>
              ))}
        </View>
      </Card>
    </Section>
  );
}
