import { POSITION_LABELS, type Sport, type TeamMember } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { joinDetails } from '@/lib/textFormats';

import { MemberMenuButton } from './MemberMenuButton';

type Props = { member: TeamMember; sport: Sport; canManage: boolean };

/** The roster's heading names the first position, so the row lists only the others. */
export function MemberRow({ member, sport, canManage }: Props): ReactNode {
  const navigation = useNavigation();
  const isLeader = member.role === 'leader';
  const otherPositions = member.positions
    .slice(1)
    .map((position) => POSITION_LABELS[sport][position].toLowerCase());

  return (
    <Row
      leading={<Avatar user={member} size={34} />}
      title={member.nickname}
      subtitle={joinDetails(
        isLeader && 'Leader',
        otherPositions.length > 0 && `Also ${otherPositions.join(', ')}`,
      )}
      trailing={isLeader ? <Icon name="star" color="accent-text" /> : null}
      action={canManage && !isLeader && <MemberMenuButton member={member} />}
      onPress={() => navigation.navigate('PlayerProfile', { userId: member.userId })}
    />
  );
}
