import type { Sport, UserSummary } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { joinDetails } from '@/lib/textFormats';

import { listPositionLabels } from '../labels';

type Props = { player: UserSummary; sport: Sport; trailing?: ReactNode; action?: ReactNode };

/** A player's name and positions. It opens their profile. */
export function PlayerRow({ player, sport, trailing, action }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Avatar user={player} />}
      title={player.nickname}
      subtitle={joinDetails(...listPositionLabels(player.positions, sport))}
      trailing={trailing}
      action={action}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
    />
  );
}
