import type { MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { ParticipantList } from './ParticipantList';

type Props = { match: MatchDetail };

/** The approved players of a general match. */
export function PlayersSection({ match }: Props): ReactNode {
  const applications = match.applications.filter(({ status }) => status === 'approved');
  if (applications.length === 0) return null;

  return (
    <Section title={`Players · ${applications.length} of ${match.capacity}`}>
      <RowGroup>
        <ParticipantList applications={applications} sport={match.sport} />
      </RowGroup>
    </Section>
  );
}
