import { isRejectedByApprover, type MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { ApplicantDecisionList } from '../ApplicantDecisionList';

type Props = { match: MatchDetail };

export function RejectedSection({ match }: Props): ReactNode {
  const applications = match.applications.filter(isRejectedByApprover);
  if (applications.length === 0) return null;

  return (
    <Section title="Rejected or removed">
      <RowGroup>
        <ApplicantDecisionList applications={applications} sport={match.sport} />
      </RowGroup>
    </Section>
  );
}
