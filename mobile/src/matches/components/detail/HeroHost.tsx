import type { UserSummary } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';

import { HeroColumn } from './HeroColumn';

type Props = { host: UserSummary };

export function HeroHost({ host }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <HeroColumn
      title={host.nickname}
      caption="Host"
      onPress={() => navigation.navigate('PlayerProfile', { userId: host.id })}
    >
      <Avatar user={host} size={56} />
    </HeroColumn>
  );
}
