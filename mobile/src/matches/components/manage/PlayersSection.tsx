import type { MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { ParticipantRow } from './ParticipantRow';

type Props = { match: MatchDetail };

/** The approved players of a general match. */
export function PlayersSection({ match }: Props): ReactNode {
  const applications = match.applications.filter(({ status }) => status === 'approved');
  if (applications.length === 0) return null;

  return (
    <Section title={`Players · ${applications.length} of ${match.capacity}`}>
      <RowGroup>
        {applications.map((application) => (
          <ParticipantRow key={application.id} application={application} sport={match.sport} />
        ))}
      </RowGroup>
    </Section>
  );
}
