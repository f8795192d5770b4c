import type { ApplicationDetail, Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { ApplicantDecisionRow } from './ApplicantDecisionRow';
import { ApplicationGroups } from './ApplicationGroups';

type Props = { applications: ApplicationDetail[]; sport: Sport };

export function ApplicantDecisionList({ applications, sport }: Props): ReactNode {
  return (
    <ApplicationGroups
      applications={applications}
      sport={sport}
      renderRow={(application) => (
        <ApplicantDecisionRow key={application.id} application={application} sport={sport} />
      )}
    />
  );
}
