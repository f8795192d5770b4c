import { isMatchUpcoming, type Match } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

import { groupEmptySlots, type SlotSelection } from '../../slotSelection';
import { EmptySlotTile } from './EmptySlotTile';
import { PlayerTile } from './PlayerTile';

type Props = { match: Match; selection: SlotSelection | undefined };

/** The empty slots of a general match until it starts, and its players. */
export function GeneralSlots({ match, selection }: Props): ReactNode {
  const { slots, sport, capacity, openSlotCount } = match;

  return (
    <>
      {openSlotCount > 0 && isMatchUpcoming(match) && (
        <Section title="Open positions">
          <Card>
            <View role="radiogroup" aria-label="Open positions" className="-m-1 flex-row flex-wrap">
              {groupEmptySlots(slots).map((group) => (
                <View key={group.slot.id} className="w-1/2 grow p-1">
                  <EmptySlotTile {...group} sport={sport} selection={selection} />
                </View>
              ))}
            </View>
          </Card>
        </Section>
      )}
      {openSlotCount < capacity && (
        <Section title="Players">
          <Card>
            <View className="-mx-2 flex-row flex-wrap gap-y-3">
              {slots.map(
                ({ id, player, position }) =>
                  player && <PlayerTile key={id} player={player} position={position} sport={sport} />,
              )}
            </View>
          </Card>
        </Section>
      )}
    </>
  );
}
