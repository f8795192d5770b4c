import { groupRosterByPosition, POSITION_LABELS, type TeamDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/textFormats';
import { PlayerRow } from '@/recruitment';

import { MemberMenuButton } from './MemberMenuButton';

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
              <PlayerRow
                key={member.userId}
                player={{ ...member, id: member.userId }}
                sport={team.sport}
                trailing={member.role === 'leader' ? <Chip label="Leader" tone="accent" icon="star" /> : null}
                action={isLeader && member.role === 'member' && <MemberMenuButton member={member} />}
              />
            ))}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
