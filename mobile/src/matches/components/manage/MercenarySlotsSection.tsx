import { listManagedSides, type MatchDetail } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { AddSlotSheet } from './AddSlotSheet';
import { EmptySlotRow } from './EmptySlotRow';
import { ParticipantList } from './ParticipantList';

type Props = { match: MatchDetail };

/** The slots of the sides that the viewer manages. */
export function MercenarySlotsSection({ match }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const managedSides = listManagedSides(match, match.viewer.userId);
  const emptySlots = match.slots.filter(({ side, filledBy }) => !filledBy && managedSides.includes(side));
  const applications = match.applications.filter(
    ({ kind, status, side }) => kind === 'mercenary' && status === 'approved' && managedSides.includes(side),
  );

  return (
    <Section title="Your mercenary slots">
      <RowGroup>
        {applications.length > 0 && <ParticipantList applications={applications} sport={match.sport} />}
        {emptySlots.map((slot) => (
          <EmptySlotRow key={slot.id} slot={slot} sport={match.sport} />
        ))}
        <Row
          icon="add"
          title="Add a slot"
          subtitle="Find a player for a missing position"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <AddSlotSheet match={match} managedSides={managedSides} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
