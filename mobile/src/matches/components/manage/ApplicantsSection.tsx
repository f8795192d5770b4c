import { isApplicationPending, type MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/services';

import { shareMatch } from '../../externalLinks';
import { ApplicantDecisionList } from '../ApplicantDecisionList';

type Props = { match: MatchDetail };

export function ApplicantsSection({ match }: Props): ReactNode {
  const { apiUrl } = useServices();
  const applications = match.applications.filter(isApplicationPending);

  return (
    <Section title="Applicants">
      <RowGroup>
        {applications.length > 0 ? (
          <ApplicantDecisionList applications={applications} sport={match.sport} />
        ) : (
          <Row
            icon="people-outline"
            tone="neutral"
            title="No one is waiting"
            action={
              <TextButton
                label="Share"
                accessibilityLabel="Share match"
                onPress={() => shareMatch(match, apiUrl)}
              />
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
