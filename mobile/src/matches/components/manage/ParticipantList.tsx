import type { ApplicationDetail, Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { ApplicationGroups } from '../ApplicationGroups';
import { ParticipantRow } from './ParticipantRow';

type Props = { applications: ApplicationDetail[]; sport: Sport };

export function ParticipantList({ applications, sport }: Props): ReactNode {
  return (
    <ApplicationGroups
      applications={applications}
      sport={sport}
      renderRow={(application) => (
        <ParticipantRow key={application.id} application={application} sport={sport} />
      )}
    />
  );
}
