import { type PlayerProfile, SPORT_LABELS } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Crest } from '@/components/ui/Crest';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { joinDetails } from '@/lib/textFormats';

type Props = { profile: PlayerProfile; emptyRow: ReactNode };

export function TeamsSection({ profile, emptyRow }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Section title="Teams">
      <RowGroup>
        {profile.teams.map((team) => (
          <Row
            key={team.id}
            leading={<Crest team={team} />}
            title={team.name}
            subtitle={joinDetails(
              SPORT_LABELS[team.sport],
              team.leaderId === profile.id ? 'Leader' : 'Member',
            )}
            onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
          />
        ))}
        {profile.teams.length === 0 && emptyRow}
      </RowGroup>
    </Section>
  );
}
