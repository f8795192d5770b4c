import type { MatchDetail, SlotInput } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/session';
import { TeamRecordSummary } from '@/teams';

import { canSelectSlot, findSelectedSlot } from '../../slotSelection';
import { GeneralSlots } from './GeneralSlots';
import { MatchActionBar } from './MatchActionBar';
import { MatchFacts } from './MatchFacts';
import { MercenarySlots } from './MercenarySlots';
import { ParticipantLinks } from './ParticipantLinks';
import { StatusBanner } from './StatusBanner';

type Props = { match: MatchDetail; onRefresh(): Promise<unknown> };

export function MatchOverview({ match, onRefresh }: Props): ReactNode {
  const { positions } = useCurrentUser();
  const [slotChoice, setSlotChoice] = useState<SlotInput | null>(null);
  const { opponent } = match;
  const selectedSlot = canSelectSlot(match) ? findSelectedSlot(match, slotChoice, positions) : undefined;
  const selection = selectedSlot && { slot: selectedSlot, onSelect: setSlotChoice };

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <StatusBanner match={match} />
        <ParticipantLinks match={match} />
        <MatchFacts match={match} />
        {match.type === 'team' ? (
          <MercenarySlots match={match} selection={selection} />
        ) : (
          <GeneralSlots match={match} selection={selection} />
        )}
        {match.notes !== '' && (
          <Section title="From the host">
            <Text selectable color="muted">
              {match.notes}
            </Text>
          </Section>
        )}
        {opponent && (
          <Section title={`Opponent · ${opponent.team.name}`}>
            <TeamRecordSummary record={opponent.record} />
          </Section>
        )}
      </ScrollBody>
      <MatchActionBar match={match} selectedSlot={selectedSlot} />
    </>
  );
}
