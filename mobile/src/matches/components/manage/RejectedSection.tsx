import { isRejectedByApprover, type MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

import { ApplicantDecisionRow } from '../ApplicantDecisionRow';

type Props = { match: MatchDetail };

export function RejectedSection({ match }: Props): ReactNode {
  const applications = match.applications.filter(isRejectedByApprover);
  if (applications.length === 0) return null;

  return (
    <Section title="Rejected or removed">
      <RowGroup>
        {applications.map((application) => (
          <ApplicantDecisionRow key={application.id} application={application} sport={match.sport} />
        ))}
      </RowGroup>
    </Section>
  );
}
