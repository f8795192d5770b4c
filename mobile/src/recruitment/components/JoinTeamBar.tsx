import { findTeamApplicationRefusal, isTeamRequestOpen, type Team } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useMyTeams } from '@/teams';

import { useTeamRequests } from '../hooks';
import { ApplyButton } from './ApplyButton';
import { WithdrawApplicationButton } from './WithdrawApplicationButton';

type Props = { team: Team };

/** The next step toward joining `team`, for a user who is not a member. */
export function JoinTeamBar({ team }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: ownTeams = [] } = useMyTeams();
  const { data: requests = [] } = useTeamRequests();

  const openRequests = requests.filter((request) => request.teamId === team.id && isTeamRequestOpen(request));
  const offer = openRequests.find((request) => request.kind === 'offer');
  const application = openRequests.find((request) => request.kind === 'application');

  if (offer) {
    return (
      <BottomBar>
        <Button
          label="See your offer"
          variant="accent"
          onPress={() => navigation.navigate('Offer', { offerId: offer.id }, { pop: true })}
        />
      </BottomBar>
    );
  }

  const refusal = findTeamApplicationRefusal(team, {
    hasTeamInSport: ownTeams.some(({ sport }) => sport === team.sport),
  });
  const caption = application ? 'Applied. Waiting for the leader to answer.' : refusal?.message;
  return (
    <BottomBar>
      {caption ? (
        <Text variant="caption" color="muted" className="text-center">
          {caption}
        </Text>
      ) : null}
      {application ? (
        <WithdrawApplicationButton applicationId={application.id} />
      ) : (
        <ApplyButton team={team} size="large" isDisabled={refusal !== null} />
      )}
    </BottomBar>
  );
}
