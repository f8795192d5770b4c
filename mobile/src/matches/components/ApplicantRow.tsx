import { type ApplicationDetail, type Sport } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Crest } from '@/components/ui/Crest';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';

import { getApplicantName } from '../labels';
import { ApplicantStats } from './ApplicantStats';

type Props = {
  application: ApplicationDetail;
  sport: Sport;
  /** The controls. They move below the name when the row is too narrow for both. */
  children?: ReactNode;
};

export function ApplicantRow({ application, sport, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { user, team } = application;

  function openApplicant(): void {
    if (team) navigation.navigate('TeamDetail', { teamId: team.id });
    else navigation.navigate('PlayerProfile', { userId: user.id });
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2 py-2.5">
      <Pressable
        role="button"
        onPress={openApplicant}
        className="min-h-11 shrink grow-[100] basis-36 flex-row items-center gap-2.5 active:opacity-60"
      >
        {team ? <Crest team={team} /> : <Avatar user={user} />}
        <View className="flex-1">
          <FittedText weight="semibold" numberOfLines={2}>
            {getApplicantName(application)}
          </FittedText>
          {team ? (
            <Text variant="caption" color="muted">{`Led by ${user.nickname}`}</Text>
          ) : (
            <ApplicantStats user={user} sport={sport} />
          )}
        </View>
      </Pressable>
      {children}
    </View>
  );
}
