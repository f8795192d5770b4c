import { findTeamApplicationRefusal, type Team, type TeamListing } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { TeamRow } from '@/teams';

import { ApplyButton } from './ApplyButton';
import { RecruitPostContent } from './RecruitPostContent';

type Props = {
  team: TeamListing;
  /** The user's team in the same sport. */
  ownTeam: Team | undefined;
};

export function TeamListingCard({ team, ownTeam }: Props): ReactNode {
  const navigation = useNavigation();

  function renderAction(): ReactNode {
    if (team.id === ownTeam?.id) return <Chip label="Your team" tone="primary" />;
    if (team.pendingApplicationId) return <Chip label="Applied" tone="accent" icon="time-outline" />;
    if (findTeamApplicationRefusal(team, { hasTeamInSport: ownTeam !== undefined })) return null;
    // The list recycles cards, and the key keeps a request in progress with its team.
    return <ApplyButton key={team.id} team={team} size="small" />;
  }

  return (
    <RowGroup>
      <TeamRow
        team={team}
        action={renderAction()}
        onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
      />
      {team.latestPost && (
        <View className="py-3">
          <RecruitPostContent post={team.latestPost} sport={team.sport} maxLineCount={3} />
        </View>
      )}
    </RowGroup>
  );
}
