import { isTeamRequestOpen, type Sport } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { FreeAgentSwitch, TeamRequestRow, useTeamRequests } from '@/recruitment';
import { useCurrentUser, useUpdateUser } from '@/session';

import { useRefreshActiveQueries } from '../hooks';

type Props = {
  /** Undefined when the user has no team in either sport. */
  sport: Sport | undefined;
};

export function NoTeamPage({ sport }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const userUpdate = useUpdateUser();
  const refreshQueries = useRefreshActiveQueries();
  const openRequests = useTeamRequests().data?.filter(isTeamRequestOpen) ?? [];

  return (
    <ScrollBody onRefresh={refreshQueries}>
      {openRequests.length > 0 && (
        <Section title="Offers and team requests">
          {openRequests.map((request) => (
            <TeamRequestRow key={request.id} request={request} />
          ))}
        </Section>
      )}
      <EmptyState
        icon="shield-outline"
        title={sport ? `No ${sport} team yet` : 'No team yet'}
        message="Join a team near you, or start your own and bring your friends."
      >
        <Button
          label="Find a team"
          icon="search"
          onPress={() => navigation.navigate('FindTeam', { sport })}
        />
        <Button
          label="Create a team"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('CreateTeam', { sport })}
        />
      </EmptyState>
      <RowGroup>
        <FreeAgentSwitch
          value={user.isFreeAgent}
          isDisabled={userUpdate.isPending}
          onChange={(isFreeAgent) => userUpdate.mutate({ isFreeAgent })}
        />
      </RowGroup>
    </ScrollBody>
  );
}
