import type { MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';

import { shareMatch } from '../../externalLinks';
import { ApplicantDecisionRow } from '../ApplicantDecisionRow';

type Props = { match: MatchDetail };

export function ApplicantsSection({ match }: Props): ReactNode {
  const applications = match.applications.filter(({ status }) => status === 'pending');

  return (
    <Section title="Applicants">
      <RowGroup>
        {applications.map((application) => (
          <ApplicantDecisionRow key={application.id} application={application} sport={match.sport} />
        ))}
        {applications.length === 0 && (
          <Row
            icon="people-outline"
            tone="neutral"
            title="Nobody is waiting"
            action={
              <TextButton label="Share" accessibilityLabel="Share match" onPress={() => shareMatch(match)} />
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
