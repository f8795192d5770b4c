import { TEAM_SIDE_LABELS, type TeamSide, type TeamSummary } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

type Props = { team: TeamSummary | null; side: TeamSide };

export function HeroTeam({ team, side }: Props): ReactNode {
  const navigation = useNavigation();
  const labels = (
    <>
      <Text
        weight="bold"
        color={team ? 'on-chrome' : 'chrome-muted'}
        numberOfLines={2}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        className="pt-2 text-center"
      >
        {team?.name ?? 'Needs opponent'}
      </Text>
      <Text variant="caption" color="chrome-muted">
        {TEAM_SIDE_LABELS[side]}
      </Text>
    </>
  );

  if (!team) {
    return (
      <View className="flex-1 items-center">
        <View className="h-14 w-14 items-center justify-center rounded-row border border-dashed border-outline">
          <Icon name="help" size={24} color="chrome-muted" />
        </View>
        {labels}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${team.name}, ${side} team`}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
      className="flex-1 items-center active:opacity-70"
    >
      <Crest team={team} size={56} />
      {labels}
    </Pressable>
  );
}
