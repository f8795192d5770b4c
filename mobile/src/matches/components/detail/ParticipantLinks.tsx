import type { MatchDetail } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useRecordOfMatch } from '@/records';

type Link = { label: string; icon: IconName; onPress(): void };

type Props = { match: MatchDetail };

export function ParticipantLinks({ match: { id: matchId, actions } }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: record = null } = useRecordOfMatch(matchId);

  const candidates: (Link | false)[] = [
    // The room itself tells a pending applicant why it is closed.
    actions.openChat.availability !== 'hidden' && {
      label: 'Chat',
      icon: 'chatbubbles-outline',
      onPress: () => navigation.navigate('ChatRoom', { matchId }),
    },
    actions.openFormation.availability === 'enabled' && {
      label: 'Formation',
      icon: 'grid-outline',
      onPress: () => navigation.navigate('Formation', { matchId }),
    },
    actions.record.availability === 'enabled' && {
      label: 'Record',
      icon: 'stopwatch-outline',
      onPress: () => navigation.navigate('Recorder', { matchId }),
    },
    record !== null && {
      label: 'View report',
      icon: 'stats-chart-outline',
      onPress: () => navigation.navigate('MatchReport', { recordId: record.id }),
    },
  ];
  const links = candidates.filter((link) => link !== false);
  if (links.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {links.map((link) => (
        <Button key={link.label} {...link} variant="tinted" size="small" className="grow" />
      ))}
    </View>
  );
}
