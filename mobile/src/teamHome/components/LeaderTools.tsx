import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { useTeamApplicants } from '@/recruitment';

import { LeaderToolButton } from './LeaderToolButton';

type Props = { teamId: string };

export function LeaderTools({ teamId }: Props): ReactNode {
  const { navigate } = useNavigation();
  const { data: applicants } = useTeamApplicants(teamId);

  return (
    <Section title="Leader tools">
      <View className="flex-row gap-2.5">
        <LeaderToolButton
          icon="person-add-outline"
          label="Applicants"
          waitingCount={applicants?.length}
          onPress={() => navigate('TeamApplicants', { teamId })}
        />
        <LeaderToolButton
          icon="telescope-outline"
          label="FA Scout"
          onPress={() => navigate('Scout', { teamId })}
        />
        <LeaderToolButton
          icon="paper-plane-outline"
          label="Sent offers"
          onPress={() => navigate('SentOffers', { teamId })}
        />
      </View>
      <View className="flex-row gap-2.5">
        <LeaderToolButton
          icon="megaphone-outline"
          label="Recruit post"
          onPress={() => navigate('RecruitPost', { teamId })}
        />
        <LeaderToolButton
          icon="football-outline"
          label="Create match"
          onPress={() => navigate('CreateMatch', { homeTeamId: teamId })}
        />
        <LeaderToolButton
          icon="create-outline"
          label="Edit team"
          onPress={() => navigate('EditTeam', { teamId })}
        />
      </View>
    </Section>
  );
}
