import type { MatchDetail } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TeamPickerSheet } from '@/teams';

import { useCreateInvitation } from '../../hooks';
import { InvitationRow } from './InvitationRow';
import { ParticipantRow } from './ParticipantRow';

type Props = { match: MatchDetail };

/** The host's opponent, or the invitations while there is none. */
export function OpponentSection({ match }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate: createInvitation } = useCreateInvitation();
  const application = match.applications.find(({ kind, status }) => kind === 'team' && status === 'approved');
  const invitations = match.invitations.filter(({ status }) => status === 'sent' || status === 'declined');

  return (
    <Section title="Opponent">
      <RowGroup>
        {application ? (
          <ParticipantRow application={application} sport={match.sport} />
        ) : (
          invitations.map((invitation) => <InvitationRow key={invitation.id} invitation={invitation} />)
        )}
        {match.actions.invite.availability === 'enabled' && (
          <Row
            icon="paper-plane-outline"
            title="Invite an opponent"
            subtitle="The first to accept is your opponent"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <TeamPickerSheet
          sport={match.sport}
          onSelect={(team) => createInvitation({ matchId: match.id, teamId: team.id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
