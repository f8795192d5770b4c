import {
  isMatchUpcoming,
  type Match,
  TEAM_SIDE_LABELS,
  type TeamSide,
  teamSideSchema,
} from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { groupEmptySlots, type SlotSelection } from '../../slotSelection';
import { EmptySlotTile } from './EmptySlotTile';
import { FilledSlotTile } from './FilledSlotTile';

type Props = { match: Match; selection: SlotSelection | undefined };

export function MercenarySlots({ match, selection }: Props): ReactNode {
  const { sport } = match;
  const slots = isMatchUpcoming(match) ? match.slots : match.slots.filter((slot) => slot.filledBy);

  function renderSide(side: TeamSide): ReactNode {
    const sideSlots = slots.filter((slot) => slot.side === side);
    return (
      <View key={side} className="flex-1 gap-2">
        <Text weight="bold">{TEAM_SIDE_LABELS[side]}</Text>
        {groupEmptySlots(sideSlots).map((group) => (
          <EmptySlotTile key={group.slot.id} {...group} sport={sport} selection={selection} />
        ))}
        {sideSlots.map(
          (slot) =>
            slot.player && <FilledSlotTile key={slot.id} slot={slot} player={slot.player} sport={sport} />,
        )}
        {sideSlots.length === 0 && (
          <Text variant="caption" color="muted">
            No mercenaries
          </Text>
        )}
      </View>
    );
  }

  if (slots.length === 0) return null;
  return (
    <Section title="Mercenary slots">
      <Card>
        <View role="radiogroup" aria-label="Mercenary slots" className="flex-row gap-2">
          {teamSideSchema.options.map(renderSide)}
        </View>
      </Card>
    </Section>
  );
}
