import { groupRosterByPosition, POSITION_LABELS, type TeamDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/textFormats';

import { MemberRow } from './MemberRow';

type Props = { team: TeamDetail; isLeader: boolean };

export function RosterSection({ team, isLeader }: Props): ReactNode {
  return (
    <Section title={joinDetails('Roster', String(team.memberCount))}>
      <RowGroup>
        {groupRosterByPosition(team.members).map(({ position, members }) => (
          <View key={position} className="pt-3">
            <Text role="heading" variant="label" weight="bold" color="primary">
              {POSITION_LABELS[team.sport][position]}
            </Text>
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} sport={team.sport} canManage={isLeader} />
            ))}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
