import type { MatchDetail, SlotInput } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/session';
import { TeamRecordSummary } from '@/teams';

import { findSelectedSlot } from '../../slotSelection';
import { ApplicationBanner } from './ApplicationBanner';
import { MatchActionBar } from './MatchActionBar';
import { MatchFacts } from './MatchFacts';
import { ParticipantLinks } from './ParticipantLinks';
import { SlotPicker } from './SlotPicker';

type Props = { match: MatchDetail; onRefresh(): Promise<unknown> };

export function MatchOverview({ match, onRefresh }: Props): ReactNode {
  const { positions } = useCurrentUser();
  const [slotChoice, setSlotChoice] = useState<SlotInput | null>(null);
  const { actions, opponent } = match;
  const slotPermission = match.type === 'team' ? actions.applyAsMercenary : actions.applyAsPlayer;
  const selectedSlot =
    slotPermission.availability === 'enabled' ? findSelectedSlot(match, slotChoice, positions) : undefined;

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <ApplicationBanner match={match} />
        <ParticipantLinks match={match} />
        <MatchFacts match={match} />
        {match.capacity > 0 && (
          <SlotPicker match={match} selectedSlot={selectedSlot} onSelect={setSlotChoice} />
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
