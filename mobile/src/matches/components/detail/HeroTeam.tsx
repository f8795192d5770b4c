import { TEAM_SIDE_LABELS, type TeamSide, type TeamSummary } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';

import { HeroColumn } from './HeroColumn';

type Props = { team: TeamSummary | null; side: TeamSide };

export function HeroTeam({ team, side }: Props): ReactNode {
  const navigation = useNavigation();

  if (!team) {
    return (
      <HeroColumn title="Needs opponent" caption={TEAM_SIDE_LABELS[side]}>
        <View className="h-14 w-14 items-center justify-center rounded-row border border-dashed border-outline">
          <Icon name="help" size={24} color="chrome-muted" />
        </View>
      </HeroColumn>
    );
  }
  return (
    <HeroColumn
      title={team.name}
      caption={TEAM_SIDE_LABELS[side]}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    >
      <Crest team={team} size={56} />
    </HeroColumn>
  );
}
