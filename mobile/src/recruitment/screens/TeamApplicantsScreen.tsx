import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useTeam } from '@/teams';

import { ApplicantCard } from '../components/ApplicantCard';
import { useTeamApplicants } from '../hooks';

export function TeamApplicantsScreen({ navigation, route }: ScreenProps<'TeamApplicants'>): ReactNode {
  const { teamId } = route.params;
  const { data: team } = useTeam(teamId);
  const applicantsQuery = useTeamApplicants(teamId);

  return (
    <Screen header={<DetailHeader title="Applicants" subtitle={team?.name} />}>
      <PagedList
        query={applicantsQuery}
        items={applicantsQuery.data}
        // The list recycles cards, and the key keeps a decision in progress with its applicant.
        renderItem={(application) => <ApplicantCard key={application.id} application={application} />}
        emptyState={
          <EmptyState
            icon="person-add-outline"
            title="No one is waiting"
            message="A recruit post puts your team at the top of Find a team."
          >
            <Button
              label="Write a recruit post"
              onPress={() => navigation.navigate('RecruitPost', { teamId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
